import { formatDay, formatDayAndTime, formatLongDate } from "../src/Formats/dates.js";

const TODAY = "2027-01-08";

test.each([
    ["2027-01-08T00:00", "Today"],
    ["2027-01-07T23:59", "Yesterday"],
    ["2027-01-06", "6 Jan"],
    ["2026-12-25", "25 Dec"],
    ["2026-01-08", "8 Jan 2026"],
])("formats the day of %s as %s", (date, expected) => {
    expect(formatDay(date, TODAY)).toBe(expected);
});

test("formats a time on the 24-hour clock", () => {
    expect(formatDayAndTime("2027-01-08T15:04", TODAY)).toBe("Today, 15:04");
});

test("names the weekday in a long date", () => {
    expect(formatLongDate(TODAY)).toBe("Friday, 8 January");
});
