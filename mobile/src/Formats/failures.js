import { RuleError } from "../Stores/RuleError.js";
import { SyncFailure } from "../Stores/syncStatusStore.js";

/** What happened and what to do, for each SyncFailure. */
export const SYNC_FAILURE_TEXTS = {
    [SyncFailure.NO_CONNECTION]: {
        title: "No connection",
        message: "Try again when you have signal.",
    },
    [SyncFailure.SERVER]: {
        title: "The office server has a problem",
        message: "Try again in a few minutes.",
    },
    [SyncFailure.STORAGE]: {
        title: "Could not save on this phone",
        message: "Free up some space and try again.",
    },
};

export const formatSyncFailure = failure => {
    const { title, message } = SYNC_FAILURE_TEXTS[failure];
    return `${title}. ${message}`;
};

/** Screens never call the network, so an action fails on a rule or on its write to storage. */
export const formatActionError = (
    error,
    failureMessage = formatSyncFailure(SyncFailure.STORAGE),
) => (error instanceof RuleError ? error.message : failureMessage);
