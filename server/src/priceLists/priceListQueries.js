import { createFieldError, ErrorCode } from "@sambang/domain/errors";
import { formatCount } from "@sambang/domain/formats";
import sql from "sql-template-tag";
import { insertMasterDataRow, updateMasterDataRow } from "../database/masterDataRows.js";
import { queryPage, queryRequiredRow } from "../database/queries.js";
import { buildFilter, buildOrderBy, buildSearchFilter } from "../database/sqlFragments.js";

// The counts leave out deactivated customers and products.
const PRICE_LISTS_TABLE = {
    name: sql`price_lists`,
    columns: sql`
        id, distributor_id, name, active, updated_at,
        (SELECT count(*) FROM customers WHERE price_list_id = price_lists.id AND active)
            AS customer_count,
        (SELECT count(*) FROM products WHERE distributor_id = price_lists.distributor_id AND active)
            AS product_count,
        (SELECT count(*) FROM price_items
            WHERE price_list_id = price_lists.id AND active AND NOT EXISTS (
                SELECT FROM products
                WHERE id = product_id AND distributor_id = price_lists.distributor_id AND NOT active
            )) AS price_count`,
};

export const PRICE_LIST_SORT_EXPRESSIONS = {
    name: sql`lower(name)`,
    customer_count: sql`customer_count`,
    price_count: sql`price_count`,
};

export const listPriceLists = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: PRICE_LISTS_TABLE.columns,
        source: sql`FROM price_lists
            WHERE distributor_id = ${distributorId}
            ${buildFilter(query.active, sql`active = ${query.active}`)}
            ${buildSearchFilter(sql`name`, query.search)}`,
        orderBy: buildOrderBy(PRICE_LIST_SORT_EXPRESSIONS, query),
    });

export const getPriceList = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`SELECT ${PRICE_LISTS_TABLE.columns} FROM price_lists
            WHERE id = ${id} AND distributor_id = ${distributorId}`,
    );

export const assertPriceListExists = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`SELECT id FROM price_lists WHERE id = ${id} AND distributor_id = ${distributorId}`,
    );

export const insertPriceList = (change, values) =>
    insertMasterDataRow(change, PRICE_LISTS_TABLE, values);

export const updatePriceList = async (change, id, values) => {
    const priceList = await updateMasterDataRow(change, PRICE_LISTS_TABLE, id, values);
    if (!priceList.active && priceList.customer_count > 0) {
        const customerCount = formatCount(priceList.customer_count, "active customer");
        throw createFieldError(
            "active",
            `${priceList.name} is used by ${customerCount}. Move them to another price list first.`,
            ErrorCode.PRICE_LIST_IN_USE,
        );
    }
    return priceList;
};
