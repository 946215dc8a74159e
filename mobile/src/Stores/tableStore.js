import { createStore } from "zustand/vanilla";
import { createBucketTable } from "../Storage/bucketTable.js";

/**
 * A store of `records`, a Map by id, that only sync writes. `cursor` says how far it has been pulled.
 * State changes after the write to storage has finished.
 */
export const createTableStore = (storage, name, bucketCount) => {
    const table = createBucketTable(storage, name, bucketCount);
    const store = createStore(() => ({ isLoaded: false, records: new Map(), cursor: null }));
    let loadPromise;

    const applyEntries = (records, entries) => {
        for (const [id, record] of entries) {
            if (record === undefined) {
                records.delete(id);
            } else {
                records.set(id, record);
            }
        }
        return records;
    };

    // In both writes, `entries` is an array of [id, record]. An undefined record removes the id.
    return {
        ...store,

        /** Reads the table on the first call. Later calls wait for that read. */
        loadRecords: () => {
            loadPromise ??= table
                .readTable()
                .then(state => store.setState({ ...state, isLoaded: true }));
            return loadPromise;
        },

        updateRecords: async (entries, cursor = null) => {
            const { records } = store.getState();
            // An unchanged Map keeps its identity, so that nothing derived from it is rebuilt.
            const state = {
                records: entries.length > 0 ? applyEntries(new Map(records), entries) : records,
                cursor,
            };
            await table.writeChanges(
                state,
                entries.map(([id]) => id),
            );
            store.setState(state);
        },

        replaceRecords: async (entries, cursor) => {
            const state = { records: applyEntries(new Map(), entries), cursor };
            await table.writeTable(state);
            store.setState(state);
        },
    };
};
