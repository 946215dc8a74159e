import { createStore } from "zustand/vanilla";
import { UNREADABLE } from "../Storage/jsonStorage.js";

const SYNC_STATE_KEY = "sync-state";

export const SyncFailure = { NO_CONNECTION: "no_connection", SERVER: "server", STORAGE: "storage" };

export const createSyncStatusStore = storage => {
    const store = createStore(() => ({
        /** The end of the last complete pull. Null until First Sync has finished. */
        lastSyncAt: null,
        /** The `data_epoch` of the database that has acknowledged this phone's records. */
        dataEpoch: null,
        isSyncing: false,
        /** True without a network, and also when the server does not answer. */
        isOffline: false,
        /** The SyncFailure of the last run, or null. */
        failure: null,
        /** Maps an entity to `{ rowCount, totalCount, isDone }`, once its pull has started. */
        progress: {},
    }));

    return {
        ...store,

        loadRecords: async () => {
            const storedState = await storage.readValue(SYNC_STATE_KEY);
            if (storedState && storedState !== UNREADABLE) {
                store.setState(storedState);
            }
        },

        /** Stores `lastSyncAt`, `dataEpoch` or both. */
        saveSyncState: async changes => {
            const { lastSyncAt, dataEpoch } = store.getState();
            await storage.writeValues({ [SYNC_STATE_KEY]: { lastSyncAt, dataEpoch, ...changes } });
            store.setState(changes);
        },

        setProgress: (entity, entityProgress) =>
            store.setState(({ progress }) => ({
                progress: { ...progress, [entity]: entityProgress },
            })),
    };
};
