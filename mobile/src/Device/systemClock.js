export const systemClock = {
    now: () => new Date(),

    scheduleTimeout: (callback, delayMs) => {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    },
};
