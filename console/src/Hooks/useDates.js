import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { useMemo } from "react";
import { useSession } from "./useSession.js";

dayjs.extend(utc);
dayjs.extend(timezone);

export const ISO_DATE_FORMAT = "YYYY-MM-DD";

const createDateHelpers = timeZone => {
    // A calendar date has no time zone, so it is not converted.
    const parseValue = value =>
        value.length === ISO_DATE_FORMAT.length ? dayjs(value) : dayjs(value).tz(timeZone);
    return {
        getToday: () => dayjs().tz(timeZone).format(ISO_DATE_FORMAT),
        formatIsoDate: value => parseValue(value).format(ISO_DATE_FORMAT),
        formatDate: value => parseValue(value).format("D MMM YYYY"),
        formatLongDate: value => parseValue(value).format("dddd, D MMMM"),
        formatTime: value => parseValue(value).format("HH:mm"),
        formatDateTime: value => parseValue(value).format("D MMM YYYY, HH:mm"),
    };
};

/** Returns helpers in the distributor's time zone. Each formatter takes an ISO date or datetime. */
export const useDates = () => {
    const { time_zone } = useSession().distributor;
    return useMemo(() => createDateHelpers(time_zone), [time_zone]);
};
