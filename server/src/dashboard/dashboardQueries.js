import { SYNC_OVERDUE_HOURS } from "@sambang/domain/dashboard";
import { OrderFlag } from "@sambang/domain/orderFlags";
import { OrderStatus } from "@sambang/domain/orderStatus";
import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/queries.js";
import { buildOrderCondition } from "../orders/orderFilters.js";

const { SYNCED, REJECTED } = OrderStatus;

export const getCurrentDate = async (database, { time_zone }) => {
    const { date } = await queryRow(
        database,
        sql`SELECT (now() AT TIME ZONE ${time_zone})::date AS date`,
    );
    return date;
};

export const sumOrdersBySalesperson = (database, distributor, dateRange) =>
    queryRows(
        database,
        sql`SELECT salesperson_id, count(*) AS order_count, sum(line_count) AS line_count,
                sum(grand_total) AS grand_total
            FROM orders WHERE ${buildOrderCondition(distributor, { ...dateRange, status: SYNCED })}
            GROUP BY salesperson_id`,
    );

/**
 * Returns one row for each of `dates`, also for a date without an order. The dates are an argument
 * because the planner assumes 1,000 rows for generate_series() of timestamps.
 */
export const sumOrdersByDate = (database, distributor, dates) => {
    const filters = { from: sql`days.date`, to: sql`days.date`, status: SYNCED };
    return queryRows(
        database,
        sql`SELECT date, order_count, grand_total
            FROM unnest(${dates}::date[]) AS days (date),
            LATERAL (
                SELECT count(*) AS order_count, coalesce(sum(grand_total), 0) AS grand_total
                FROM orders WHERE ${buildOrderCondition(distributor, filters)}
            ) AS totals
            ORDER BY date`,
    );
};

/** `order_count` counts an order once, although an unexported cancel request is also flagged. */
export const countOrdersNeedingAttention = (database, distributor, dateRange) => {
    const selectOrderIds = filters =>
        sql`SELECT id FROM orders WHERE ${buildOrderCondition(distributor, filters)}`;
    return queryRow(
        database,
        sql`WITH rejected AS (
                ${selectOrderIds({ ...dateRange, status: REJECTED })}
            ), flagged AS (
                ${selectOrderIds({ status: SYNCED, is_flagged: true, is_exported: false })}
            ), cancel_requested AS (
                ${selectOrderIds({ ...dateRange, status: SYNCED, flag: OrderFlag.CANCEL_REQUESTED })}
            )
            SELECT
                (SELECT count(*) FROM rejected) AS rejected_count,
                (SELECT count(*) FROM flagged) AS flagged_count,
                (SELECT count(*) FROM cancel_requested) AS cancel_request_count,
                count(*) AS order_count
            FROM (TABLE rejected UNION TABLE flagged UNION TABLE cancel_requested) AS order_ids`,
    );
};

export const listSalespeopleWithSyncState = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT id, code, name, status, last_sync_at,
                status = 'active' AND greatest(last_sync_at, bound_at)
                    < now() - make_interval(hours => ${SYNC_OVERDUE_HOURS}) AS is_sync_overdue
            FROM salespeople WHERE distributor_id = ${distributorId}
            ORDER BY lower(code)`,
    );
