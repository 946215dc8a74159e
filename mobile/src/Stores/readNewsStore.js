import { createStore } from "zustand/vanilla";

const READ_IDS_KEY = "read-news-ids";

// Far more than an office publishes in the 30 days that the News screen shows.
const MAX_READ_IDS = 1000;

export const createReadNewsStore = storage => {
    const store = createStore(() => ({ readIds: new Set() }));

    return {
        ...store,

        loadRecords: async () => {
            const ids = await storage.readValue(READ_IDS_KEY);
            store.setState({ readIds: new Set(Array.isArray(ids) ? ids : []) });
        },

        markAsRead: async id => {
            const readIds = new Set(store.getState().readIds).add(id);
            store.setState({ readIds });
            await storage.writeValues({ [READ_IDS_KEY]: [...readIds].slice(-MAX_READ_IDS) });
        },
    };
};
