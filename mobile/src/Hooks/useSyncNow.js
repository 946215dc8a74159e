import { formatSyncFailure } from "../Formats/failures.js";
import { useAccount } from "./useAccount.js";
import { useServices } from "./useServices.js";
import { useSnackbar } from "./useSnackbar.js";

/** Returns a function that syncs at the salesperson's request and reports the result. */
export const useSyncNow = () => {
    const { sync, syncStatusStore } = useAccount();
    const { appStore } = useServices();
    const { showSnackbar } = useSnackbar();

    return async () => {
        await sync.syncNow();
        // After a forced sign-out, Activation gives the reason.
        if (appStore.getState().account) {
            const { failure } = syncStatusStore.getState();
            showSnackbar({ message: failure ? formatSyncFailure(failure) : "Sync finished" });
        }
    };
};
