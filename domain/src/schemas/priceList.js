import Joi from "joi";
import {
    booleanField,
    idField,
    limitArrayLength,
    nameField,
    numberField,
    unitPriceField,
} from "./fields.js";

export const MAX_PRICE_ITEMS_PER_UPDATE = 10_000;

export const priceListNameField = nameField.label("Name");

export const priceListUpdateSchema = Joi.object({ name: priceListNameField, active: booleanField });

export const priceListCreateSchema = priceListUpdateSchema.fork("name", field => field.required());

export const priceListCopySchema = Joi.object({
    name: priceListNameField.required(),
    change_pct: numberField.min(-99).max(1000).precision(2).default(0).label("Price change"),
});

const priceItemSchema = Joi.object({
    product_id: idField.required(),
    unit_price: unitPriceField.allow(null).required(),
});

const priceItemsSchema = Joi.array().items(priceItemSchema).unique("product_id");

// Listing every error of a large body would block the server, so this stops at the first.
export const priceItemsUpdateSchema = Joi.object({
    items: limitArrayLength(priceItemsSchema, MAX_PRICE_ITEMS_PER_UPDATE).required(),
}).prefs({ abortEarly: true });
