import { dateField, idField } from "@sambang/domain/schemas/fields";
import { noOrderReasonField } from "@sambang/domain/schemas/visit";
import { parseInput } from "@sambang/domain/validation";
import { VisitResult } from "@sambang/domain/visitResults";
import Joi from "joi";
import { listQuerySchema, searchField } from "../http/requestInput.js";
import { listRouteCustomers } from "./routeCustomerQueries.js";
import { countVisits, listVisits } from "./visitQueries.js";

const visitFilterFields = {
    search: searchField,
    from: dateField,
    to: dateField,
    salesperson_id: idField,
};

const visitCountSchema = Joi.object(visitFilterFields);

const visitListSchema = listQuerySchema.keys({
    ...visitFilterFields,
    result: Joi.valid(...Object.values(VisitResult)),
    no_order_reason: noOrderReasonField,
});

const routeCustomerListSchema = listQuerySchema.keys({
    from: dateField.required(),
    to: dateField.required(),
    salesperson_id: idField,
    is_visited: Joi.boolean(),
});

export const registerVisitRoutes = async app => {
    app.get("/visits", async ({ distributor, query }) =>
        listVisits(app.database, distributor, parseInput(visitListSchema, query)),
    );

    app.get("/visits/counts", async ({ distributor, query }) =>
        countVisits(app.database, distributor, parseInput(visitCountSchema, query)),
    );

    app.get("/route-customers", async ({ distributor, query }) =>
        listRouteCustomers(app.database, distributor, parseInput(routeCustomerListSchema, query)),
    );
};
