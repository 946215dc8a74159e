import Joi from "joi";
import { PIN_LENGTH } from "../limits.js";
import { codeField, createTextField } from "./fields.js";

const MAX_TOKEN_LENGTH = 200;

const deviceIdField = Joi.string().pattern(
    /^[\w.:-]{1,100}$/,
    "up to 100 letters, digits or dashes",
);

export const pinField = Joi.string()
    .pattern(new RegExp(`^\\d{${PIN_LENGTH}}$`), `${PIN_LENGTH} digits`)
    .label("PIN");

export const activationFormSchema = Joi.object({
    distributor_code: codeField.required().label("Distributor code"),
    salesperson_code: codeField.required().label("Salesperson code"),
    pin: pinField.required(),
});

export const activationSchema = activationFormSchema
    .keys({ device_id: deviceIdField.required() })
    .unknown();

export const refreshSchema = Joi.object({
    refresh_token: createTextField(MAX_TOKEN_LENGTH).required(),
    device_id: deviceIdField.required(),
}).unknown();
