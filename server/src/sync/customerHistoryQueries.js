import { HISTORY_ORDER_COUNT } from "@sambang/domain/limits";
import sql from "sql-template-tag";
import { queryRows } from "../database/queries.js";
import { IS_COUNTED_ORDER } from "../orders/orderFilters.js";
import { ORDER_HEADER_COLUMNS, ORDER_LINES_COLUMN } from "../orders/orderQueries.js";
import { buildCustomerVisibility } from "./syncEntities.js";

/** Returns the last orders and last visit of each of `customerIds` that the salesperson can see. */
export const getCustomerHistory = async (database, phone, customerIds) => {
    const visibleCustomers = sql`(
        SELECT id FROM customers
        WHERE id = ANY(${customerIds}) AND distributor_id = ${phone.distributor_id}
            AND ${buildCustomerVisibility(phone)}
    ) AS customer`;
    const [orders, last_visits] = await Promise.all([
        queryRows(
            database,
            sql`SELECT ${ORDER_HEADER_COLUMNS}, ${ORDER_LINES_COLUMN}
                FROM ${visibleCustomers}, LATERAL (
                    SELECT * FROM orders
                    WHERE customer_id = customer.id AND ${IS_COUNTED_ORDER}
                    ORDER BY ordered_at DESC LIMIT ${HISTORY_ORDER_COUNT}
                ) AS orders`,
        ),
        queryRows(
            database,
            sql`SELECT last_visit.*
                FROM ${visibleCustomers}, LATERAL (
                    SELECT id, customer_id, salesperson_id, check_in_at, check_out_at, outcome,
                        no_order_reason
                    FROM visits WHERE customer_id = customer.id
                    ORDER BY check_in_at DESC LIMIT 1
                ) AS last_visit`,
        ),
    ]);
    return { orders, last_visits };
};
