import { HISTORY_ORDER_COUNT } from "@sambang/domain/limits";
import { OrderStatus } from "@sambang/domain/orderStatus";

// In this module, `orders`, `history` and `voids` are the `records` of orderStore, historyStore
// and voidStore.

/** True for an order that counts as its visit's order. */
export const isSubmittedOrder = ({ status }) =>
    status !== OrderStatus.DRAFT && status !== OrderStatus.CANCELLED;

/** True for an order that counts in sales figures and in a customer's last orders. */
export const isCountedOrder = ({ id, status }, voids) =>
    (status === OrderStatus.QUEUED || status === OrderStatus.SYNCED) && !voids.has(id);

/** Returns what a list shows of `order`. `ordered_at` is its submission time, or a draft's creation. */
export const buildOrderHeader = order => ({
    id: order.id,
    number: order.number,
    status: order.status,
    salesperson_id: order.salesperson_id,
    customer_id: order.customer_id,
    customer_name: order.customer_name,
    line_count: order.lines.length,
    grand_total: order.grand_total,
    ordered_at: order.submitted_at ?? order.created_at,
});

/** Merges records by id, with the later of two taking precedence, and sorts the newest first. */
export const mergeNewestFirst = (records, timeField) =>
    [...new Map(records.map(record => [record.id, record])).values()]
        .reverse()
        .sort(
            (first, second) =>
                Number(first[timeField] < second[timeField]) -
                Number(first[timeField] > second[timeField]),
        );

const mergeHeaders = (archivedHeaders, currentOrders) =>
    mergeNewestFirst([...archivedHeaders, ...currentOrders.map(buildOrderHeader)], "ordered_at");

/** Returns the headers of the salesperson's own orders, newest first. */
export const listOwnOrderHeaders = ({ orders, history }, salespersonId) => {
    const isOwn = order => order.salesperson_id === salespersonId;
    const archivedHeaders = [...history.values()].flatMap(entry => entry.orders.filter(isOwn));
    return mergeHeaders(archivedHeaders, [...orders.values()].filter(isOwn));
};

/** Returns the headers of a customer's last 5 orders, newest first. */
export const listLastOrderHeaders = ({ orders, history, voids }, customerId) => {
    const currentOrders = [...orders.values()].filter(order => order.customer_id === customerId);
    return mergeHeaders(history.get(customerId)?.orders ?? [], currentOrders)
        .filter(header => isCountedOrder(header, voids))
        .slice(0, HISTORY_ORDER_COUNT);
};

/**
 * Returns `{ product_id, qty_base, orderCount }` for each product in `lastOrders` (newest first),
 * most frequent first. `qty_base` is the last quantity ordered.
 */
export const listUsualProducts = lastOrders => {
    const usualProducts = new Map();
    for (const { product_id, qty_base } of lastOrders.flatMap(order => order.lines)) {
        const usualProduct = usualProducts.get(product_id) ?? {
            product_id,
            qty_base,
            orderCount: 0,
        };
        usualProduct.orderCount += 1;
        usualProducts.set(product_id, usualProduct);
    }
    return [...usualProducts.values()].sort(
        (first, second) => second.orderCount - first.orderCount,
    );
};
