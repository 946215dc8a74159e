import dayjs from "dayjs";
import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "./useServices.js";

const MINUTE_MS = 60_000;

const subscribeToMinutes = ({ clock, appState }, onChange) => {
    let cancelTimer;

    const checkClock = () => {
        cancelTimer?.();
        const delayMs = MINUTE_MS - (clock.now().getTime() % MINUTE_MS);
        cancelTimer = clock.scheduleTimeout(checkClock, delayMs);
        onChange();
    };

    checkClock();
    // Timers do not run while the app is suspended.
    const unsubscribe = appState.subscribeToForeground(checkClock);
    return () => {
        cancelTimer();
        unsubscribe();
    };
};

/** Returns the timestamp at which the current "day", "hour" or "minute" began, and keeps it current. */
export const useStartOf = unit => {
    const services = useServices();
    const subscribe = useCallback(onChange => subscribeToMinutes(services, onChange), [services]);
    return useSyncExternalStore(subscribe, () =>
        dayjs(services.clock.now()).startOf(unit).valueOf(),
    );
};
