import { splitIntoBatches } from "@sambang/domain/batches";

// Android's SQLite accepts at most 999 keys in one call. A much smaller batch also lets the UI run
// between the batches of a large table.
const KEYS_PER_BATCH = 16;

/** The value read for a key that exists but cannot be read or parsed. */
export const UNREADABLE = Symbol("unreadable");

/** Wraps an AsyncStorage instance with JSON values, and with `prefix` before every key. */
export const createJsonStorage = (asyncStorage, prefix) => {
    const addPrefix = key => prefix + key;

    const readValue = async key => {
        try {
            return JSON.parse(await asyncStorage.getItem(addPrefix(key)));
        } catch {
            return UNREADABLE;
        }
    };

    const readBatch = async keys => {
        try {
            const texts = await asyncStorage.getMany(keys.map(addPrefix));
            return keys.map(key => JSON.parse(texts[addPrefix(key)]));
        } catch {
            // One unreadable value fails the whole batch.
            return Promise.all(keys.map(readValue));
        }
    };

    return {
        /** Returns the value, null for a missing key, or UNREADABLE. */
        readValue,

        readValues: async keys => {
            const values = [];
            for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
                values.push(...(await readBatch(batch)));
            }
            return values;
        },

        /** Writes every entry of `valuesByKey` in one transaction. */
        writeValues: valuesByKey => {
            const entries = Object.entries(valuesByKey).map(([key, value]) => [
                addPrefix(key),
                JSON.stringify(value),
            ]);
            return asyncStorage.setMany(Object.fromEntries(entries));
        },

        removeValues: async keys => {
            for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
                await asyncStorage.removeMany(batch.map(addPrefix));
            }
        },

        listKeys: async () => {
            const keys = await asyncStorage.getAllKeys();
            return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
        },
    };
};
