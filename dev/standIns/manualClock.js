/** A clock that moves, and runs its timeouts, only in `advanceTime`. */
export const createManualClock = (startTime = new Date()) => {
    const timers = new Set();
    let nowMs = new Date(startTime).getTime();

    return {
        now: () => new Date(nowMs),

        scheduleTimeout: (callback, delayMs) => {
            const timer = { callback, dueMs: nowMs + delayMs };
            timers.add(timer);
            return () => timers.delete(timer);
        },

        advanceTime: durationMs => {
            nowMs += durationMs;
            for (const timer of [...timers]) {
                if (timer.dueMs <= nowMs && timers.delete(timer)) {
                    timer.callback();
                }
            }
        },
    };
};
