import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { findSessionByToken } from "./deviceSessionQueries.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Throws the coded refusal unless `session` exists and is usable from `deviceId`. */
export const assertSessionUsable = (session, deviceId) => {
    if (!session) {
        throw new ApiError(ErrorCode.SESSION_EXPIRED);
    }
    if (session.is_disabled) {
        throw new ApiError(ErrorCode.SALESPERSON_DISABLED);
    }
    if (session.is_unbound || session.device_id !== deviceId) {
        throw new ApiError(ErrorCode.DEVICE_MISMATCH);
    }
    if (session.is_expired) {
        throw new ApiError(ErrorCode.SESSION_EXPIRED);
    }
};

/** An onRequest hook that sets `request.phone` to the caller's session. */
export const authenticatePhone = async request => {
    const sessionToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session =
        sessionToken && (await findSessionByToken(request.server.database, sessionToken));
    assertSessionUsable(session, request.headers["x-device-id"]);
    request.phone = session;
};
