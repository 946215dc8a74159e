import { splitIntoBatches } from "@sambang/domain/batches";
import { canEditOrder, OrderStatus } from "@sambang/domain/orderStatus";
import { listOwnOrderHeaders, mergeNewestFirst } from "../Stores/orderSelectors.js";
import { isOrderPending } from "../Stores/orderStore.js";
import { isRecordedOnPhone, VisitSyncState } from "../Stores/visitStore.js";

const ORDERS_PER_WRITE = 200;

// The restored database may lack a void. Sent as a cancellation, the order is not delivered again.
const buildResentOrder = (order, voids) => {
    const resentOrder = { ...order, is_pending: true, is_resent: true };
    return voids.has(order.id)
        ? { ...resentOrder, status: OrderStatus.CANCELLED, is_void_resent: true }
        : resentOrder;
};

const requeueOrders = async ({ orderStore, historyStore, voidStore }, salespersonId) => {
    const headers = listOwnOrderHeaders(
        { orders: orderStore.getState().records, history: historyStore.getState().records },
        salespersonId,
    );
    for (const batch of splitIntoBatches(headers, ORDERS_PER_WRITE)) {
        await orderStore.runWrite(async writer => {
            const orders = await orderStore.readRecords(batch.map(header => header.id));
            await writer.saveRecords(
                orders
                    .filter(order => !canEditOrder(order) && !isOrderPending(order))
                    .map(order => buildResentOrder(order, voidStore.getState().records)),
            );
        });
    }
};

const requeueVisits = ({ visitStore, historyStore }) =>
    visitStore.runWrite(writer => {
        const history = historyStore.getState().records;
        const archivedVisits = [...history.values()].flatMap(entry => entry.visits);
        const visits = mergeNewestFirst(
            [...archivedVisits.filter(isRecordedOnPhone), ...visitStore.listRecords()],
            "check_in_at",
        );
        return writer.saveRecords(
            visits.map(visit => ({ ...visit, sync_state: VisitSyncState.LOCAL })),
        );
    });

/** Marks the salesperson's own orders and visits as pending, for a restored database may lack them. */
export const requeueAcknowledgedRecords = async ({ stores, salespersonId }) => {
    await stores.historyStore.loadRecords();
    await requeueOrders(stores, salespersonId);
    await requeueVisits(stores);
};
