import sql from "sql-template-tag";
import { queryPage, queryRow, queryRows } from "../database/queries.js";
import { buildFilter, buildOrderBy } from "../database/sqlFragments.js";
import { buildProductFilters, PRODUCT_SORT_EXPRESSIONS } from "../products/productQueries.js";

export const PRICE_ITEM_SORT_EXPRESSIONS = {
    ...PRODUCT_SORT_EXPRESSIONS,
    unit_price: sql`coalesce(unit_price, -1)`,
};

/** Lists products with their `unit_price` in one price list, which is null where there is none. */
export const listPriceItems = (database, distributorId, priceListId, query) =>
    queryPage(database, {
        ...query,
        columns: sql`
            products.id AS product_id, sku, name, category, base_unit, large_unit, units_per_large,
            products.active AS is_product_active, unit_price`,
        source: sql`FROM products
            LEFT JOIN price_items ON price_items.product_id = products.id
                AND price_items.price_list_id = ${priceListId} AND price_items.active
            WHERE products.distributor_id = ${distributorId}
            ${buildFilter(query.has_price, sql`(unit_price IS NOT NULL) = ${query.has_price}`)}
            ${buildProductFilters(query)}`,
        orderBy: buildOrderBy(PRICE_ITEM_SORT_EXPRESSIONS, query, sql`products.id`),
    });

export const listActivePrices = (database, distributorId, priceListId) =>
    queryRows(
        database,
        sql`SELECT product_id, unit_price FROM price_items
            WHERE distributor_id = ${distributorId} AND price_list_id = ${priceListId} AND active`,
    );

/**
 * Sets each of `items`, or removes it when its `unit_price` is null. An unchanged price keeps its
 * `updated_at`. Returns `{ updated_count }`.
 */
export const savePriceItems = ({ transaction, distributor_id, updated_at }, priceListId, items) =>
    queryRow(
        transaction,
        sql`WITH items AS (
                SELECT * FROM json_to_recordset(${JSON.stringify(items)})
                    AS item (product_id uuid, unit_price bigint)
            ), saved AS (
                INSERT INTO price_items
                    (distributor_id, price_list_id, product_id, unit_price, updated_at)
                SELECT ${distributor_id}, ${priceListId}, product_id, unit_price, ${updated_at}
                FROM items WHERE unit_price IS NOT NULL
                ON CONFLICT (price_list_id, product_id) DO UPDATE
                SET unit_price = excluded.unit_price, active = true, updated_at = excluded.updated_at
                WHERE price_items.unit_price <> excluded.unit_price OR NOT price_items.active
                RETURNING 1
            ), removed AS (
                UPDATE price_items SET active = false, updated_at = ${updated_at}
                WHERE distributor_id = ${distributor_id} AND price_list_id = ${priceListId} AND active
                    AND product_id IN (SELECT product_id FROM items WHERE unit_price IS NULL)
                RETURNING 1
            )
            SELECT (SELECT count(*) FROM saved) + (SELECT count(*) FROM removed) AS updated_count`,
    );
