import { priceItemsUpdateSchema } from "@sambang/domain/schemas/priceList";
import { productFields } from "@sambang/domain/schemas/product";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { MAX_BULK_BODY_BYTES } from "../http/bodyLimits.js";
import { changeMasterData } from "../http/changeMasterData.js";
import { createSortedListSchema, parseIdParameter } from "../http/requestInput.js";
import { listPriceItems, PRICE_ITEM_SORT_EXPRESSIONS, savePriceItems } from "./priceItemQueries.js";
import { assertPriceListExists } from "./priceListQueries.js";

const priceItemListSchema = createSortedListSchema(PRICE_ITEM_SORT_EXPRESSIONS, {
    active: Joi.boolean(),
    category: productFields.category,
    has_price: Joi.boolean(),
});

export const registerPriceItemRoutes = async app => {
    app.get("/price-lists/:id/items", async request => {
        const priceListId = parseIdParameter(request);
        const query = parseInput(priceItemListSchema, request.query);
        await assertPriceListExists(app.database, request.distributor.id, priceListId);
        return listPriceItems(app.database, request.distributor.id, priceListId, query);
    });

    app.patch("/price-lists/:id/items", { bodyLimit: MAX_BULK_BODY_BYTES }, async request => {
        const priceListId = parseIdParameter(request);
        const { items } = parseInput(priceItemsUpdateSchema, request.body);
        await assertPriceListExists(app.database, request.distributor.id, priceListId);
        return changeMasterData(request, change => savePriceItems(change, priceListId, items));
    });
};
