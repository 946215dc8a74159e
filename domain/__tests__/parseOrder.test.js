import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { parseOrder } from "../src/schemas/order.js";

const buildOrderWithLine = values =>
    buildOrder({
        customer: { id: randomUUID() },
        lines: [{ product: { id: randomUUID(), tax_rate: 0.11 }, ...values }],
    });

test("accepts every discount with 2 decimals and every tax rate with 4", () => {
    for (let step = 0; step <= 10_000; step += 1) {
        const order = buildOrderWithLine({ discount_pct: step / 100, tax_rate: step / 10_000 });

        assert.deepEqual(parseOrder(order), order);
    }
});

for (const [field, value, expectedReason] of [
    ["qty_base", 0, "must be >= 1"],
    ["qty_base", 100_000, "must be <= 99999"],
    ["qty_base", "3", "must be integer"],
    ["unit_price", 100_000_001, "must be <= 100000000"],
    ["discount_pct", 2.555, "must have at most 2 decimals"],
    ["tax_rate", 11, "must be <= 1"],
    ["product_id", "17", 'must match format "uuid"'],
]) {
    test(`refuses a line whose ${field} is ${JSON.stringify(value)}`, () => {
        const path = `lines.0.${field}`;

        assert.throws(() => parseOrder(buildOrderWithLine({ [field]: value })), {
            fields: { [path]: `order.${path} ${expectedReason}` },
        });
    });
}
