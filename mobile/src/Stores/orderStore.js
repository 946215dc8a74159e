import { getNextOrderNumber, getOrderNumberPrefix } from "@sambang/domain/orderNumber";
import { canCancelOrder, OrderStatus } from "@sambang/domain/orderStatus";
import { createCollectionStore } from "./collectionStore.js";
import { RuleError } from "./RuleError.js";

const LAST_NUMBERS_KEY = "last-order-numbers";

// One number per day is kept, so that a clock that is set back does not repeat numbers.
const MAX_LAST_NUMBERS = 35;

/**
 * Besides the spec's fields, an order has:
 * - `is_pending`: its current revision has not been answered by the server;
 * - `is_cancel_refused`: the office had accepted it before its cancellation arrived;
 * - `is_resent`: the server had answered it before its database was restored;
 * - `is_void_resent`: the office had voided it by then, so it is sent again as a cancellation;
 * - `updated_at`: the time of the salesperson's last change.
 */
export const createOrderStore = ({ storage, clock, getServerOrderNumber, onPendingChange }) => {
    const store = createCollectionStore(storage, "orders");

    const saveWithNewNumber = async (writer, order) => {
        const storedNumbers = await storage.readValue(LAST_NUMBERS_KEY);
        const lastNumbers = Array.isArray(storedNumbers) ? storedNumbers : [];
        const now = clock.now();
        const number = getNextOrderNumber(now, [...lastNumbers, getServerOrderNumber() ?? ""]);
        const prefix = getOrderNumberPrefix(now);
        const otherDayNumbers = lastNumbers.filter(lastNumber => !lastNumber.startsWith(prefix));
        await writer.saveRecords([{ ...order, number }], {
            [LAST_NUMBERS_KEY]: [number, ...otherDayNumbers].slice(0, MAX_LAST_NUMBERS),
        });
    };

    /**
     * Saves `order` with `changes`, and returns the stored order. Does nothing when the order was
     * submitted or cancelled after it was opened, so a double tap or a late edit has no effect.
     */
    const saveEditedOrder = (order, changes) =>
        store.runWrite(async writer => {
            const storedOrder = store.getRecord(order.id);
            const editedOrder = { ...order, ...changes, updated_at: clock.now().toISOString() };
            if (!storedOrder) {
                await saveWithNewNumber(writer, editedOrder);
            } else if (
                storedOrder.status === order.status &&
                storedOrder.revision === order.revision
            ) {
                await writer.saveRecords([{ ...editedOrder, number: storedOrder.number }]);
            }
            return store.getRecord(order.id);
        });

    const submitOrder = async order => {
        const queuedOrder = await saveEditedOrder(order, {
            status: OrderStatus.QUEUED,
            revision: order.status === OrderStatus.REJECTED ? order.revision + 1 : order.revision,
            submitted_at: clock.now().toISOString(),
            reject_reason: null,
            is_pending: true,
        });
        onPendingChange();
        return queuedOrder;
    };

    const cancelOrder = async id => {
        await store.runWrite(async writer => {
            const order = store.getRecord(id);
            if (order?.status === OrderStatus.CANCELLED) {
                return;
            }
            if (!order || !canCancelOrder(order)) {
                throw new RuleError("The office already has this order. Call them to cancel it.");
            }
            await writer.saveRecords([
                {
                    ...order,
                    status: OrderStatus.CANCELLED,
                    revision: order.revision + 1,
                    reject_reason: null,
                    is_pending: true,
                    updated_at: clock.now().toISOString(),
                },
            ]);
        });
        onPendingChange();
    };

    const deleteDraft = id =>
        store.runWrite(async writer => {
            if (store.getRecord(id)?.status === OrderStatus.DRAFT) {
                await writer.archiveRecords([id]);
                await writer.deleteArchivedRecords([id]);
            }
        });

    /** Deletes a draft. A rejected order is cancelled instead, because the office has seen it. */
    const discardOrder = ({ id, status }) =>
        status === OrderStatus.DRAFT ? deleteDraft(id) : cancelOrder(id);

    /** Stores the server's `result`, unless the order has changed since `sentOrder` was sent. */
    const applyPushResult = (sentOrder, result) =>
        store.runWrite(async writer => {
            if (store.getRecord(sentOrder.id) !== sentOrder) {
                return;
            }
            const isCancelRefused =
                sentOrder.status === OrderStatus.CANCELLED &&
                result.status === OrderStatus.SYNCED &&
                !sentOrder.is_void_resent;
            await writer.saveRecords([
                {
                    ...sentOrder,
                    ...result,
                    is_pending: false,
                    is_cancel_refused: sentOrder.is_cancel_refused || isCancelRefused,
                },
            ]);
        });

    return {
        ...store,
        saveEditedOrder,
        submitOrder,
        cancelOrder,
        deleteDraft,
        discardOrder,
        applyPushResult,
    };
};

export const isOrderPending = order => order.is_pending;

/** Counts the unsent orders in the storage of a salesperson who is not signed in. */
export const countStoredPendingOrders = async storage => {
    const store = createCollectionStore(storage, "orders");
    await store.loadRecords();
    return store.listRecords().filter(isOrderPending).length;
};
