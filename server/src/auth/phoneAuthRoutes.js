import { activationSchema, refreshSchema } from "@sambang/domain/schemas/activation";
import { parseInput } from "@sambang/domain/validation";
import { runTransaction } from "../database/transactions.js";
import { activatePhone } from "./activatePhone.js";
import { assertSessionUsable } from "./authenticatePhone.js";
import {
    deleteDeviceSession,
    lockSessionByRefreshToken,
    renewDeviceSession,
} from "./deviceSessionQueries.js";

export const registerActivationRoutes = async app => {
    app.post("/auth/activate", async request => {
        const credentials = parseInput(activationSchema, request.body);
        return app.limitFailedSignIns(request, () => activatePhone(app.database, credentials));
    });

    app.post("/auth/refresh", async request => {
        const { refresh_token, device_id } = parseInput(refreshSchema, request.body);
        return runTransaction(app.database, async transaction => {
            const session = await lockSessionByRefreshToken(transaction, refresh_token);
            assertSessionUsable(session, device_id);
            return {
                session_token: await renewDeviceSession(transaction, session.device_session_id),
            };
        });
    });
};

export const registerPhoneSignOutRoutes = async app => {
    app.post("/auth/sign-out", async request => {
        await deleteDeviceSession(app.database, request.phone.device_session_id);
        return {};
    });
};
