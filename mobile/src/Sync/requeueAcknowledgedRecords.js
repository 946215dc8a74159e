import { splitIntoBatches } from "@sambang/domain/batches";
import { canEditOrder } from "@sambang/domain/orderStatus";
import { listOwnOrderHeaders, mergeNewestFirst } from "../Stores/orderSelectors.js";
import { VisitSyncState } from "../Stores/visitStore.js";

const ORDERS_PER_WRITE = 200;

/** Marks the salesperson's own orders and visits as pending, for a restored database may lack them. */
export const requeueAcknowledgedRecords = async ({ stores, salespersonId }) => {
    const { orderStore, visitStore, historyStore } = stores;
    await historyStore.loadRecords();
    const history = historyStore.getState().records;

    const headers = listOwnOrderHeaders(
        { orders: orderStore.getState().records, history },
        salespersonId,
    );
    for (const batch of splitIntoBatches(headers, ORDERS_PER_WRITE)) {
        await orderStore.runWrite(async writer => {
            const orders = await orderStore.readRecords(batch.map(header => header.id));
            await writer.saveRecords(
                orders
                    .filter(order => !canEditOrder(order))
                    .map(order => ({ ...order, is_pending: true })),
            );
        });
    }

    await visitStore.runWrite(writer => {
        const archivedVisits = [...history.values()].flatMap(entry => entry.visits);
        // A visit without `sync_state` came from the server's history and is incomplete.
        const ownVisits = mergeNewestFirst(
            [...archivedVisits, ...visitStore.listRecords()],
            "check_in_at",
        ).filter(visit => visit.sync_state);
        return writer.saveRecords(
            ownVisits.map(visit => ({ ...visit, sync_state: VisitSyncState.LOCAL })),
        );
    });
};
