import { getEntityPage } from "../Api/masterData.js";

/**
 * Brings the table `store` up to `config.data_version`. `query` names the entity, `buildEntry`
 * converts a row to a store entry, and `onPage` receives each page.
 *
 * A cursor holds `last_pulled_at` and `after_id` from the last page, the `data_epoch` that they
 * belong to and, once the last page has arrived, the `data_version` read before the pull.
 */
export const pullTable = async ({ http, config, store, query, buildEntry, onPage }) => {
    await store.loadRecords();
    const { data_epoch, data_version } = config;
    const storedCursor = store.getState().cursor;
    const isIncremental = storedCursor?.data_epoch === data_epoch;
    const saveEntries = isIncremental ? store.updateRecords : store.replaceRecords;

    let cursor = isIncremental ? storedCursor : {};
    const pageEntries = [];
    try {
        while (cursor.data_version !== data_version) {
            const page = await getEntityPage(http, {
                ...query,
                since: cursor.last_pulled_at,
                after_id: cursor.after_id,
            });
            pageEntries.push(page.rows.map(buildEntry));
            cursor = {
                last_pulled_at: page.next_since,
                after_id: page.next_after_id,
                data_epoch,
                data_version: page.has_more ? null : data_version,
            };
            onPage(page);
        }
    } finally {
        // Every page touches every bucket, so the pages are written together. After a failed
        // request, the next pull continues behind the pages that did arrive.
        if (pageEntries.length > 0) {
            await saveEntries(pageEntries.flat(), cursor);
        }
    }
};
