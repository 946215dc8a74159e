import { dateField, idField } from "@sambang/domain/schemas/fields";
import { noOrderReasonField } from "@sambang/domain/schemas/visit";
import { parseInput } from "@sambang/domain/validation";
import { VisitResult } from "@sambang/domain/visitResults";
import Joi from "joi";
import { listQuerySchema } from "../http/requestInput.js";
import { listRouteCustomers } from "./routeCustomerQueries.js";
import { listVisits } from "./visitQueries.js";

const filteredListSchema = listQuerySchema.keys({
    from: dateField,
    to: dateField,
    salesperson_id: idField,
});

const visitListSchema = filteredListSchema.keys({
    result: Joi.valid(...Object.values(VisitResult)),
    no_order_reason: noOrderReasonField,
});

const routeCustomerListSchema = filteredListSchema.keys({ is_visited: Joi.boolean() });

export const registerVisitRoutes = async app => {
    app.get("/visits", async ({ distributor, query }) =>
        listVisits(app.database, distributor, parseInput(visitListSchema, query)),
    );

    app.get("/route-customers", async ({ distributor, query }) =>
        listRouteCustomers(app.database, distributor, parseInput(routeCustomerListSchema, query)),
    );
};
