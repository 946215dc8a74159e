import { splitIntoBatches } from "@sambang/domain/batches";
import { MAX_HISTORY_CUSTOMER_IDS } from "@sambang/domain/limits";
import { getCustomerHistory } from "../Api/masterData.js";

/**
 * Gets the last orders and last visit of each customer that is new to this phone. Stops early when
 * `isRerunRequested()`, so that a new order does not wait for it. The next run continues.
 */
export const pullCustomerHistory = async ({ http, stores }, isRerunRequested) => {
    const { customerStore, historyStore, orderStore } = stores;
    const history = historyStore.getState().records;
    const newCustomerIds = [...customerStore.getState().records.keys()].filter(
        id => !history.get(id)?.is_pulled,
    );
    // The phone's own copy of an order has fields that the server's lacks.
    const isNewOrder = order =>
        !history.get(order.customer_id)?.orders.some(header => header.id === order.id);

    for (const pulledCustomerIds of splitIntoBatches(newCustomerIds, MAX_HISTORY_CUSTOMER_IDS)) {
        const { orders, last_visits } = await getCustomerHistory(http, pulledCustomerIds);
        const newOrders = orders.filter(isNewOrder);
        await orderStore.runWrite(writer => writer.saveArchivedRecords(newOrders));
        await historyStore.addRecords({
            orders: newOrders,
            visits: last_visits,
            pulledCustomerIds,
        });
        if (isRerunRequested()) {
            return;
        }
    }
};
