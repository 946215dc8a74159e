import assert from "node:assert/strict";
import { test } from "node:test";
import { parseAmount, parseDecimal } from "../src/typedNumbers.js";

for (const text of [
    "12500",
    "12.500",
    "12,500",
    "12 500",
    "12500.0",
    "Rp 12.500,00",
    "Rp12.500,-",
    "IDR 12,500.00",
]) {
    test(`reads the amount "${text}" as 12500`, () => {
        assert.equal(parseAmount(text), 12_500);
    });
}

for (const text of ["", "12,5", "12.50", "0.500", "1.234,567", "-500", "1e3", "100\t200"]) {
    test(`refuses the amount ${JSON.stringify(text)}`, () => {
        assert.equal(parseAmount(text), NaN);
    });
}

for (const [text, expected] of [
    ["2.5", 2.5],
    ["2,5", 2.5],
    [" -10 ", -10],
    ["", NaN],
    ["1,2,3", NaN],
    ["0x10", NaN],
]) {
    test(`reads the decimal "${text}" as ${expected}`, () => {
        assert.equal(parseDecimal(text), expected);
    });
}
