import { AdminRole } from "@sambang/domain/adminRoles";
import { registrationSchema, signInSchema } from "@sambang/domain/schemas/account";
import { parseInput } from "@sambang/domain/validation";
import { insertAdmin } from "../accounts/adminQueries.js";
import { insertDistributor } from "../accounts/distributorQueries.js";
import { runTransaction } from "../database/transactions.js";
import { signInAdmin } from "./adminPasswords.js";
import { createAdminSession, deleteAdminSession, findAdminSession } from "./adminSessionQueries.js";
import { buildRegistrationRateLimit } from "./rateLimits.js";
import { clearSessionCookie, readSessionCookie, setSessionCookie } from "./sessionCookie.js";

/** Creates a distributor with its owner, and returns the owner's session token. */
const registerDistributor = (database, { distributor_name, time_zone, email, password }) =>
    runTransaction(database, async transaction => {
        const distributor = await insertDistributor(transaction, {
            name: distributor_name,
            time_zone,
        });
        const owner = await insertAdmin(transaction, distributor.id, {
            email,
            password,
            role: AdminRole.OWNER,
        });
        return createAdminSession(transaction, owner.id);
    });

export const registerAdminAuthRoutes = async app => {
    const rateLimit = buildRegistrationRateLimit(app.settings);

    app.post("/register", { config: { rateLimit } }, async (request, reply) => {
        const registration = parseInput(registrationSchema, request.body);
        const token = await registerDistributor(app.database, registration);
        setSessionCookie(reply, token).code(201);
        return findAdminSession(app.database, token);
    });

    app.post("/session", async (request, reply) => {
        const credentials = parseInput(signInSchema, request.body);
        const token = await app.limitFailedSignIns(request, () =>
            signInAdmin(app.database, credentials),
        );
        setSessionCookie(reply, token);
        return findAdminSession(app.database, token);
    });

    app.delete("/session", async (request, reply) => {
        await deleteAdminSession(app.database, readSessionCookie(request));
        clearSessionCookie(reply);
        return {};
    });
};
