import { delMany, get, getMany, keys, setMany } from "idb-keyval";

/** AsyncStorage's interface on IndexedDB. As on the phone, `setMany` is one transaction. */
export const indexedDbStorage = {
    getItem: async key => (await get(key)) ?? null,
    getAllKeys: () => keys(),
    getMany: async requestedKeys => {
        const values = await getMany(requestedKeys);
        return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries)),
    removeMany: removedKeys => delMany(removedKeys),
};
