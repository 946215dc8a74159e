import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_CREDIT_LIMIT } from "@sambang/domain/limits";
import fc from "fast-check";
import { CellError } from "../src/imports/cells/CellError.js";
import { createTextCell } from "../src/imports/cells/cells.js";
import {
    parseAmountCell,
    parseCountCell,
    parseTaxRateCell,
} from "../src/imports/cells/numberParsers.js";
import { parseBooleanCell, parseVisitDayCell } from "../src/imports/cells/textParsers.js";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };

const amountArbitrary = fc.oneof(fc.nat(99_999), fc.integer({ min: 0, max: MAX_CREDIT_LIMIT }));
const notationArbitrary = fc.record({
    prefix: fc.constantFrom("", " ", "Rp", "Rp ", "Rp. ", "Rp\u00a0", "IDR "),
    locale: fc.constantFrom("id-ID", "en-US", "fr-FR"),
    useGrouping: fc.boolean(),
    minimumFractionDigits: fc.nat(2),
});

const writeAmountCell = (amount, { prefix, locale, ...formatOptions }) =>
    createTextCell(prefix + amount.toLocaleString(locale, formatOptions));

test("reads any whole amount in any notation", () => {
    fc.assert(
        fc.property(amountArbitrary, notationArbitrary, (amount, notation) => {
            assert.equal(parseAmountCell(writeAmountCell(amount, notation)), amount);
        }),
        PROPERTY_OPTIONS,
    );
});

test("refuses any amount with cents, in any notation", () => {
    fc.assert(
        fc.property(
            amountArbitrary,
            fc.integer({ min: 1, max: 99 }),
            notationArbitrary,
            (amount, cents, notation) => {
                assert.throws(
                    () => parseAmountCell(writeAmountCell(amount + cents / 100, notation)),
                    CellError,
                );
            },
        ),
        PROPERTY_OPTIONS,
    );
});

const PARSER_CASES = [
    {
        description: "an amount",
        parseCell: parseAmountCell,
        valuesByText: { "1.2500E+04": 12_500, "１２５００": 12_500 },
        invalidTexts: ["1.25E+04", "0.500", "1.234,567", "12.50.000", "12rb", "$12", "-500"],
    },
    {
        description: "a count of pcs",
        parseCell: cell => parseCountCell(cell, "pcs"),
        valuesByText: { "24,00": 24, "24 PCS": 24, "1.000": 1000, "1E+00": 1 },
        invalidTexts: ["12x10", "2 lusin", "1,5"],
    },
    {
        description: "a tax rate",
        parseCell: parseTaxRateCell,
        valuesByText: {
            "11%": 0.11,
            11: 0.11,
            "0,11": 0.11,
            "PPN 11 %": 0.11,
            "1,1%": 0.011,
            "1%": 0.01,
            0: 0,
            "Non-PPN": 0,
        },
        invalidTexts: ["1", "0,5", "1375", "ya", "-11%"],
    },
    {
        description: "a visit day",
        parseCell: parseVisitDayCell,
        valuesByText: { Senin: 1, MONDAY: 1, "Mon.": 1, "Jum’at": 5, Minggu: 0, 6: 6 },
        invalidTexts: ["7", "-1", "S", "Senin, Kamis", "Minggu 1"],
    },
    {
        description: "yes or no",
        parseCell: parseBooleanCell,
        valuesByText: { Ya: true, TRUE: true, 0: false, "Non-aktif": false },
        invalidTexts: ["T", "2"],
    },
];

for (const { description, parseCell, valuesByText, invalidTexts } of PARSER_CASES) {
    for (const [text, expectedValue] of Object.entries(valuesByText)) {
        test(`reads "${text}" as ${description}: ${expectedValue}`, () => {
            assert.equal(parseCell(createTextCell(text)), expectedValue);
        });
    }
    for (const text of invalidTexts) {
        test(`refuses "${text}" as ${description}`, () => {
            assert.throws(() => parseCell(createTextCell(text)), CellError);
        });
    }
}
