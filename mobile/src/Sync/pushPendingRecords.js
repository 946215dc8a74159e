import { ErrorCode } from "@sambang/domain/errors";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { postOrder } from "../Api/orders.js";
import { isSessionRefusal, NoConnectionError } from "../Api/requestErrors.js";
import { postVisit } from "../Api/visits.js";
import { mergeNewestFirst } from "../Stores/orderSelectors.js";
import { isOrderPending } from "../Stores/orderStore.js";
import { isVisitPending, VisitSyncState } from "../Stores/visitStore.js";

const sendOrder = async (http, order) => {
    try {
        return await postOrder(http, order);
    } catch (error) {
        if (error.code !== ErrorCode.VALIDATION_FAILED) {
            throw error;
        }
        return order.status === OrderStatus.CANCELLED
            ? { status: OrderStatus.CANCELLED }
            : { status: OrderStatus.REJECTED, reject_reason: error.message, synced_at: null };
    }
};

const sendVisit = async (http, visit) => {
    try {
        await postVisit(http, visit);
        return VisitSyncState.SYNCED;
    } catch (error) {
        if (error.code !== ErrorCode.VALIDATION_FAILED) {
            throw error;
        }
        return VisitSyncState.REFUSED;
    }
};

const pushRecords = async (store, pendingRecords, sendRecord) => {
    const errors = [];
    for (const { id } of pendingRecords) {
        // The salesperson may have changed the record while earlier ones were being sent.
        const record = store.getRecord(id);
        try {
            await store.applyPushResult(record, await sendRecord(record));
        } catch (error) {
            if (error instanceof NoConnectionError || isSessionRefusal(error)) {
                throw error;
            }
            errors.push(error);
        }
    }
    return errors;
};

/**
 * Pushes pending orders, then pending visits, and returns the errors of those that stay pending.
 * Throws only when no later request could succeed either.
 */
export const pushPendingRecords = async ({ http, stores: { orderStore, visitStore } }) => {
    // Oldest first, so that orders with one number get the same references again after a restore.
    const orders = mergeNewestFirst(
        orderStore.listRecords().filter(isOrderPending),
        "submitted_at",
    ).reverse();
    const orderErrors = await pushRecords(orderStore, orders, order => sendOrder(http, order));
    const visits = visitStore.listRecords().filter(isVisitPending);
    const visitErrors = await pushRecords(visitStore, visits, visit => sendVisit(http, visit));
    return [...orderErrors, ...visitErrors];
};
