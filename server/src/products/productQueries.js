import { PRODUCT_DEFAULTS } from "@sambang/domain/schemas/product";
import sql from "sql-template-tag";
import { insertMasterDataRow, updateMasterDataRow } from "../database/masterDataRows.js";
import { queryPage, queryRows } from "../database/queries.js";
import { buildFilter, buildOrderBy, buildSearchFilter } from "../database/sqlFragments.js";

const PRODUCTS_TABLE = {
    name: sql`products`,
    columns: sql`
        id, distributor_id, sku, name, category, base_unit, large_unit, units_per_large, tax_rate,
        active, updated_at`,
};

export const PRODUCT_SORT_EXPRESSIONS = {
    name: sql`lower(name)`,
    sku: sql`lower(sku)`,
    category: sql`lower(category)`,
};

export const buildProductFilters = ({ active, category, search }) => sql`
    ${buildFilter(active, sql`products.active = ${active}`)}
    ${buildFilter(category, sql`category = ${category}`)}
    ${buildSearchFilter(sql`sku || ' ' || name`, search)}`;

export const listProducts = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: PRODUCTS_TABLE.columns,
        source: sql`FROM products WHERE distributor_id = ${distributorId} ${buildProductFilters(query)}`,
        orderBy: buildOrderBy(PRODUCT_SORT_EXPRESSIONS, query),
    });

export const listProductCategories = async (database, distributorId) => {
    const rows = await queryRows(
        database,
        sql`SELECT DISTINCT category FROM products
            WHERE distributor_id = ${distributorId} AND category <> ''
            ORDER BY category`,
    );
    return rows.map(row => row.category);
};

export const insertProduct = (change, values) =>
    insertMasterDataRow(change, PRODUCTS_TABLE, { ...PRODUCT_DEFAULTS, ...values });

export const updateProduct = (change, id, values) =>
    updateMasterDataRow(change, PRODUCTS_TABLE, id, values);
