import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { OrderStatus } from "@sambang/domain/orderStatus";
import sql from "sql-template-tag";
import { queryRequiredRow, queryRow } from "../database/queries.js";

const RECENT_ORDER_COUNT = 200;

/** The columns of an order that both the phone and the console see. */
export const ORDER_HEADER_COLUMNS = sql`
    orders.id, number, order_reference, revision, orders.status, orders.customer_id, customer_code,
    customer_name, orders.salesperson_id, visit_id, line_count, subtotal, discount_total, tax_total,
    orders.grand_total, orders.created_at, submitted_at, synced_at`;

/** The `lines` column of a query on `orders`. */
export const ORDER_LINES_COLUMN = sql`(
    SELECT json_agg(line) FROM (
        SELECT id, product_id, sku, product_name, base_unit, large_unit, units_per_large, qty_base,
            unit_price, discount_pct, tax_rate, line_total, list_unit_price, list_tax_rate
        FROM order_lines WHERE order_id = orders.id ORDER BY line_number
    ) AS line
) AS lines`;

/** The `visit_note` column of a query on `orders`. */
export const VISIT_NOTE_COLUMN = sql`(
    SELECT note FROM visits WHERE id = orders.visit_id AND salesperson_id = orders.salesperson_id
) AS visit_note`;

export const ORDER_LIST_COLUMNS = sql`
    ${ORDER_HEADER_COLUMNS}, salesperson_code, ordered_at, flags, reject_reason, credit_limit,
    max_discount_pct, export_batch_id, voided_at, void_reason,
    (SELECT name FROM salespeople WHERE id = orders.salesperson_id) AS salesperson_name`;

export const ORDER_DETAIL_COLUMNS = sql`
    ${ORDER_LIST_COLUMNS}, ${ORDER_LINES_COLUMN}, ${VISIT_NOTE_COLUMN}, received_at,
    (SELECT created_at FROM export_batches WHERE id = export_batch_id) AS exported_at,
    (SELECT address FROM customers WHERE id = orders.customer_id) AS customer_address,
    (SELECT phone FROM customers WHERE id = orders.customer_id) AS customer_phone`;

export const getOrder = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`SELECT ${ORDER_DETAIL_COLUMNS} FROM orders
            WHERE id = ${id} AND distributor_id = ${distributorId}`,
    );

/** Voids a synced order. Voiding it again keeps the first reason. */
export const voidOrder = async ({ transaction, distributor_id, updated_at }, id, reason) => {
    await transaction.query(
        sql`UPDATE orders SET voided_at = ${updated_at}, void_reason = ${reason}
            WHERE id = ${id} AND distributor_id = ${distributor_id} AND voided_at IS NULL`,
    );
    const order = await getOrder(transaction, distributor_id, id);
    if (order.status !== OrderStatus.SYNCED) {
        throw new ApiError(ErrorCode.ORDER_NOT_VOIDABLE);
    }
    return order;
};

/** Returns the highest number among the salesperson's recent orders, or null. */
export const findLastOrderNumber = async (database, salesperson) => {
    const order = await queryRow(
        database,
        sql`SELECT number FROM (
                SELECT number FROM orders
                WHERE distributor_id = ${salesperson.distributor_id}
                    AND salesperson_id = ${salesperson.id}
                ORDER BY ordered_at DESC LIMIT ${RECENT_ORDER_COUNT}
            ) AS recent_orders
            ORDER BY split_part(number, '-', 2) DESC, split_part(number, '-', 3)::integer DESC
            LIMIT 1`,
    );
    return order?.number ?? null;
};
