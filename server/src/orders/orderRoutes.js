import { orderVoidSchema } from "@sambang/domain/schemas/orderVoid";
import { parseInput } from "@sambang/domain/validation";
import { changeMasterData } from "../http/changeMasterData.js";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { orderFilterFields } from "./orderFilters.js";
import { getOrder, listOrders, voidOrder } from "./orderQueries.js";

const orderListSchema = listQuerySchema.keys(orderFilterFields);

export const registerOrderRoutes = async app => {
    app.get("/orders", async request =>
        listOrders(app.database, request.distributor, parseInput(orderListSchema, request.query)),
    );

    app.get("/orders/:id", async request =>
        getOrder(app.database, request.distributor.id, parseIdParameter(request)),
    );

    app.post("/orders/:id/void", async request => {
        const id = parseIdParameter(request);
        const { reason } = parseInput(orderVoidSchema, request.body);
        return changeMasterData(request, change => voidOrder(change, id, reason));
    });
};
