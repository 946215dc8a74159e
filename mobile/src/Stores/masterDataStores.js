import { createTableStore } from "./tableStore.js";

/**
 * Creates the table stores of pulled data. They hold only active rows, so a missing id means
 * deactivated or removed. The names and bucket counts are part of the storage format.
 */
export const createMasterDataStores = storage => {
    const priceStores = new Map();

    return {
        customerStore: createTableStore(storage, "customers", 64),
        productStore: createTableStore(storage, "products", 128),
        priceListStore: createTableStore(storage, "price-lists", 1),
        newsStore: createTableStore(storage, "news", 16),
        adStore: createTableStore(storage, "ads", 1),
        /** Maps an order id to `{ void_reason }`. */
        voidStore: createTableStore(storage, "order-voids", 8),

        /** Returns the store that maps a product id to its unit price in one price list. */
        getPriceStore: priceListId => {
            if (!priceStores.has(priceListId)) {
                priceStores.set(
                    priceListId,
                    createTableStore(storage, `prices/${priceListId}`, 16),
                );
            }
            return priceStores.get(priceListId);
        },
    };
};

export const listUsedPriceListIds = customers => [
    ...new Set(Array.from(customers.values(), customer => customer.price_list_id)),
];
