import { HISTORY_ORDER_COUNT } from "@sambang/domain/limits";
import dayjs from "dayjs";
import { buildOrderHeader, isCountedOrder, mergeNewestFirst } from "./orderSelectors.js";
import { createTableStore } from "./tableStore.js";
import { isRecordedOnPhone } from "./visitStore.js";

const RETENTION_DAYS = 35;
const EMPTY_ENTRY = { is_pulled: false, orders: [], visits: [] };

const groupByCustomerId = records => {
    const groups = new Map(records.map(record => [record.customer_id, []]));
    records.forEach(record => groups.get(record.customer_id).push(record));
    return groups;
};

const mergeEntries = (entry, addedEntry) => {
    const visits = [...entry.visits, ...addedEntry.visits];
    return {
        is_pulled: entry.is_pulled || addedEntry.is_pulled,
        orders: mergeNewestFirst([...entry.orders, ...addedEntry.orders], "ordered_at"),
        // The phone's own copy takes precedence, because only it can be sent again after a restore.
        visits: mergeNewestFirst([...visits, ...visits.filter(isRecordedOnPhone)], "check_in_at"),
    };
};

/**
 * Maps a customer id to `{ is_pulled, orders, visits }`: the headers of its archived orders and its
 * archived visits, both newest first. `orderStore.readRecords` reads an archived order's lines.
 */
export const createHistoryStore = ({ storage, clock, stores, salespersonId }) => {
    const { orderStore, customerStore, voidStore } = stores;
    const store = createTableStore(storage, "history", 256);

    /** Adds `orders`, which must be in storage already, and `visits`. */
    const addRecords = ({ orders, visits, pulledCustomerIds = [] }) => {
        const headersByCustomerId = groupByCustomerId(orders.map(buildOrderHeader));
        const visitsByCustomerId = groupByCustomerId(visits);
        const customerIds = new Set([
            ...pulledCustomerIds,
            ...headersByCustomerId.keys(),
            ...visitsByCustomerId.keys(),
        ]);
        const entries = [...customerIds].map(customerId => [
            customerId,
            mergeEntries(store.getState().records.get(customerId) ?? EMPTY_ENTRY, {
                is_pulled: pulledCustomerIds.includes(customerId),
                orders: headersByCustomerId.get(customerId) ?? [],
                visits: visitsByCustomerId.get(customerId) ?? [],
            }),
        ]);
        return store.updateRecords(entries);
    };

    const pruneEntry = (customerId, entry, cutoff) => {
        const isOnPhone = customerStore.getState().records.has(customerId);
        const voids = voidStore.getState().records;
        const lastOrders = entry.orders
            .filter(header => isCountedOrder(header, voids))
            .slice(0, HISTORY_ORDER_COUNT);
        const latestRecords = isOnPhone ? [...lastOrders, entry.visits[0]] : [];
        // The voids of other salespeople's orders arrive only while the customer is on the phone.
        const trackedOrders = entry.orders.filter(
            header => isOnPhone || header.salesperson_id === salespersonId,
        );
        return {
            // A customer that returns to this phone gets its history again.
            is_pulled: entry.is_pulled && isOnPhone,
            orders: trackedOrders.filter(
                header => header.ordered_at >= cutoff || latestRecords.includes(header),
            ),
            visits: entry.visits.filter(
                visit => visit.check_in_at >= cutoff || latestRecords.includes(visit),
            ),
        };
    };

    /** Deletes what is older than 35 days, except each customer's last 5 orders and last visit. */
    const pruneRecords = async () => {
        const cutoff = dayjs(clock.now())
            .subtract(RETENTION_DAYS, "day")
            .startOf("day")
            .toISOString();
        const changedEntries = [];
        const expiredOrderIds = [];
        store.getState().records.forEach((entry, customerId) => {
            const prunedEntry = pruneEntry(customerId, entry, cutoff);
            const expiredHeaders = entry.orders.filter(
                header => !prunedEntry.orders.includes(header),
            );
            if (
                expiredHeaders.length > 0 ||
                prunedEntry.visits.length !== entry.visits.length ||
                prunedEntry.is_pulled !== entry.is_pulled
            ) {
                changedEntries.push([customerId, prunedEntry]);
                expiredOrderIds.push(...expiredHeaders.map(header => header.id));
            }
        });
        if (changedEntries.length > 0) {
            await store.updateRecords(changedEntries);
            await orderStore.runWrite(writer => writer.deleteArchivedRecords(expiredOrderIds));
        }
    };

    return { ...store, addRecords, pruneRecords };
};
