// Android writes a larger value and then cannot read it.
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;
const MAX_KEYS_PER_CALL = 999;

/** An in-memory AsyncStorage with Android's limits. Set `isFull` to make every write fail. */
export const createMemoryStorage = (initialValues = {}) => {
    const values = new Map(Object.entries(initialValues));
    let accessLog = null;

    const assertKeyCount = keys => {
        if (keys.length > MAX_KEYS_PER_CALL) {
            throw new Error(`Key count is ${keys.length}, expected at most ${MAX_KEYS_PER_CALL}`);
        }
    };

    const readValue = key => {
        const value = values.get(key) ?? null;
        if (value?.length > MAX_READABLE_LENGTH) {
            throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
        }
        accessLog?.reads.push({ key, text: value });
        return value;
    };

    const writeValue = (key, text) => {
        values.set(key, text);
        accessLog?.writes.push({ key, text });
    };

    /** Runs `work(log)` and returns `log`: its `reads` and `writes`, each a `{ key, text }`. */
    const recordAccess = async work => {
        const log = { reads: [], writes: [] };
        accessLog = log;
        await work(log);
        accessLog = null;
        return log;
    };

    const storage = {
        values,
        isFull: false,
        recordAccess,
        getItem: async key => readValue(key),
        getAllKeys: async () => [...values.keys()],
        getMany: async keys => {
            assertKeyCount(keys);
            return Object.fromEntries(keys.map(key => [key, readValue(key)]));
        },
        setMany: async entries => {
            if (storage.isFull) {
                throw new Error("database or disk is full (SQLITE_FULL)");
            }
            Object.entries(entries).forEach(([key, value]) => writeValue(key, value));
        },
        removeMany: async keys => {
            assertKeyCount(keys);
            keys.forEach(key => values.delete(key));
        },
    };
    return storage;
};
