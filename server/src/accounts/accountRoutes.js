import { companyUpdateSchema, passwordChangeSchema } from "@sambang/domain/schemas/account";
import { parseInput } from "@sambang/domain/validation";
import { changePassword } from "../auth/adminPasswords.js";
import { requireOwner } from "../auth/authenticateAdmin.js";
import { setSessionCookie } from "../auth/sessionCookie.js";
import { updateDistributor } from "./distributorQueries.js";

export const registerAccountRoutes = async app => {
    app.get("/session", async ({ admin, distributor }) => ({ admin, distributor }));

    app.put("/password", async (request, reply) => {
        const passwords = parseInput(passwordChangeSchema, request.body);
        setSessionCookie(reply, await changePassword(app.database, request.admin.email, passwords));
        return {};
    });

    app.patch("/company", { onRequest: requireOwner }, async request => {
        const values = parseInput(companyUpdateSchema, request.body);
        return updateDistributor(app.database, request.distributor.id, values);
    });
};
