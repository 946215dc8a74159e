import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { createRecordCollection } from "../Storage/recordCollection.js";

/**
 * The base of the order and visit stores. `records` is a Map by id of the current records: those
 * that are unfinished or from today. State changes after the write to storage has finished.
 */
export const createCollectionStore = (storage, name) => {
    const collection = createRecordCollection(storage, name);
    const store = createStore(() => ({ records: new Map(), unreadableCount: 0 }));
    const mutex = new Mutex();

    const mergeIntoState = changedRecords => {
        const records = new Map(store.getState().records);
        changedRecords.forEach(record => records.set(record.id, record));
        store.setState({ records });
    };

    const writer = {
        saveRecords: async (records, otherValues) => {
            await collection.writeCurrentRecords(records, otherValues);
            mergeIntoState(records);
        },
        archiveRecords: async ids => {
            await collection.archiveRecords(ids);
            const records = new Map(store.getState().records);
            ids.forEach(id => records.delete(id));
            store.setState({ records });
        },
        saveArchivedRecords: collection.writeArchivedRecords,
        deleteArchivedRecords: collection.deleteArchivedRecords,
    };

    return {
        ...store,

        loadRecords: async () => {
            const { records, unreadableCount } = await collection.readCurrentRecords();
            mergeIntoState(records);
            store.setState({ unreadableCount });
        },

        getRecord: id => store.getState().records.get(id),
        listRecords: () => [...store.getState().records.values()],

        /** Reads current or archived records from storage, and leaves out missing ones. */
        readRecords: collection.readRecords,

        /** Runs `work(writer)` after every earlier write, so that what it reads cannot be stale. */
        runWrite: work => mutex.runExclusive(() => work(writer)),
    };
};
