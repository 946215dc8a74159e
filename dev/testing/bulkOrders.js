const COPIED_ORDER_COLUMNS = `
    distributor_id, salesperson_id, customer_id, visit_id, revision, status, number,
    reference_prefix, salesperson_code, customer_code, customer_name, max_discount_pct, line_count,
    subtotal, discount_total, tax_total, grand_total, flags, created_at, submitted_at, received_at`;

const COPIED_LINE_COLUMNS = `
    line_number, id, product_id, qty_base, unit_price, discount_pct, tax_rate, line_total, sku,
    product_name, base_unit, large_unit, units_per_large, list_unit_price, list_tax_rate`;

/**
 * Inserts `copyCount` copies of the stored `order` with its lines and its time, for tests that need
 * more orders than HTTP can post quickly. Each copy has its own id and `order_reference`.
 */
export const copyStoredOrder = (database, order, copyCount) =>
    database.query(
        `WITH copies AS (
            INSERT INTO orders (id, reference_sequence, ${COPIED_ORDER_COLUMNS})
            SELECT gen_random_uuid(), reference_sequence + copy_number, ${COPIED_ORDER_COLUMNS}
            FROM orders, generate_series(1, $2) AS copy_number
            WHERE id = $1
            RETURNING id AS copy_id
        )
        INSERT INTO order_lines (order_id, ${COPIED_LINE_COLUMNS})
        SELECT copy_id, ${COPIED_LINE_COLUMNS} FROM copies, order_lines WHERE order_id = $1`,
        [order.id, copyCount],
    );
