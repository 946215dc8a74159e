import assert from "node:assert/strict";
import { test } from "node:test";
import { listWorkdays } from "../demo/listWorkdays.js";

const parseJakartaTime = time => new Date(`2027-01-08T${time}:00+07:00`);

const WORKING_HOURS = [
    { now: "00:10", expectedStart: "00:00", expectedEnd: "00:10" },
    { now: "09:00", expectedStart: "05:30", expectedEnd: "09:00" },
    { now: "23:59", expectedStart: "08:00", expectedEnd: "11:30" },
];

for (const { now, expectedStart, expectedEnd } of WORKING_HOURS) {
    test(`at ${now}, today's work runs from ${expectedStart} to ${expectedEnd}`, () => {
        const today = listWorkdays({ now: parseJakartaTime(now), timeZone: "Asia/Jakarta" }).at(-1);

        assert.deepEqual(new Date(today.startMs), parseJakartaTime(expectedStart));
        assert.deepEqual(new Date(today.endMs), parseJakartaTime(expectedEnd));
    });
}

test("takes today's date and weekday from the given time zone", () => {
    const now = parseJakartaTime("09:00");

    const { date, visit_day } = listWorkdays({ now, timeZone: "America/Los_Angeles" }).at(-1);

    assert.deepEqual({ date, visit_day }, { date: "2027-01-07", visit_day: 4 });
});
