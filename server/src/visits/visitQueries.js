import { VisitResult } from "@sambang/domain/visitResults";
import { NO_ORDER_REASONS } from "@sambang/domain/visits";
import sql from "sql-template-tag";
import { CUSTOMER_SEARCH_TEXT } from "../customers/customerQueries.js";
import { queryPage, queryRows } from "../database/queries.js";
import { buildDateRangeFilter, buildFilter, buildSearchFilter } from "../database/sqlFragments.js";
import { IS_COUNTED_ORDER } from "../orders/orderFilters.js";

// `orders.visit_id` is not a foreign key, so it can name a visit of another salesperson.
const IS_ORDER_OF_VISIT = sql`
    orders.visit_id = visits.id AND orders.salesperson_id = visits.salesperson_id`;

// Not EXISTS, for which the planner may hash the orders of every date and distributor.
const HAS_COUNTED_ORDER = sql`(
    SELECT true FROM orders WHERE ${IS_ORDER_OF_VISIT} AND ${IS_COUNTED_ORDER} LIMIT 1
)`;

const VISIT_RESULT = sql`CASE
    WHEN ${HAS_COUNTED_ORDER} THEN 'ordered'
    WHEN outcome = 'ordered' THEN 'order_not_counted'
    ELSE outcome
END`;

const VISIT_ORDERS = sql`(
    SELECT coalesce(json_agg(visit_order), '[]') FROM (
        SELECT id, order_reference, grand_total, status, voided_at IS NOT NULL AS is_voided
        FROM orders WHERE ${IS_ORDER_OF_VISIT} ORDER BY ordered_at
    ) AS visit_order
)`;

/** Builds the WHERE condition on `visits` for the dates, salesperson and customer search. */
export const buildVisitCondition = (distributor, { from, to, salesperson_id, search }) => {
    const matchingCustomerIds = sql`SELECT id FROM customers
        WHERE distributor_id = ${distributor.id} ${buildSearchFilter(CUSTOMER_SEARCH_TEXT, search)}`;
    return sql`visits.distributor_id = ${distributor.id}
        ${buildDateRangeFilter(sql`check_in_at`, { from, to }, distributor.time_zone)}
        ${buildFilter(salesperson_id, sql`visits.salesperson_id = ${salesperson_id}`)}
        ${buildFilter(search, sql`visits.customer_id IN (${matchingCustomerIds})`)}`;
};

const createZeroCounts = keys => Object.fromEntries(keys.map(key => [key, 0]));

/** Returns `{ visit_count, result_counts, reason_counts }` for `buildVisitCondition`'s filters. */
export const countVisits = async (database, distributor, filters) => {
    const groups = await queryRows(
        database,
        sql`SELECT ${VISIT_RESULT} AS result, no_order_reason, count(*) AS visit_count
            FROM visits WHERE ${buildVisitCondition(distributor, filters)}
            GROUP BY result, no_order_reason`,
    );
    const counts = {
        visit_count: 0,
        result_counts: createZeroCounts(Object.values(VisitResult)),
        reason_counts: createZeroCounts(NO_ORDER_REASONS),
    };
    for (const { result, no_order_reason, visit_count } of groups) {
        counts.visit_count += visit_count;
        counts.result_counts[result] += visit_count;
        if (result === VisitResult.NO_ORDER) {
            counts.reason_counts[no_order_reason] += visit_count;
        }
    }
    return counts;
};

export const listVisits = (database, distributor, query) =>
    queryPage(database, {
        ...query,
        columns: sql`id, check_in_at, check_out_at, outcome, no_order_reason, note, customer_id,
            salesperson_id, ${VISIT_RESULT} AS result, ${VISIT_ORDERS} AS orders,
            (SELECT code FROM customers WHERE id = customer_id) AS customer_code,
            (SELECT name FROM customers WHERE id = customer_id) AS customer_name,
            (SELECT code FROM salespeople WHERE id = salesperson_id) AS salesperson_code,
            (SELECT name FROM salespeople WHERE id = salesperson_id) AS salesperson_name`,
        source: sql`FROM visits
            WHERE ${buildVisitCondition(distributor, query)}
            ${buildFilter(query.result, sql`${VISIT_RESULT} = ${query.result}`)}
            ${buildFilter(query.no_order_reason, sql`no_order_reason = ${query.no_order_reason}`)}`,
        orderBy: sql`check_in_at DESC, id DESC`,
    });
