import { createSalespersonStorage } from "../Storage/storageScopes.js";
import { createDraftStore } from "./draftStore.js";
import { createHistoryStore } from "./historyStore.js";
import { createMasterDataStores, listUsedPriceListIds } from "./masterDataStores.js";
import { createOrderStore } from "./orderStore.js";
import { createReadNewsStore } from "./readNewsStore.js";
import { createSyncStatusStore } from "./syncStatusStore.js";
import { createVisitStore } from "./visitStore.js";

/** Creates every store of one salesperson. `onPendingChange` runs when there is something to push. */
export const createSalespersonStores = ({ asyncStorage, ...dependencies }) => {
    const storage = createSalespersonStorage(asyncStorage, dependencies.salespersonId);
    const orderStore = createOrderStore({ ...dependencies, storage });
    const stores = { ...createMasterDataStores(storage), orderStore };
    return {
        ...stores,
        visitStore: createVisitStore({ ...dependencies, storage, orderStore }),
        historyStore: createHistoryStore({ ...dependencies, storage, stores }),
        draftStore: createDraftStore({ ...dependencies, stores }),
        readNewsStore: createReadNewsStore(storage),
        syncStatusStore: createSyncStatusStore(storage),
    };
};

/** Loads what Home needs: no product, price or archived order. */
export const loadHomeStores = stores =>
    Promise.all(
        [
            stores.syncStatusStore,
            stores.customerStore,
            stores.priceListStore,
            stores.orderStore,
            stores.visitStore,
            stores.voidStore,
            stores.newsStore,
            stores.readNewsStore,
            stores.adStore,
        ].map(store => store.loadRecords()),
    );

/** Loads the other stores, one at a time, in the order in which a visit needs them. */
export const loadRemainingStores = async stores => {
    await stores.historyStore.loadRecords();
    await stores.productStore.loadRecords();
    for (const priceListId of listUsedPriceListIds(stores.customerStore.getState().records)) {
        await stores.getPriceStore(priceListId).loadRecords();
    }
};
