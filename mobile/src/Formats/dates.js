import dayjs from "dayjs";

// `today` is a date key, as useToday returns it. Every result is in the phone's time zone.

/** Returns "2027-01-08". Date keys compare chronologically as strings. */
export const formatDateKey = date => dayjs(date).format("YYYY-MM-DD");

export const formatTime = date => dayjs(date).format("HH:mm");

/** Returns "Friday, 8 January". */
export const formatLongDate = date => dayjs(date).format("dddd, D MMMM");

const MAX_MONTHS_WITHOUT_YEAR = 6;

/** Returns "8 Jan", or "8 Jan 2026" for a date so far from `today` that the year is unclear. */
export const formatShortDate = (date, today) => {
    const isRecent = Math.abs(dayjs(today).diff(date, "month")) <= MAX_MONTHS_WITHOUT_YEAR;
    return dayjs(date).format(isRecent ? "D MMM" : "D MMM YYYY");
};

/** Returns "Today", "Yesterday" or "6 Jan". */
export const formatDay = (date, today) => {
    if (dayjs(date).isSame(today, "day")) {
        return "Today";
    }
    if (dayjs(date).add(1, "day").isSame(today, "day")) {
        return "Yesterday";
    }
    return formatShortDate(date, today);
};

/** Returns "Today, 10:41" or "6 Jan, 10:41". */
export const formatDayAndTime = (date, today) => `${formatDay(date, today)}, ${formatTime(date)}`;
