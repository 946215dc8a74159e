import assert from "node:assert/strict";
import { test } from "node:test";
import { registrationSchema } from "../src/schemas/account.js";
import { newsUpdateSchema } from "../src/schemas/news.js";
import { productUpdateSchema } from "../src/schemas/product.js";
import { parseInput, validateInput } from "../src/validation.js";

for (const [schema, field, value, expectedMessage] of [
    [productUpdateSchema, "name", "  ", "Name is required"],
    [productUpdateSchema, "name", "a\0b", "Name has a character that cannot be saved"],
    [productUpdateSchema, "name", "\ud800", "Name has a character that cannot be saved"],
    [productUpdateSchema, "units_per_large", 1.5, "Units per large must be a whole number"],
    [productUpdateSchema, "tax_rate", 0.11111, "Tax rate can have at most 4 decimals"],
    [newsUpdateSchema, "publish_date", "2027-02-30", "Publish date is not a real date"],
    [registrationSchema, "time_zone", "Asia/Bandung", "Time zone is not a known time zone"],
]) {
    test(`explains why ${field} cannot be ${JSON.stringify(value)}`, () => {
        const { fields } = validateInput(schema, { [field]: value });

        assert.equal(fields[field], expectedMessage);
    });
}

test("trims text", () => {
    assert.deepEqual(parseInput(productUpdateSchema, { name: " Teh " }), { name: "Teh" });
});

test("accepts characters outside the Basic Multilingual Plane", () => {
    assert.deepEqual(parseInput(productUpdateSchema, { name: "Teh 🍵" }), { name: "Teh 🍵" });
});

test("refuses a missing body", () => {
    assert.throws(() => parseInput(productUpdateSchema, undefined), { code: "VALIDATION_FAILED" });
});
