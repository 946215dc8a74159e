import sql, { empty } from "sql-template-tag";
import { buildFilter } from "../database/sqlFragments.js";

/** True for a row of `customers` that is the salesperson's own or is unassigned. */
export const buildCustomerVisibility = ({ salesperson_id }) =>
    sql`(customers.salesperson_id = ${salesperson_id} OR customers.salesperson_id IS NULL)`;

/**
 * For each entity, a function of `(phone, query)` that returns:
 * - `table`, which has `id`, `distributor_id` and `updated_at`;
 * - `columns`, sent besides `id` and `updated_at`;
 * - `filter`, optional, which limits the rows;
 * - `convertRow`, optional, which returns what is sent for a row.
 */
export const SYNC_ENTITIES = {
    customers: (phone, { since }) => ({
        table: sql`(SELECT *, ${buildCustomerVisibility(phone)} AS is_visible FROM customers) AS customers`,
        columns: sql`
            code, name, address, phone, price_list_id, credit_limit, visit_day, salesperson_id,
            active, is_visible`,
        filter: since ? empty : sql`AND is_visible`,
        convertRow: ({ is_visible, ...row }) => (is_visible ? row : { id: row.id, removed: true }),
    }),
    products: () => ({
        table: sql`products`,
        columns: sql`sku, name, category, base_unit, large_unit, units_per_large, tax_rate, active`,
    }),
    price_lists: () => ({ table: sql`price_lists`, columns: sql`name, active` }),
    price_items: (phone, { price_list_id }) => ({
        table: sql`price_items`,
        columns: sql`price_list_id, product_id, unit_price, active`,
        filter: buildFilter(price_list_id, sql`price_list_id = ${price_list_id}`),
    }),
    news: () => ({ table: sql`news`, columns: sql`title, body, publish_date, active` }),
    ads: () => ({
        table: sql`ads`,
        columns: sql`title, text, link_url, image_path, start_date, end_date, active`,
    }),
    // A phone holds its own orders, and other salespeople's as the history of its customers.
    order_voids: phone => ({
        table: sql`(
            SELECT orders.id, orders.distributor_id, customer_id, void_reason, voided_at AS updated_at
            FROM orders JOIN customers ON customers.id = orders.customer_id
            WHERE voided_at IS NOT NULL
                AND (orders.salesperson_id = ${phone.salesperson_id}
                    OR ${buildCustomerVisibility(phone)})
        ) AS order_voids`,
        columns: sql`customer_id, void_reason`,
    }),
};
