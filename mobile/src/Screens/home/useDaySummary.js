import { useMemo } from "react";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { useToday } from "../../Hooks/useToday.js";
import { buildOrderHeader, isCountedOrder, mergeNewestFirst } from "../../Stores/orderSelectors.js";
import { createIsToday } from "../customers/routeSelectors.js";

const filterOwnWorkOfToday = ({ orders, visits }, salespersonId, today) => {
    const isToday = createIsToday(today);
    const isOwn = record => record.salesperson_id === salespersonId;
    return {
        orders: orders.filter(order => isToday(order.ordered_at) && isOwn(order)),
        visits: visits.filter(visit => isToday(visit.check_in_at) && isOwn(visit)),
    };
};

/** Returns the salesperson's `orderCount`, `orderTotal` and `visitCount` for today. */
export const useDaySummary = () => {
    const { orderStore, visitStore, historyStore, voidStore, salespersonId } = useAccount();
    const orders = useRecordsWhileFocused(orderStore);
    const visits = useRecordsWhileFocused(visitStore);
    const history = useRecords(historyStore);
    const voids = useRecords(voidStore);
    const today = useToday();

    // After a change of phone, the day's earlier work is in the history.
    const archived = useMemo(() => {
        const entries = [...history.values()];
        return filterOwnWorkOfToday(
            {
                orders: entries.flatMap(entry => entry.orders),
                visits: entries.flatMap(entry => entry.visits),
            },
            salespersonId,
            today,
        );
    }, [history, salespersonId, today]);

    const current = filterOwnWorkOfToday(
        { orders: [...orders.values()].map(buildOrderHeader), visits: [...visits.values()] },
        salespersonId,
        today,
    );
    const todayOrders = mergeNewestFirst([...archived.orders, ...current.orders], "ordered_at");
    const todayVisits = mergeNewestFirst([...archived.visits, ...current.visits], "check_in_at");
    const countedOrders = todayOrders.filter(order => isCountedOrder(order, voids));

    return {
        orderCount: countedOrders.length,
        orderTotal: countedOrders.reduce((sum, order) => sum + order.grand_total, 0),
        visitCount: todayVisits.length,
    };
};
