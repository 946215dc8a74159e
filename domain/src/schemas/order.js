import Ajv from "ajv";
import { createFieldError } from "../errors.js";
import {
    DISCOUNT_PCT_DECIMALS,
    MAX_ORDER_LINES,
    MAX_QTY_BASE,
    MAX_UNIT_PRICE,
    TAX_RATE_DECIMALS,
} from "../limits.js";
import { ORDER_NUMBER_PATTERN } from "../orderNumber.js";
import { OrderStatus } from "../orderStatus.js";
import { calculateLineTotal, calculateOrderTotals } from "../totals.js";
import { DATETIME_PATTERN, isCalendarDate, UUID_PATTERN } from "./fields.js";

const MAX_REVISION = 1_000_000;

// This is the one schema that uses Ajv. With joi, validation was a fifth of the server's time per order.
const ajv = new Ajv({
    formats: {
        uuid: UUID_PATTERN,
        "date-time": value => DATETIME_PATTERN.test(value) && isCalendarDate(value),
        "SP-yyyymmdd-nnn": ORDER_NUMBER_PATTERN,
    },
    keywords: [
        {
            keyword: "maxDecimals",
            type: "number",
            validate: (decimalCount, value) => Number(value.toFixed(decimalCount)) === value,
            error: { message: ({ schema }) => `must have at most ${schema} decimals` },
        },
    ],
});

const ID = { type: "string", format: "uuid" };
const DATETIME = { type: "string", format: "date-time" };
const AMOUNT = { type: "integer", minimum: 0 };

// Unknown keys are allowed, so that an order from a newer app is not rejected by an older server.
const createObjectSchema = (requiredProperties, optionalProperties) => ({
    type: "object",
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
});

const orderLineSchema = createObjectSchema({
    id: ID,
    product_id: ID,
    qty_base: { type: "integer", minimum: 1, maximum: MAX_QTY_BASE },
    unit_price: { ...AMOUNT, maximum: MAX_UNIT_PRICE },
    discount_pct: { type: "number", minimum: 0, maximum: 100, maxDecimals: DISCOUNT_PCT_DECIMALS },
    tax_rate: { type: "number", minimum: 0, maximum: 1, maxDecimals: TAX_RATE_DECIMALS },
    line_total: AMOUNT,
});

const validateOrder = ajv.compile(
    createObjectSchema(
        {
            id: ID,
            revision: { type: "integer", minimum: 1, maximum: MAX_REVISION },
            status: { enum: [OrderStatus.QUEUED, OrderStatus.CANCELLED] },
            number: { type: "string", format: "SP-yyyymmdd-nnn" },
            customer_id: ID,
            created_at: DATETIME,
            submitted_at: DATETIME,
            subtotal: AMOUNT,
            discount_total: AMOUNT,
            tax_total: AMOUNT,
            grand_total: AMOUNT,
            lines: {
                type: "array",
                minItems: 1,
                maxItems: MAX_ORDER_LINES,
                items: orderLineSchema,
            },
        },
        {
            visit_id: { ...ID, nullable: true },
            // True for an order that the database had acknowledged before it was restored.
            is_resent: { type: "boolean" },
        },
    ),
);

const assertShape = body => {
    if (!validateOrder(body)) {
        const [{ instancePath, params, message }] = validateOrder.errors;
        const field = [...instancePath.split("/"), params.missingProperty]
            .filter(Boolean)
            .join(".");
        throw createFieldError(field, `order${instancePath.replaceAll("/", ".")} ${message}`);
    }
};

const assertUniqueLines = (lines, field) => {
    if (new Set(lines.map(line => line[field].toLowerCase())).size < lines.length) {
        throw createFieldError("lines", `Two lines have the same ${field}`);
    }
};

const assertAmount = (field, actual, expected) => {
    if (actual !== expected) {
        throw createFieldError(field, `${field} is ${actual}, expected ${expected}`);
    }
};

/** Returns the body of `POST /orders`, or throws VALIDATION_FAILED for a wrong shape or total. */
export const parseOrder = body => {
    assertShape(body);
    assertUniqueLines(body.lines, "id");
    assertUniqueLines(body.lines, "product_id");
    body.lines.forEach((line, index) => {
        assertAmount(`lines.${index}.line_total`, line.line_total, calculateLineTotal(line));
    });
    for (const [field, expected] of Object.entries(calculateOrderTotals(body.lines))) {
        assertAmount(field, body[field], expected);
    }
    return { ...body, visit_id: body.visit_id ?? null };
};
