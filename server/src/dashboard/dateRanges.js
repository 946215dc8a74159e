import dayjs from "dayjs";
import isoWeek from "dayjs/plugin/isoWeek.js";

dayjs.extend(isoWeek);

const DATE_FORMAT = "YYYY-MM-DD";

// An ISO week starts on Monday.
const UNITS_BY_PERIOD = { today: "day", week: "isoWeek", month: "month" };

/** Returns the inclusive range from the start of `period` to `date`. */
export const buildPeriodRange = (period, date) => ({
    from: dayjs(date).startOf(UNITS_BY_PERIOD[period]).format(DATE_FORMAT),
    to: date,
});

const subtractDays = (date, dayCount) => dayjs(date).subtract(dayCount, "day").format(DATE_FORMAT);

/** Returns the inclusive range of `dayCount` days that ends on `date`. */
export const buildTrailingRange = (dayCount, date) => ({
    from: subtractDays(date, dayCount - 1),
    to: date,
});

/** Returns `date` and the `dayCount - 1` dates before it. */
export const listTrailingDates = (dayCount, date) =>
    Array.from({ length: dayCount }, (_, index) => subtractDays(date, index));
