import Joi from "joi";
import { MAX_ADDRESS_LENGTH, MAX_CREDIT_LIMIT, MAX_PHONE_LENGTH } from "../limits.js";
import {
    amountField,
    booleanField,
    codeField,
    createTextField,
    idField,
    limitArrayLength,
    nameField,
    numberField,
} from "./fields.js";

export const MAX_BULK_CUSTOMER_IDS = 5000;

export const CUSTOMER_DEFAULTS = {
    address: "",
    phone: null,
    credit_limit: null,
    visit_day: null,
    salesperson_id: null,
    active: true,
};

export const customerFields = {
    code: codeField.label("Code"),
    name: nameField.label("Name"),
    address: createTextField(MAX_ADDRESS_LENGTH).allow("").label("Address"),
    phone: createTextField(MAX_PHONE_LENGTH).allow(null).label("Phone"),
    price_list_id: idField.label("Price list"),
    credit_limit: amountField.max(MAX_CREDIT_LIMIT).allow(null).label("Credit limit"),
    visit_day: numberField.integer().min(0).max(6).allow(null).label("Visit day"),
    salesperson_id: idField.allow(null).label("Salesperson"),
    active: booleanField,
};

export const customerUpdateSchema = Joi.object(customerFields);

export const customerCreateSchema = customerUpdateSchema.fork(
    ["code", "name", "price_list_id"],
    field => field.required(),
);

const customerIdsSchema = Joi.array().items(idField).min(1).unique();

// Listing every error of a large body would block the server, so this stops at the first.
export const customerBulkUpdateSchema = Joi.object({
    ids: limitArrayLength(customerIdsSchema, MAX_BULK_CUSTOMER_IDS).required(),
    salesperson_id: customerFields.salesperson_id,
    visit_day: customerFields.visit_day,
    price_list_id: customerFields.price_list_id,
})
    .or("salesperson_id", "visit_day", "price_list_id")
    .prefs({ abortEarly: true });
