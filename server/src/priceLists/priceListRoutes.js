import {
    priceListCopySchema,
    priceListCreateSchema,
    priceListUpdateSchema,
} from "@sambang/domain/schemas/priceList";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { changeMasterData } from "../http/changeMasterData.js";
import { createSortedListSchema, parseIdParameter } from "../http/requestInput.js";
import { copyPriceList } from "./copyPriceList.js";
import {
    getPriceList,
    insertPriceList,
    listPriceLists,
    PRICE_LIST_SORT_EXPRESSIONS,
    updatePriceList,
} from "./priceListQueries.js";

const priceListQuerySchema = createSortedListSchema(PRICE_LIST_SORT_EXPRESSIONS, {
    active: Joi.boolean(),
});

export const registerPriceListRoutes = async app => {
    app.get("/price-lists", async request => {
        const query = parseInput(priceListQuerySchema, request.query);
        return listPriceLists(app.database, request.distributor.id, query);
    });

    app.get("/price-lists/:id", async request =>
        getPriceList(app.database, request.distributor.id, parseIdParameter(request)),
    );

    app.post("/price-lists", async (request, reply) => {
        const values = parseInput(priceListCreateSchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => insertPriceList(change, values));
    });

    app.post("/price-lists/:id/copy", async (request, reply) => {
        const sourceId = parseIdParameter(request);
        const options = parseInput(priceListCopySchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => copyPriceList(change, sourceId, options));
    });

    app.patch("/price-lists/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(priceListUpdateSchema, request.body);
        return changeMasterData(request, change => updatePriceList(change, id, values));
    });
};
