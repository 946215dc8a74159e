import dayjs from "dayjs";
import { ISO_DATE_FORMAT } from "../../Hooks/useDates.js";

export const isSingleDayRange = ({ from, to }) => from !== "" && from === to;

/** Returns the label of an inclusive range of ISO dates. An empty `from` or `to` is an open end. */
export const formatDateRange = ({ from, to }, formatDate) => {
    if (!from) {
        return to ? `Until ${formatDate(to)}` : "All dates";
    }
    if (!to) {
        return `From ${formatDate(from)}`;
    }
    if (from === to) {
        return formatDate(from);
    }
    const startLabel = dayjs(from).isSame(to, "year")
        ? dayjs(from).format("D MMM")
        : formatDate(from);
    return `${startLabel} – ${formatDate(to)}`;
};

const buildPreset = (label, firstDay, lastDay) => ({
    label,
    from: firstDay.format(ISO_DATE_FORMAT),
    to: lastDay.format(ISO_DATE_FORMAT),
});

export const buildDatePresets = isoToday => {
    const today = dayjs(isoToday);
    const yesterday = today.subtract(1, "day");
    const lastMonth = today.subtract(1, "month");
    return [
        buildPreset("Today", today, today),
        buildPreset("Yesterday", yesterday, yesterday),
        buildPreset("Last 7 days", today.subtract(6, "day"), today),
        buildPreset("This month", today.startOf("month"), today),
        buildPreset("Last month", lastMonth.startOf("month"), lastMonth.endOf("month")),
        { label: "All dates", from: "", to: "" },
    ];
};
