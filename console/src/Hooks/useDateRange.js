import { useToday } from "./useToday.js";

/** The keys that a page adds to the defaults of useUrlState. */
export const DATE_RANGE_DEFAULTS = { from: "", to: "", dates: "" };

/**
 * Returns `{ from, to, onChange }` for DateRangeFilter. A URL with no dates means today, and one
 * with `dates=all` means any date, for which `from` and `to` are "".
 */
export const useDateRange = ({ values, setValues }) => {
    const today = useToday();
    const hasDates = Boolean(values.from || values.to) || values.dates === "all";

    const changeRange = ({ from, to }) => {
        const isToday = from === today && to === today;
        setValues(isToday ? DATE_RANGE_DEFAULTS : { from, to, dates: from || to ? "" : "all" });
    };

    return {
        from: hasDates ? values.from : today,
        to: hasDates ? values.to : today,
        onChange: changeRange,
    };
};
