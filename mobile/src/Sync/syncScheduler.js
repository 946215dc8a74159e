import { ApiError } from "@sambang/domain/errors";
import { NoConnectionError, UnexpectedResponseError } from "../Api/requestErrors.js";
import { SyncFailure } from "../Stores/syncStatusStore.js";

const SYNC_INTERVAL_MS = 15 * 60_000;

// Weak signal raises no network event, so a failed run is retried on a timer.
const RETRY_DELAYS_MS = [15_000, 30_000, 60_000];

const classifyError = error => {
    if (error instanceof NoConnectionError || error instanceof UnexpectedResponseError) {
        return SyncFailure.NO_CONNECTION;
    }
    return error instanceof ApiError ? SyncFailure.SERVER : SyncFailure.STORAGE;
};

/** Decides when `runSync` runs: one run at a time, and one more for any triggers during a run. */
export const createSyncScheduler = ({
    runSync,
    syncStatusStore,
    networkStatus,
    appState,
    clock,
}) => {
    let isStarted = false;
    let runningPromise = null;
    let isRerunRequested = false;
    let retryCount = 0;
    let cancelTimer = null;
    let unsubscribeFunctions = [];

    const runOnce = async () => {
        try {
            const [pushError] = await runSync(() => isRerunRequested);
            syncStatusStore.setState({ failure: pushError ? classifyError(pushError) : null });
        } catch (error) {
            const failure = classifyError(error);
            syncStatusStore.setState({ failure, isOffline: failure !== SyncFailure.STORAGE });
        }
    };

    const scheduleRun = delayMs => {
        cancelTimer?.();
        cancelTimer = isStarted ? clock.scheduleTimeout(runIfConnected, delayMs) : null;
    };

    const runUntilIdle = async () => {
        syncStatusStore.setState({ isSyncing: true, failure: null });
        do {
            isRerunRequested = false;
            await runOnce();
        } while (isRerunRequested && isStarted);
        runningPromise = null;
        const hasFailed = syncStatusStore.getState().failure !== null;
        retryCount = hasFailed ? retryCount + 1 : 0;
        scheduleRun(RETRY_DELAYS_MS[retryCount - 1] ?? SYNC_INTERVAL_MS);
        syncStatusStore.setState({ isSyncing: false });
    };

    const startRun = async () => {
        if (isStarted) {
            isRerunRequested = true;
            runningPromise ??= runUntilIdle();
            await runningPromise;
        }
    };

    const runIfConnected = () => {
        if (networkStatus.isConnected()) {
            startRun();
            return;
        }
        syncStatusStore.setState({ isOffline: true, failure: SyncFailure.NO_CONNECTION });
        scheduleRun(SYNC_INTERVAL_MS);
    };

    const requestSync = () => {
        retryCount = 0;
        runIfConnected();
    };

    return {
        /** Syncs in the background, unless the phone has no network. */
        requestSync,

        /** Syncs even when the phone reports no network. Never rejects: see `failure` in the store. */
        syncNow: () => {
            retryCount = 0;
            return startRun();
        },

        waitUntilIdle: async () => runningPromise,

        start: () => {
            isStarted = true;
            unsubscribeFunctions = [
                networkStatus.subscribe(requestSync),
                appState.subscribeToForeground(requestSync),
            ];
            requestSync();
        },

        stop: () => {
            isStarted = false;
            cancelTimer?.();
            unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        },
    };
};
