import { listUsedPriceListIds } from "../Stores/masterDataStores.js";
import { pullTable } from "./pullTable.js";

const isRowPresent = row => !row.removed && row.active !== false;

const buildRowEntry = row => [row.id, isRowPresent(row) ? row : undefined];

const buildPriceEntry = row => [row.product_id, isRowPresent(row) ? row.unit_price : undefined];

/** Pulls every entity that has changed, and reports each one's progress for First Sync. */
export const pullMasterData = async ({ http, stores }, config) => {
    const pullEntity = async (entity, tables) => {
        let rowCount = 0;
        let totalCount = 0;
        const reportProgress = isDone =>
            stores.syncStatusStore.setProgress(entity, {
                rowCount,
                totalCount: Math.max(rowCount, totalCount),
                isDone,
            });
        const countPage = page => {
            rowCount += page.rows.length;
            totalCount += page.total_count ?? 0;
            reportProgress(false);
        };

        reportProgress(false);
        for (const { store, filter, buildEntry = buildRowEntry } of tables) {
            await pullTable({
                http,
                config,
                store,
                query: { entity, ...filter },
                buildEntry,
                onPage: countPage,
            });
        }
        rowCount = tables.reduce((sum, { store }) => sum + store.getState().records.size, 0);
        totalCount = rowCount;
        reportProgress(true);
    };

    await pullEntity("customers", [{ store: stores.customerStore }]);
    await pullEntity("products", [{ store: stores.productStore }]);
    await pullEntity("price_lists", [{ store: stores.priceListStore }]);
    await pullEntity(
        "price_items",
        listUsedPriceListIds(stores.customerStore.getState().records).map(price_list_id => ({
            store: stores.getPriceStore(price_list_id),
            filter: { price_list_id },
            buildEntry: buildPriceEntry,
        })),
    );
    await pullEntity("news", [{ store: stores.newsStore }]);
    await pullEntity("ads", [{ store: stores.adStore }]);
    await pullEntity("order_voids", [{ store: stores.voidStore }]);
};
