import { AdminRole } from "@sambang/domain/adminRoles";
import { staffCreateSchema, staffPasswordSchema } from "@sambang/domain/schemas/account";
import { parseInput } from "@sambang/domain/validation";
import { resetPassword } from "../auth/adminPasswords.js";
import { requireOwner } from "../auth/authenticateAdmin.js";
import { runTransaction } from "../database/transactions.js";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { deleteAdmin, getStaffAccount, insertAdmin, listAdmins } from "./adminQueries.js";

export const registerStaffRoutes = async app => {
    app.addHook("onRequest", requireOwner);

    const getRequestedAccount = request =>
        getStaffAccount(app.database, request.distributor.id, parseIdParameter(request));

    app.get("/staff", async request =>
        listAdmins(
            app.database,
            request.distributor.id,
            parseInput(listQuerySchema, request.query),
        ),
    );

    app.post("/staff", async (request, reply) => {
        const values = parseInput(staffCreateSchema, request.body);
        reply.code(201);
        return insertAdmin(app.database, request.distributor.id, {
            ...values,
            role: AdminRole.STAFF,
        });
    });

    app.put("/staff/:id/password", async request => {
        const account = await getRequestedAccount(request);
        const { password } = parseInput(staffPasswordSchema, request.body);
        await runTransaction(app.database, transaction =>
            resetPassword(transaction, account, password),
        );
        return account;
    });

    app.delete("/staff/:id", async request => {
        const account = await getRequestedAccount(request);
        await deleteAdmin(app.database, account.id);
        return {};
    });
};
