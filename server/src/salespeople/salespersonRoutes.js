import {
    pinUpdateSchema,
    salespersonCreateSchema,
    salespersonStatusField,
    salespersonUpdateSchema,
} from "@sambang/domain/schemas/salesperson";
import { parseInput } from "@sambang/domain/validation";
import { createSortedListSchema, parseIdParameter } from "../http/requestInput.js";
import {
    insertSalesperson,
    listSalespeople,
    resetSalespersonDevice,
    SALESPERSON_SORT_EXPRESSIONS,
    setSalespersonPin,
    updateSalesperson,
} from "./salespersonQueries.js";

const salespersonListSchema = createSortedListSchema(SALESPERSON_SORT_EXPRESSIONS, {
    status: salespersonStatusField,
});

export const registerSalespersonRoutes = async app => {
    app.get("/salespeople", async request => {
        const query = parseInput(salespersonListSchema, request.query);
        return listSalespeople(app.database, request.distributor.id, query);
    });

    app.post("/salespeople", async (request, reply) => {
        const values = parseInput(salespersonCreateSchema, request.body);
        reply.code(201);
        return insertSalesperson(app.database, request.distributor.id, values);
    });

    app.patch("/salespeople/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(salespersonUpdateSchema, request.body);
        return updateSalesperson(app.database, request.distributor.id, id, values);
    });

    app.put("/salespeople/:id/pin", async request => {
        const id = parseIdParameter(request);
        const { pin } = parseInput(pinUpdateSchema, request.body);
        return setSalespersonPin(app.database, request.distributor, id, pin);
    });

    app.delete("/salespeople/:id/device", async request =>
        resetSalespersonDevice(app.database, request.distributor.id, parseIdParameter(request)),
    );
};
