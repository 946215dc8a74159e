import { OrderFlag } from "@sambang/domain/orderFlags";
import sql from "sql-template-tag";
import { createBatchedLookup } from "../database/batchedLookup.js";
import { prepareQuery, queryRow } from "../database/queries.js";
import { buildAssignments, buildInsertValues } from "../database/sqlFragments.js";
import { runTransaction } from "../database/transactions.js";

const RESULT_COLUMNS = sql`id, revision, status, order_reference, reject_reason, synced_at`;

const buildLinesInsert = lines => sql`
    INSERT INTO order_lines
    SELECT * FROM json_populate_recordset(NULL::order_lines, ${JSON.stringify(lines)})`;

// LIMIT 1 keeps the planner from turning the lookups by id into a scan of the catalogue.
const findCustomerWithProducts = createBatchedLookup({
    name: "find_customer_with_products",
    inputColumns: sql`distributor_id uuid, customer_id uuid, product_ids uuid[]`,
    query: sql`
        SELECT customers.code AS customer_code, customers.name AS customer_name,
            customers.active AS is_customer_active, credit_limit, max_discount_pct,
            (
                SELECT coalesce(json_agg(product), '[]')
                FROM unnest(input.product_ids) AS line (id), LATERAL (
                    SELECT id, sku, name, base_unit, large_unit, units_per_large, tax_rate, active,
                        (
                            SELECT unit_price FROM price_items
                            WHERE price_list_id = customers.price_list_id
                                AND product_id = products.id AND price_items.active
                        )
                    FROM products WHERE id = line.id AND distributor_id = input.distributor_id
                    LIMIT 1
                ) AS product
            ) AS products
        FROM customers
        JOIN distributors ON distributors.id = customers.distributor_id
        WHERE customers.id = input.customer_id AND distributors.id = input.distributor_id`,
});

/** Returns the customer, products and prices that `order` names, or null for no customer. */
export const findOrderMasterData = (database, distributor_id, order) =>
    findCustomerWithProducts(database, {
        distributor_id,
        customer_id: order.customer_id,
        product_ids: order.lines.map(line => line.product_id),
    });

/** Not scoped by distributor, because an order id is unique across all of them. */
export const findStoredOrder = (database, id) =>
    queryRow(database, sql`SELECT salesperson_id, ${RESULT_COLUMNS} FROM orders WHERE id = ${id}`);

/** Stores an order in one statement. Returns undefined when its id or reference is taken. */
export const insertOrder = (database, { header, lines }) => {
    const reference_prefix = `${header.salesperson_code}-${header.number}`;
    const reference_sequence = sql`(
        SELECT coalesce(max(reference_sequence), 0) + 1 FROM orders
        WHERE reference_prefix = ${reference_prefix} AND distributor_id = ${header.distributor_id}
    )`;
    const values = buildInsertValues({ ...header, reference_prefix, reference_sequence });
    return queryRow(
        database,
        prepareQuery(
            "insert_order",
            sql`WITH new_order AS (
                    INSERT INTO orders ${values} ON CONFLICT DO NOTHING RETURNING ${RESULT_COLUMNS}
                ), new_lines AS (
                    ${buildLinesInsert(lines)} WHERE EXISTS (SELECT FROM new_order)
                )
                SELECT * FROM new_order`,
        ),
    );
};

/** Replaces a rejected order with a later revision. Returns undefined when there is no such order. */
export const replaceRejectedOrder = (database, { header, lines }) =>
    runTransaction(database, async transaction => {
        const result = await queryRow(
            transaction,
            sql`UPDATE orders SET ${buildAssignments(header)}, received_at = now()
                WHERE id = ${header.id} AND salesperson_id = ${header.salesperson_id}
                    AND status = 'rejected' AND revision < ${header.revision}
                RETURNING ${RESULT_COLUMNS}`,
        );
        if (result) {
            await transaction.query(sql`DELETE FROM order_lines WHERE order_id = ${header.id}`);
            await transaction.query(buildLinesInsert(lines));
        }
        return result;
    });

export const flagCancelRequest = (database, id) =>
    database.query(
        sql`UPDATE orders SET flags = array_append(flags, ${OrderFlag.CANCEL_REQUESTED})
            WHERE id = ${id} AND voided_at IS NULL
                AND ${OrderFlag.CANCEL_REQUESTED} <> ALL (flags)`,
    );
