import { randomUUID } from "node:crypto";
import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { activationSchema, refreshSchema } from "@sambang/domain/schemas/activation";
import { parseInput } from "@sambang/domain/validation";
import { assertSessionUsable } from "@sambang/server/auth/authenticatePhone";
import { DEMO_DISTRIBUTOR_CODE, DEMO_PIN, DEMO_SALESPERSON_CODE } from "../logins.js";

export const FAKE_CREDENTIALS = {
    distributor_code: DEMO_DISTRIBUTOR_CODE,
    salesperson_code: DEMO_SALESPERSON_CODE,
    pin: DEMO_PIN,
};

const hasValidCredentials = request =>
    Object.entries(FAKE_CREDENTIALS).every(
        ([field, value]) => request[field].toUpperCase() === value,
    );

/** Issues canned sessions to one salesperson. Each of its `controls` causes one kind of refusal. */
export const createFakeAuth = () => {
    const distributor = { id: randomUUID(), code: DEMO_DISTRIBUTOR_CODE, name: "Demo Distribusi" };
    const salesperson = { id: randomUUID(), code: DEMO_SALESPERSON_CODE, name: "Sales 01" };
    const account = { device_id: null, is_disabled: false, is_locked: false };
    const refreshTokens = new Map();
    const sessionTokens = new Map();

    const issueToken = (tokens, device_id) => {
        const token = randomUUID();
        tokens.set(token, { device_id });
        return token;
    };

    const assertTokenUsable = (session, deviceId) =>
        assertSessionUsable(session && { ...session, is_disabled: account.is_disabled }, deviceId);

    const updateTokens = (tokens, changes) =>
        tokens.forEach(token => Object.assign(token, changes));

    const activatePhone = body => {
        const request = parseInput(activationSchema, body);
        if (account.is_locked) {
            throw new ApiError(ErrorCode.TOO_MANY_ATTEMPTS);
        }
        if (!hasValidCredentials(request)) {
            throw new ApiError(ErrorCode.INVALID_CREDENTIALS);
        }
        if (account.is_disabled) {
            throw new ApiError(ErrorCode.SALESPERSON_DISABLED);
        }
        account.device_id ??= request.device_id;
        if (account.device_id !== request.device_id) {
            throw new ApiError(ErrorCode.DEVICE_ALREADY_BOUND);
        }
        return {
            session_token: issueToken(sessionTokens, request.device_id),
            refresh_token: issueToken(refreshTokens, request.device_id),
            salesperson,
            distributor,
            last_order_number: null,
        };
    };

    return {
        salesperson,
        activatePhone,

        refreshSession: body => {
            const { refresh_token, device_id } = parseInput(refreshSchema, body);
            assertTokenUsable(refreshTokens.get(refresh_token), device_id);
            return { session_token: issueToken(sessionTokens, device_id) };
        },

        authenticateRequest: headers => {
            const sessionToken = headers.authorization?.replace("Bearer ", "");
            assertTokenUsable(sessionTokens.get(sessionToken), headers["x-device-id"]);
        },

        revokeTokens: () => [refreshTokens, sessionTokens].forEach(tokens => tokens.clear()),

        controls: {
            lockLogin: () => Object.assign(account, { is_locked: true }),
            disableSalesperson: () => Object.assign(account, { is_disabled: true }),
            expireSessionTokens: () => updateTokens(sessionTokens, { is_expired: true }),
            expireRefreshTokens: () => updateTokens(refreshTokens, { is_expired: true }),
            resetDevice: () => {
                account.device_id = null;
                updateTokens(refreshTokens, { is_unbound: true });
                updateTokens(sessionTokens, { is_unbound: true });
            },
        },
    };
};
