import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/queries.js";
import { buildFilter } from "../database/sqlFragments.js";
import { buildOrderCondition, IS_COUNTED_ORDER } from "../orders/orderFilters.js";
import { VISIT_NOTE_COLUMN } from "../orders/orderQueries.js";

const ORDERS_PER_PAGE = 200;

const buildExportSource = (distributor, filters) =>
    sql`FROM orders WHERE ${buildOrderCondition(distributor, filters)} AND ${IS_COUNTED_ORDER}`;

export const countExportLines = async (database, distributor, filters) => {
    const { line_count } = await queryRow(
        database,
        sql`SELECT coalesce(sum(line_count), 0) AS line_count
            ${buildExportSource(distributor, filters)}`,
    );
    return line_count;
};

const queryOrdersAfter = (database, distributor, filters, lastOrder) => {
    const isAfterLastOrder = sql`(ordered_at, id) > (${lastOrder?.ordered_at}, ${lastOrder?.id})`;
    return queryRows(
        database,
        sql`SELECT id, ordered_at, order_reference, number, customer_code, customer_name,
                salesperson_code, array_to_string(flags, ' ') AS flags, ${VISIT_NOTE_COLUMN},
                (ordered_at AT TIME ZONE ${distributor.time_zone})::date AS order_date,
                (
                    SELECT json_agg(line) FROM (
                        SELECT sku, product_name, base_unit, qty_base, unit_price, discount_pct,
                            tax_rate, line_total
                        FROM order_lines WHERE order_id = orders.id ORDER BY line_number
                    ) AS line
                ) AS lines
            ${buildExportSource(distributor, filters)} ${buildFilter(lastOrder, isAfterLastOrder)}
            ORDER BY ordered_at, id
            LIMIT ${ORDERS_PER_PAGE}`,
    );
};

/**
 * Yields arrays of the matching orders that are synced and not voided, oldest first. Each page is
 * one keyset query instead of a cursor fetch, so a slow client never holds a database connection.
 */
export async function* readOrderPages(database, distributor, filters) {
    let orders = [];
    do {
        orders = await queryOrdersAfter(database, distributor, filters, orders.at(-1));
        yield orders;
    } while (orders.length === ORDERS_PER_PAGE);
}
