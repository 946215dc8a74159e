import sql from "sql-template-tag";
import { queryRow } from "../database/queries.js";

/**
 * Returns which steps of the first-run checklist are done. Deactivated records count, and
 * `last_sync_at` survives a device reset, so daily work never brings the checklist back.
 */
export const getSetupProgress = (database, distributorId) =>
    queryRow(
        database,
        sql`SELECT
            EXISTS (SELECT FROM products WHERE distributor_id = ${distributorId}) AS has_products,
            EXISTS (SELECT FROM price_items WHERE distributor_id = ${distributorId}) AS has_prices,
            EXISTS (SELECT FROM salespeople WHERE distributor_id = ${distributorId})
                AS has_salespeople,
            EXISTS (SELECT FROM customers WHERE distributor_id = ${distributorId}) AS has_customers,
            EXISTS (
                SELECT FROM salespeople
                WHERE distributor_id = ${distributorId}
                    AND (device_id IS NOT NULL OR last_sync_at IS NOT NULL)
            ) AS has_phone`,
    );
