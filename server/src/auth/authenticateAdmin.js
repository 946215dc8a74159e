import { AdminRole } from "@sambang/domain/adminRoles";
import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { findAdminSession } from "./adminSessionQueries.js";
import { readSessionCookie } from "./sessionCookie.js";

/** An onRequest hook that sets `request.admin` and `request.distributor`. */
export const authenticateAdmin = async request => {
    const session = await findAdminSession(request.server.database, readSessionCookie(request));
    if (!session) {
        throw new ApiError(ErrorCode.SESSION_EXPIRED);
    }
    request.admin = session.admin;
    request.distributor = session.distributor;
};

export const requireOwner = async request => {
    if (request.admin.role !== AdminRole.OWNER) {
        throw new ApiError(ErrorCode.OWNER_REQUIRED);
    }
};
