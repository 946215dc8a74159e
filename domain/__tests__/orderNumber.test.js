import assert from "node:assert/strict";
import { test } from "node:test";
import { getNextOrderNumber } from "../src/orderNumber.js";

process.env.TZ = "Asia/Jakarta";

const NOON = new Date("2027-01-08T05:00:00Z");

test("uses the device's local date", () => {
    assert.equal(getNextOrderNumber(new Date("2027-01-10T23:30:00Z"), []), "SP-20270111-001");
});

test("continues after the day's highest number", () => {
    assert.equal(
        getNextOrderNumber(NOON, ["SP-20270108-007", "SP-20270108-002"]),
        "SP-20270108-008",
    );
});

test("restarts the counter on a new day", () => {
    assert.equal(getNextOrderNumber(NOON, ["SP-20270107-019"]), "SP-20270108-001");
});

test("grows the counter past three digits", () => {
    assert.equal(getNextOrderNumber(NOON, ["SP-20270108-999"]), "SP-20270108-1000");
});
