import { OrderStatus } from "@sambang/domain/orderStatus";
import dayjs from "dayjs";
import { isCountedOrder, mergeNewestFirst } from "./orderSelectors.js";

export const isDraftOrder = order => order.status === OrderStatus.DRAFT;

/** Returns the current orders of a visit, newest first. `orders` is orderStore's `records`. */
export const listVisitOrders = (orders, visitId) =>
    mergeNewestFirst(
        [...orders.values()].filter(order => order.visit_id === visitId),
        "created_at",
    );

/**
 * Groups `headers` (newest first) by local day into `{ startsAt, headers, total }`. `total` sums
 * the orders that count as sales.
 */
export const groupOrdersByDay = (headers, voids) => {
    const days = [];
    let day = null;
    for (const header of headers) {
        if (day === null || header.ordered_at < day.startsAt) {
            day = {
                startsAt: dayjs(header.ordered_at).startOf("day").toISOString(),
                headers: [],
                total: 0,
            };
            days.push(day);
        }
        day.headers.push(header);
        if (isCountedOrder(header, voids)) {
            day.total += header.grand_total;
        }
    }
    return days;
};

/** Returns the `headers` of the local day `dateKey`, or all of them when it is undefined. */
export const filterOrdersByDay = (headers, dateKey) => {
    if (!dateKey) {
        return headers;
    }
    const startsAt = dayjs(dateKey).toISOString();
    const endsAt = dayjs(dateKey).endOf("day").toISOString();
    return headers.filter(({ ordered_at }) => ordered_at >= startsAt && ordered_at <= endsAt);
};
