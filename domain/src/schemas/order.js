import Joi from "joi";
import { createFieldError } from "../errors.js";
import { MAX_ORDER_LINES } from "../limits.js";
import { ORDER_NUMBER_PATTERN } from "../orderNumber.js";
import { OrderStatus } from "../orderStatus.js";
import { calculateLineTotal, calculateOrderTotals } from "../totals.js";
import { parseInput } from "../validation.js";
import {
    amountField,
    booleanField,
    datetimeField,
    discountPctField,
    idField,
    limitArrayLength,
    numberField,
    qtyBaseField,
    taxRateField,
    unitPriceField,
} from "./fields.js";

const MAX_REVISION = 1_000_000;

const orderLineSchema = Joi.object({
    id: idField.required(),
    product_id: idField.required(),
    qty_base: qtyBaseField.required(),
    unit_price: unitPriceField.required(),
    discount_pct: discountPctField.required(),
    tax_rate: taxRateField.required(),
    line_total: amountField.required(),
}).unknown();

// unique("id") would compare invalid, deeply nested ids recursively and overflow the stack.
const isRepeatedLine = (first, second) =>
    first?.id === second?.id || first?.product_id === second?.product_id;

const orderLinesSchema = Joi.array().items(orderLineSchema).min(1).unique(isRepeatedLine);

// Unknown keys are allowed, so that an order from a newer app is not rejected by an older server.
const orderSchema = Joi.object({
    id: idField.required(),
    revision: numberField.integer().min(1).max(MAX_REVISION).required(),
    status: Joi.valid(OrderStatus.QUEUED, OrderStatus.CANCELLED).required(),
    number: Joi.string().pattern(ORDER_NUMBER_PATTERN, "like SP-20270108-001").required(),
    customer_id: idField.required(),
    visit_id: idField.allow(null).default(null),
    // True for an order that the database had acknowledged before it was restored from a backup.
    is_resent: booleanField,
    created_at: datetimeField.required(),
    submitted_at: datetimeField.required(),
    subtotal: amountField.required(),
    discount_total: amountField.required(),
    tax_total: amountField.required(),
    grand_total: amountField.required(),
    lines: limitArrayLength(orderLinesSchema, MAX_ORDER_LINES).required(),
}).unknown();

const assertAmount = (field, actual, expected) => {
    if (actual !== expected) {
        throw createFieldError(field, `${field} is ${actual}, expected ${expected}`);
    }
};

/** Returns the body of `POST /orders`, or throws VALIDATION_FAILED for a wrong shape or total. */
export const parseOrder = body => {
    const order = parseInput(orderSchema, body);
    order.lines.forEach((line, index) => {
        assertAmount(`lines.${index}.line_total`, line.line_total, calculateLineTotal(line));
    });
    for (const [field, expected] of Object.entries(calculateOrderTotals(order.lines))) {
        assertAmount(field, order[field], expected);
    }
    return order;
};
