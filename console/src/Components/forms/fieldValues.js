import { parseAmount, parseDecimal } from "@sambang/domain/typedNumbers";

// Some locales group or write digits in ways that parseAmount refuses, such as 1,25,000.
const usesDecimalComma = new Intl.NumberFormat().format(0.5).includes(",");
const amountFormatter = new Intl.NumberFormat(usesDecimalComma ? "id" : "en");

/** The joi messages of a field that readAmount fills. */
export const AMOUNT_MESSAGES = { "number.base": "{{#label}} must be in whole rupiah" };

export const readOptionalText = text => text.trim() || null;

/** Returns a whole number, null for blank text, or NaN, which every schema refuses. */
export const readAmount = text => (text.trim() === "" ? null : parseAmount(text));

/** Returns a number, null for blank text, or NaN, which every schema refuses. */
export const readDecimal = text => (text.trim() === "" ? null : parseDecimal(text));

/** The inverse of readAmount. */
export const formatAmountText = amount => (amount === null ? "" : amountFormatter.format(amount));

/** Regroups the digits of a valid amount, to show how it was read. Invalid text stays as typed. */
export const normalizeAmountText = text => {
    const amount = readAmount(text);
    return Number.isNaN(amount) ? text : formatAmountText(amount);
};
