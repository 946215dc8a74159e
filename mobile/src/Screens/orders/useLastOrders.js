import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { listLastOrderHeaders } from "../../Stores/orderSelectors.js";
import { useStoredOrders } from "./useStoredOrders.js";

/** Returns the customer's last 5 orders with their lines, newest first, or null while they load. */
export const useLastOrders = customerId => {
    const { orderStore, historyStore, voidStore } = useAccount();
    const history = useRecords(historyStore);
    const voids = useRecords(voidStore);
    const orderIds = useStore(
        orderStore,
        useShallow(({ records }) =>
            listLastOrderHeaders({ orders: records, history, voids }, customerId).map(
                header => header.id,
            ),
        ),
    );
    return useStoredOrders(orderIds);
};
