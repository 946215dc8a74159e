import dayjs from "dayjs";
import sql from "sql-template-tag";
import { CUSTOMER_SEARCH_TEXT } from "../customers/customerQueries.js";
import { queryPage, queryRow, queryRows } from "../database/queries.js";
import { buildFilter, buildSearchFilter } from "../database/sqlFragments.js";
import { buildVisitCondition } from "./visitQueries.js";

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const ROUTE_CUSTOMER_COLUMNS = sql`
    id, code, name, address, phone, visit_day, salesperson_id,
    (SELECT code FROM salespeople WHERE id = salesperson_id) AS salesperson_code,
    (SELECT name FROM salespeople WHERE id = salesperson_id) AS salesperson_name,
    (SELECT max(check_in_at) FROM visits WHERE customer_id = customers.id) AS last_visit_at`;

/** Returns the `visit_day` values that occur in the inclusive date range, which may be open. */
const listVisitDays = ({ from, to }) => {
    if (!from || !to) {
        return DAY_INDEXES;
    }
    return DAY_INDEXES.map(index => dayjs(from).add(index, "day"))
        .filter(date => !date.isAfter(to, "day"))
        .map(date => date.day());
};

/** A route customer is active and has a `visit_day` that occurs in the date range. */
const buildRouteCondition = (distributor, dateRange) =>
    sql`customers.distributor_id = ${distributor.id} AND customers.active
        AND visit_day = ANY (${listVisitDays(dateRange)})`;

/** Any visit in the range counts: a colleague may cover the route, or catch up a day later. */
const buildVisitedCondition = (distributor, { from, to }) =>
    sql`(customers.id IN (
        SELECT customer_id FROM visits WHERE ${buildVisitCondition(distributor, { from, to })}
    ))`;

/** Returns one row per `salesperson_id` with a route, which is null for unassigned customers. */
export const countRouteCustomers = (database, distributor, dateRange) =>
    queryRows(
        database,
        sql`SELECT salesperson_id, count(*) AS route_count,
                count(*) FILTER (WHERE ${buildVisitedCondition(distributor, dateRange)})
                    AS route_visited_count
            FROM customers WHERE ${buildRouteCondition(distributor, dateRange)}
            GROUP BY salesperson_id`,
    );

/** Returns a page with `visited_count` and `unvisited_count`, which ignore `query.is_visited`. */
export const listRouteCustomers = async (database, distributor, query) => {
    const isVisited = buildVisitedCondition(distributor, query);
    const source = sql`FROM customers
        WHERE ${buildRouteCondition(distributor, query)}
        ${buildFilter(query.salesperson_id, sql`salesperson_id = ${query.salesperson_id}`)}
        ${buildSearchFilter(CUSTOMER_SEARCH_TEXT, query.search)}`;
    const [page, counts] = await Promise.all([
        queryPage(database, {
            ...query,
            columns: ROUTE_CUSTOMER_COLUMNS,
            source: sql`${source}
                ${buildFilter(query.is_visited, sql`${isVisited} = ${query.is_visited}`)}`,
            orderBy: sql`lower(name), id`,
        }),
        queryRow(
            database,
            sql`SELECT count(*) FILTER (WHERE ${isVisited}) AS visited_count,
                    count(*) FILTER (WHERE NOT ${isVisited}) AS unvisited_count
                ${source}`,
        ),
    ]);
    return { ...page, ...counts };
};
