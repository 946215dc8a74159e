import dayjs from "dayjs";
import sql from "sql-template-tag";
import { queryPage, queryRows } from "../database/queries.js";
import { buildFilter, buildSearchFilter } from "../database/sqlFragments.js";
import { buildVisitCondition, CUSTOMER_SEARCH_TEXT } from "./visitQueries.js";

const DAYS_PER_WEEK = 7;

/** Returns the `visit_day` values that occur in the inclusive date range. */
const listVisitDays = ({ from, to }) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => dayjs(from).add(index, "day"))
        .filter(date => !date.isAfter(to, "day"))
        .map(date => date.day());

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

export const listRouteCustomers = (database, distributor, query) => {
    const isVisited = buildVisitedCondition(distributor, query);
    return queryPage(database, {
        ...query,
        columns: sql`id, code, name, address, phone, visit_day, salesperson_id,
            (SELECT code FROM salespeople WHERE id = salesperson_id) AS salesperson_code,
            (SELECT name FROM salespeople WHERE id = salesperson_id) AS salesperson_name,
            (SELECT max(check_in_at) FROM visits WHERE customer_id = customers.id) AS last_visit_at`,
        source: sql`FROM customers
            WHERE ${buildRouteCondition(distributor, query)}
            ${buildFilter(query.salesperson_id, sql`salesperson_id = ${query.salesperson_id}`)}
            ${buildFilter(query.is_visited, sql`${isVisited} = ${query.is_visited}`)}
            ${buildSearchFilter(CUSTOMER_SEARCH_TEXT, query.search)}`,
        orderBy: sql`lower(name), id`,
    });
};
