import {
    productCreateSchema,
    productFields,
    productUpdateSchema,
} from "@sambang/domain/schemas/product";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { changeMasterData } from "../http/changeMasterData.js";
import { createSortedListSchema, parseIdParameter } from "../http/requestInput.js";
import {
    insertProduct,
    listProductCategories,
    listProducts,
    PRODUCT_SORT_EXPRESSIONS,
    updateProduct,
} from "./productQueries.js";

const productListSchema = createSortedListSchema(PRODUCT_SORT_EXPRESSIONS, {
    active: Joi.boolean(),
    category: productFields.category,
});

export const registerProductRoutes = async app => {
    app.get("/products", async request => {
        const query = parseInput(productListSchema, request.query);
        return listProducts(app.database, request.distributor.id, query);
    });

    app.get("/product-categories", async request => ({
        categories: await listProductCategories(app.database, request.distributor.id),
    }));

    app.post("/products", async (request, reply) => {
        const values = parseInput(productCreateSchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => insertProduct(change, values));
    });

    app.patch("/products/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(productUpdateSchema, request.body);
        return changeMasterData(request, change => updateProduct(change, id, values));
    });
};
