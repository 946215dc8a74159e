import { useForceUpdate, useInterval } from "@mantine/hooks";
import { useDates } from "./useDates.js";

const CLOCK_INTERVAL_MS = 60_000;

/** Returns the distributor's current ISO date, and follows it on a page left open overnight. */
export const useToday = () => {
    useInterval(useForceUpdate(), CLOCK_INTERVAL_MS, { autoInvoke: true });
    return useDates().getToday();
};
