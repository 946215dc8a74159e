import Joi from "joi";
import { MAX_CATEGORY_LENGTH, MAX_UNIT_LENGTH } from "../limits.js";
import {
    booleanField,
    codeField,
    createTextField,
    nameField,
    qtyBaseField,
    taxRateField,
} from "./fields.js";

export const PRODUCT_DEFAULTS = {
    category: "",
    large_unit: null,
    units_per_large: 1,
    tax_rate: 0.11,
    active: true,
};

export const productFields = {
    sku: codeField.label("SKU"),
    name: nameField.label("Name"),
    category: createTextField(MAX_CATEGORY_LENGTH).allow("").label("Category"),
    base_unit: createTextField(MAX_UNIT_LENGTH).label("Base unit"),
    large_unit: createTextField(MAX_UNIT_LENGTH).allow(null).label("Large unit"),
    units_per_large: qtyBaseField.label("Units per large"),
    tax_rate: taxRateField,
    active: booleanField,
};

export const productUpdateSchema = Joi.object(productFields);

export const productCreateSchema = productUpdateSchema.fork(["sku", "name", "base_unit"], field =>
    field.required(),
);
