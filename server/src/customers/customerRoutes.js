import {
    customerBulkUpdateSchema,
    customerCreateSchema,
    customerFields,
    customerUpdateSchema,
} from "@sambang/domain/schemas/customer";
import { idField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { MAX_BULK_BODY_BYTES } from "../http/bodyLimits.js";
import { changeMasterData } from "../http/changeMasterData.js";
import { createSortedListSchema, parseIdParameter } from "../http/requestInput.js";
import {
    CUSTOMER_SORT_EXPRESSIONS,
    insertCustomer,
    listCustomers,
    NULL_FILTER_VALUE,
    updateCustomer,
    updateCustomers,
} from "./customerQueries.js";

const customerListSchema = createSortedListSchema(CUSTOMER_SORT_EXPRESSIONS, {
    active: Joi.boolean(),
    price_list_id: idField,
    salesperson_id: idField.allow(NULL_FILTER_VALUE),
    visit_day: customerFields.visit_day.strict(false).allow(NULL_FILTER_VALUE),
});

export const registerCustomerRoutes = async app => {
    app.get("/customers", async request => {
        const query = parseInput(customerListSchema, request.query);
        return listCustomers(app.database, request.distributor.id, query);
    });

    app.post("/customers", async (request, reply) => {
        const values = parseInput(customerCreateSchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => insertCustomer(change, values));
    });

    app.patch("/customers", { bodyLimit: MAX_BULK_BODY_BYTES }, async request => {
        const { ids, ...values } = parseInput(customerBulkUpdateSchema, request.body);
        return changeMasterData(request, change => updateCustomers(change, ids, values));
    });

    app.patch("/customers/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(customerUpdateSchema, request.body);
        return changeMasterData(request, change => updateCustomer(change, id, values));
    });
};
