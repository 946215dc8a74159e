import { ATTENTION_DAY_COUNT } from "@sambang/domain/dashboard";
import { SalespersonStatus } from "@sambang/domain/schemas/salesperson";
import { countRouteCustomers } from "../visits/routeCustomerQueries.js";
import { countVisits } from "../visits/visitQueries.js";
import {
    countOrdersNeedingAttention,
    getCurrentDate,
    listSalespeopleWithSyncState,
    sumOrdersByDate,
    sumOrdersBySalesperson,
} from "./dashboardQueries.js";
import { buildPeriodRange, buildTrailingRange, listTrailingDates } from "./dateRanges.js";

const CHART_DAY_COUNT = 14;

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

const sumFigures = (orderRows, routeRows) => ({
    order_count: sumColumn(orderRows, "order_count"),
    line_count: sumColumn(orderRows, "line_count"),
    grand_total: sumColumn(orderRows, "grand_total"),
    route_count: sumColumn(routeRows, "route_count"),
    route_visited_count: sumColumn(routeRows, "route_visited_count"),
});

const addFigures = (salesperson, orderRows, routeRows) => {
    const isOwnRow = row => row.salesperson_id === salesperson.id;
    return {
        ...salesperson,
        ...sumFigures(orderRows.filter(isOwnRow), routeRows.filter(isOwnRow)),
    };
};

// A disabled salesperson stays in the table while they account for part of a total.
const isListed = ({ status, order_count, route_count }) =>
    status !== SalespersonStatus.DISABLED || order_count > 0 || route_count > 0;

/** Returns the figures from the start of `query.period` to `query.date`, which defaults to today. */
export const getDashboard = async (database, distributor, query) => {
    const date = query.date ?? (await getCurrentDate(database, distributor));
    const periodRange = buildPeriodRange(query.period, date);
    const attentionRange = buildTrailingRange(ATTENTION_DAY_COUNT, date);

    const [visitCounts, routeRows, daily_totals, orderRows, attentionCounts, salespeople] =
        await Promise.all([
            countVisits(database, distributor, periodRange),
            countRouteCustomers(database, distributor, periodRange),
            sumOrdersByDate(database, distributor, listTrailingDates(CHART_DAY_COUNT, date)),
            sumOrdersBySalesperson(database, distributor, periodRange),
            countOrdersNeedingAttention(database, distributor, attentionRange),
            listSalespeopleWithSyncState(database, distributor.id),
        ]);

    return {
        period: query.period,
        ...periodRange,
        ...sumFigures(orderRows, routeRows),
        ...visitCounts,
        daily_totals,
        attention: {
            ...attentionRange,
            ...attentionCounts,
            phone_count: salespeople.filter(salesperson => salesperson.is_sync_overdue).length,
        },
        salespeople: salespeople
            .map(salesperson => addFigures(salesperson, orderRows, routeRows))
            .filter(isListed),
    };
};
