import { visitSchema } from "@sambang/domain/schemas/visit";
import { parseInput } from "@sambang/domain/validation";
import { saveVisit } from "./saveVisit.js";

export const registerVisitPushRoutes = async app => {
    app.post("/visits", async request => {
        const visit = parseInput(visitSchema, request.body);
        await saveVisit(app.database, request.phone, visit);
        return { id: visit.id, status: "synced" };
    });
};
