import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

const HISTORY_DAY_COUNT = 35;
const MORNING_DURATION_MS = 3.5 * 60 * 60_000;

const buildWorkday = ({ now, timeZone }, daysAgo) => {
    const today = dayjs(now).tz(timeZone).format("YYYY-MM-DD");
    const day = dayjs.utc(today).subtract(daysAgo, "day");
    const date = day.format("YYYY-MM-DD");
    const getTimestamp = time => dayjs.tz(`${date} ${time}`, timeZone).valueOf();
    const workday = { date, daysAgo, visit_day: day.day() };
    if (daysAgo > 0) {
        return { ...workday, startMs: getTimestamp("08:00"), endMs: getTimestamp("15:00") };
    }
    // Today has one morning of work. Before 11:30 it starts earlier, so that it has ended by `now`.
    const endMs = Math.min(now.getTime(), getTimestamp("11:30"));
    const startMs = Math.max(getTimestamp("00:00"), endMs - MORNING_DURATION_MS);
    return { ...workday, startMs, endMs };
};

/** Returns the past days and today in `timeZone`, oldest first, each with its working hours. */
export const listWorkdays = ({ now, timeZone }) =>
    Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, index) =>
        buildWorkday({ now, timeZone }, HISTORY_DAY_COUNT - index),
    );
