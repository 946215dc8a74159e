import sql from "sql-template-tag";
import { queryRows } from "../database/queries.js";
import { getPriceList } from "../priceLists/priceListQueries.js";

// The records here have a file's fields: they refer to a price list by its name, and to a
// salesperson by code.

export const listAllProducts = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT id, sku, name, category, base_unit, large_unit, units_per_large, tax_rate, active
            FROM products WHERE distributor_id = ${distributorId}
            ORDER BY lower(sku)`,
    );

export const listAllCustomers = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT code, name, address, phone, credit_limit, visit_day, active,
                (SELECT name FROM price_lists WHERE id = price_list_id) AS price_list,
                (SELECT code FROM salespeople WHERE id = salesperson_id) AS salesperson_code
            FROM customers WHERE distributor_id = ${distributorId}
            ORDER BY lower(code)`,
    );

export const listAllPriceLists = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT id, name, active FROM price_lists WHERE distributor_id = ${distributorId}`,
    );

export const listAllSalespeople = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT code, name FROM salespeople WHERE distributor_id = ${distributorId}`,
    );

export const listAllPrices = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT price_lists.name AS price_list, product_id, unit_price
            FROM price_lists JOIN price_items ON price_list_id = price_lists.id
            WHERE price_lists.distributor_id = ${distributorId} AND price_items.active`,
    );

export const listPriceSheetRows = (database, distributorId) =>
    queryRows(
        database,
        sql`SELECT price_lists.name AS price_list, sku, unit_price, products.name AS product_name
            FROM price_lists
            JOIN price_items ON price_list_id = price_lists.id AND price_items.active
            JOIN products ON products.id = product_id
            WHERE price_lists.distributor_id = ${distributorId}
            ORDER BY lower(price_lists.name), lower(sku)`,
    );

/** Lists one price list's prices, and each active product that it lacks with a null `unit_price`. */
export const listPriceTemplateRows = async (database, distributorId, priceListId) => {
    const priceList = await getPriceList(database, distributorId, priceListId);
    return queryRows(
        database,
        sql`SELECT ${priceList.name}::text AS price_list, sku, unit_price, name AS product_name
            FROM products
            LEFT JOIN price_items ON product_id = products.id
                AND price_list_id = ${priceListId} AND price_items.active
            WHERE products.distributor_id = ${distributorId}
                AND (products.active OR unit_price IS NOT NULL)
            ORDER BY lower(sku)`,
    );
};
