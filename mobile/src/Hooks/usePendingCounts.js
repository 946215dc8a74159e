import { isOrderPending } from "../Stores/orderStore.js";
import { isVisitPending } from "../Stores/visitStore.js";
import { useAccount, useRecordCount } from "./useAccount.js";

/** Counts the orders and visits that the server has not acknowledged. */
export const usePendingCounts = () => {
    const { orderStore, visitStore } = useAccount();
    return {
        pendingOrderCount: useRecordCount(orderStore, isOrderPending),
        pendingVisitCount: useRecordCount(visitStore, isVisitPending),
    };
};
