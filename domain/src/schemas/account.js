import Joi from "joi";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../limits.js";
import { DEFAULT_TIME_ZONE } from "../timeZones.js";
import { createTextField, discountPctField, nameField } from "./fields.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_TIME_ZONE_LENGTH = 64;

const emailField = createTextField(MAX_EMAIL_LENGTH)
    .lowercase()
    .email({ tlds: false })
    .label("Email");

const passwordField = Joi.string().max(MAX_PASSWORD_LENGTH).label("Password");
const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);
const companyNameField = nameField.label("Company name");

const checkTimeZone = (timeZone, helpers) => {
    try {
        new Intl.DateTimeFormat(undefined, { timeZone });
        return timeZone;
    } catch {
        return helpers.message("{{#label}} is not a known time zone");
    }
};

// Offsets such as +07:00 are refused because PostgreSQL reads their sign the POSIX way, inverted.
const timeZoneField = createTextField(MAX_TIME_ZONE_LENGTH)
    .pattern(/^(UTC|[A-Za-z]+\/[\w/+-]+)$/, "a name such as Asia/Jakarta")
    .custom(checkTimeZone)
    .label("Time zone");

export const registrationSchema = Joi.object({
    distributor_name: companyNameField.required(),
    email: emailField.required(),
    password: newPasswordField.required(),
    time_zone: timeZoneField.default(DEFAULT_TIME_ZONE),
});

export const signInSchema = Joi.object({
    email: emailField.required(),
    password: passwordField.required(),
});

export const companyUpdateSchema = Joi.object({
    name: companyNameField,
    time_zone: timeZoneField,
    max_discount_pct: discountPctField.label("Discount limit"),
}).min(1);

export const passwordChangeSchema = Joi.object({
    current_password: passwordField.required().label("Current password"),
    new_password: newPasswordField.required().label("New password"),
});

export const staffPasswordSchema = Joi.object({ password: newPasswordField.required() });

export const staffCreateSchema = staffPasswordSchema.keys({ email: emailField.required() });
