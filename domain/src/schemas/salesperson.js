import Joi from "joi";
import { pinField } from "./activation.js";
import { codeField, nameField } from "./fields.js";

export const SalespersonStatus = { PENDING: "pending", ACTIVE: "active", DISABLED: "disabled" };

export const salespersonStatusField = Joi.valid(...Object.values(SalespersonStatus)).label(
    "Status",
);

export const salespersonUpdateSchema = Joi.object({
    code: codeField.label("Code"),
    name: nameField.label("Name"),
    status: salespersonStatusField,
}).min(1);

export const salespersonCreateSchema = salespersonUpdateSchema.fork(["code", "name"], field =>
    field.required(),
);

export const pinUpdateSchema = Joi.object({ pin: pinField.required() });
