import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_ORDER_LINES, MAX_QTY_BASE, MAX_UNIT_PRICE } from "../src/limits.js";
import {
    adjustPrice,
    allocateLineTaxes,
    calculateCreditExcess,
    calculateLineTotal,
    calculateOrderTotals,
} from "../src/totals.js";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

const buildLine = values => {
    const line = { qty_base: 1, discount_pct: 0, tax_rate: 0.11, ...values };
    return { ...line, line_total: calculateLineTotal(line) };
};

const lineArbitrary = fc
    .record({
        qty_base: fc.integer({ min: 1, max: MAX_QTY_BASE }),
        unit_price: fc.nat(MAX_UNIT_PRICE),
        discount_pct: fc.nat(10_000).map(hundredths => hundredths / 100),
        tax_rate: fc.nat(10_000).map(basisPoints => basisPoints / 10_000),
    })
    .map(buildLine);

for (const [qty_base, unit_price, discount_pct, expected] of [
    [3, 12_500, 10, 33_750],
    [3, 350, 7, 977],
    [3, 12_500, 2.5, 36_563],
    [24, 12_500, 0, 300_000],
    [5, 12_500, 100, 0],
]) {
    test(`totals ${qty_base} × ${unit_price} at ${discount_pct}% discount as ${expected}`, () => {
        assert.equal(calculateLineTotal({ qty_base, unit_price, discount_pct }), expected);
    });
}

test("matches integer arithmetic for any line", () => {
    fc.assert(
        fc.property(lineArbitrary, line => {
            const netBasisPoints = BigInt(10_000 - Math.round(line.discount_pct * 100));
            const scaledTotal = BigInt(line.qty_base) * BigInt(line.unit_price) * netBasisPoints;

            assert.equal(BigInt(line.line_total), (scaledTotal + 5000n) / 10_000n);
        }),
        PROPERTY_OPTIONS,
    );
});

test("sums an order's subtotal, discount, tax and grand total", () => {
    const line = buildLine({ qty_base: 3, unit_price: 12_500, discount_pct: 10 });

    assert.deepEqual(calculateOrderTotals([line]), {
        subtotal: 37_500,
        discount_total: 3750,
        tax_total: 3713,
        grand_total: 37_463,
    });
});

test("rounds tax once per order", () => {
    const line = buildLine({ unit_price: 13_750 });

    assert.equal(calculateOrderTotals([line]).tax_total, 1513);
    assert.equal(calculateOrderTotals([line, line]).tax_total, 3025);
});

test("keeps the largest possible order exact", () => {
    const line = buildLine({ qty_base: MAX_QTY_BASE, unit_price: MAX_UNIT_PRICE, tax_rate: 1 });

    const { grand_total } = calculateOrderTotals(Array(MAX_ORDER_LINES).fill(line));

    assert.equal(grand_total, 3_999_960_000_000_000);
});

test("allocates line taxes that sum to the order's tax", () => {
    fc.assert(
        fc.property(fc.array(lineArbitrary), lines => {
            const allocatedTax = allocateLineTaxes(lines).reduce((sum, tax) => sum + tax, 0);

            assert.equal(allocatedTax, calculateOrderTotals(lines).tax_total);
        }),
        PROPERTY_OPTIONS,
    );
});

for (const [credit_limit, expected] of [
    [null, 0],
    [1000, 0],
    [999, 1],
    [0, 1000],
]) {
    test(`finds 1000 to be ${expected} above a credit limit of ${credit_limit}`, () => {
        assert.equal(calculateCreditExcess({ grand_total: 1000, credit_limit }), expected);
    });
}

test("rounds an adjusted price half up", () => {
    assert.equal(adjustPrice(1050, -7), 977);
});
