import { useEffect, useState } from "react";
import { useAccount } from "../../Hooks/useAccount.js";

/**
 * Reads orders with their lines from storage, and returns null until the first read has finished.
 * `orderIds` is a memoized array, or null to read nothing.
 */
export const useStoredOrders = orderIds => {
    const { orderStore } = useAccount();
    const [orders, setOrders] = useState(null);

    useEffect(() => {
        if (orderIds === null) {
            return undefined;
        }
        let isCurrent = true;
        orderStore.readRecords(orderIds).then(storedOrders => {
            if (isCurrent) {
                setOrders(storedOrders);
            }
        });
        return () => {
            isCurrent = false;
        };
    }, [orderStore, orderIds]);

    return orders;
};
