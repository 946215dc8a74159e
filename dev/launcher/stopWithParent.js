const POLL_INTERVAL_MS = 250;

/**
 * Sends this process SIGTERM once its parent has ended. npm forwards a signal only to the shell that
 * runs the script, and Debian's shell exits without forwarding it.
 */
export const stopWithParent = () => {
    const parentPid = process.ppid;
    const timer = setInterval(() => {
        if (process.ppid !== parentPid) {
            clearInterval(timer);
            process.kill(process.pid, "SIGTERM");
        }
    }, POLL_INTERVAL_MS).unref();
};
