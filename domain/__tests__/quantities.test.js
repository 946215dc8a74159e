import assert from "node:assert/strict";
import { test } from "node:test";
import { formatQuantity } from "../src/formats.js";
import { calculateQtyBase } from "../src/quantities.js";

test("converts large and base units to base units", () => {
    assert.equal(
        calculateQtyBase({ largeUnitCount: 2, baseUnitCount: 3, units_per_large: 12 }),
        27,
    );
});

for (const [values, expected] of [
    [{ qty_base: 3 }, "3 pcs"],
    [{ qty_base: 24 }, "2 ctn"],
    [{ qty_base: 15 }, "1 ctn + 3 pcs"],
    [{ qty_base: 15, large_unit: null }, "15 pcs"],
    [{ qty_base: 15, units_per_large: 1 }, "15 pcs"],
]) {
    test(`formats ${JSON.stringify(values)} as ${expected}`, () => {
        const line = { base_unit: "pcs", large_unit: "ctn", units_per_large: 12, ...values };

        assert.equal(formatQuantity(line), expected);
    });
}
