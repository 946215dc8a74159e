import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

/** Returns "orders", "orders-2027-01-08" or "orders-2027-01-01-2027-01-08". */
export const buildListFileName = ({ from, to }) =>
    ["orders", ...new Set([from, to])].filter(Boolean).join("-");

/** Returns the same name for every download of `batch`, so that a clerk recognises a second copy. */
export const buildBatchFileName = (batch, timeZone) =>
    `export-${dayjs(batch.created_at).tz(timeZone).format("YYYY-MM-DD-HHmmss")}`;
