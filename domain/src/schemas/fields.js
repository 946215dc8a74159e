import Joi from "joi";
import {
    DISCOUNT_PCT_DECIMALS,
    MAX_CODE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_QTY_BASE,
    MAX_UNIT_PRICE,
    TAX_RATE_DECIMALS,
} from "../limits.js";

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
export const DATETIME_PATTERN =
    /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,6})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// joi's isoDate() accepts 30 February, which Date rolls over into March and PostgreSQL refuses.
export const isCalendarDate = value => {
    const date = value.slice(0, 10);
    return new Date(date).toJSON()?.startsWith(date) === true;
};

const checkCalendarDate = (value, helpers) =>
    isCalendarDate(value) ? value : helpers.message("{{#label}} is not a real date");

export const idField = Joi.string().lowercase().pattern(UUID_PATTERN, "a UUID");

export const dateField = Joi.string()
    .pattern(DATE_PATTERN, "a date such as 2027-01-08")
    .custom(checkCalendarDate);

export const datetimeField = Joi.string()
    .pattern(DATETIME_PATTERN, "a time such as 2027-01-08T03:40:00.000Z")
    .custom(checkCalendarDate);

export const createTextField = maxLength =>
    Joi.string().trim().max(maxLength).pattern(UNSTORABLE_CHARACTER_PATTERN, { invert: true });

// joi checks items() before max(), so the items of an overlong array are skipped explicitly.
export const limitArrayLength = (arraySchema, maxLength) => {
    const limitedArray = Joi.array().max(maxLength);
    return limitedArray.when(limitedArray, { then: arraySchema });
};

export const codeField = createTextField(MAX_CODE_LENGTH);
export const nameField = createTextField(MAX_NAME_LENGTH);

export const booleanField = Joi.boolean().strict();

// Without strict(), precision() rounds the value instead of refusing it.
export const numberField = Joi.number().strict();
export const amountField = numberField.integer().min(0);

export const unitPriceField = amountField.max(MAX_UNIT_PRICE).label("Price");
export const qtyBaseField = numberField.integer().min(1).max(MAX_QTY_BASE).label("Quantity");
export const discountPctField = numberField
    .min(0)
    .max(100)
    .precision(DISCOUNT_PCT_DECIMALS)
    .label("Discount");
export const taxRateField = numberField
    .min(0)
    .max(1)
    .precision(TAX_RATE_DECIMALS)
    .label("Tax rate");
