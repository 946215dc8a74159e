import { orderVoidSchema } from "@sambang/domain/schemas/orderVoid";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { changeMasterData } from "../http/changeMasterData.js";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { orderFilterFields } from "./orderFilters.js";
import { listOrders, listOrdersToPrint } from "./orderListQueries.js";
import { getOrder, voidOrder } from "./orderQueries.js";

const orderListSchema = listQuerySchema.keys(orderFilterFields);
const orderPrintSchema = Joi.object(orderFilterFields);

export const registerOrderRoutes = async app => {
    app.get("/orders", async request =>
        listOrders(app.database, request.distributor, parseInput(orderListSchema, request.query)),
    );

    app.get("/orders/print", async request => {
        const filters = parseInput(orderPrintSchema, request.query);
        return listOrdersToPrint(app.database, request.distributor, filters);
    });

    app.get("/orders/:id", async request =>
        getOrder(app.database, request.distributor.id, parseIdParameter(request)),
    );

    app.post("/orders/:id/void", async request => {
        const id = parseIdParameter(request);
        const { reason } = parseInput(orderVoidSchema, request.body);
        return changeMasterData(request, change => voidOrder(change, id, reason));
    });
};
