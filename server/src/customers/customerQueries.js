import { createFieldError } from "@sambang/domain/errors";
import { CUSTOMER_DEFAULTS } from "@sambang/domain/schemas/customer";
import sql from "sql-template-tag";
import { insertMasterDataRow, updateMasterDataRow } from "../database/masterDataRows.js";
import { queryPage, queryRow } from "../database/queries.js";
import {
    buildAssignments,
    buildFilter,
    buildOrderBy,
    buildSearchFilter,
} from "../database/sqlFragments.js";

const CUSTOMERS_TABLE = {
    name: sql`customers`,
    columns: sql`
        id, distributor_id, code, name, address, phone, price_list_id, credit_limit, visit_day,
        salesperson_id, active, updated_at,
        (SELECT name FROM price_lists WHERE id = customers.price_list_id) AS price_list_name,
        (SELECT name FROM salespeople WHERE id = customers.salesperson_id) AS salesperson_name`,
};

export const CUSTOMER_SORT_EXPRESSIONS = {
    name: sql`lower(name)`,
    code: sql`lower(code)`,
    visit_day: sql`visit_day`,
    credit_limit: sql`credit_limit`,
};

/** The expression of `customers_search_idx`. */
export const CUSTOMER_SEARCH_TEXT = sql`
    customers.code || ' ' || customers.name || ' ' || customers.address`;

/** The filter value that selects customers without a salesperson or without a visit day. */
export const NULL_FILTER_VALUE = "none";

const buildNullableFilter = (column, value) =>
    buildFilter(
        value,
        value === NULL_FILTER_VALUE ? sql`${column} IS NULL` : sql`${column} = ${value}`,
    );

export const listCustomers = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: CUSTOMERS_TABLE.columns,
        source: sql`FROM customers
            WHERE distributor_id = ${distributorId}
            ${buildFilter(query.active, sql`active = ${query.active}`)}
            ${buildFilter(query.price_list_id, sql`price_list_id = ${query.price_list_id}`)}
            ${buildNullableFilter(sql`salesperson_id`, query.salesperson_id)}
            ${buildNullableFilter(sql`visit_day`, query.visit_day)}
            ${buildSearchFilter(CUSTOMER_SEARCH_TEXT, query.search)}`,
        orderBy: buildOrderBy(CUSTOMER_SORT_EXPRESSIONS, query),
    });

/** Throws, which rolls `change` back, if it left an active customer on a deactivated price list. */
const assertPriceListsActive = async ({ transaction, distributor_id }) => {
    const priceList = await queryRow(
        transaction,
        sql`SELECT name FROM price_lists
            WHERE distributor_id = ${distributor_id} AND NOT active
                AND EXISTS (SELECT FROM customers WHERE price_list_id = price_lists.id AND active)`,
    );
    if (priceList) {
        throw createFieldError(
            "price_list_id",
            `Price list ${priceList.name} is deactivated. Choose another.`,
        );
    }
};

export const insertCustomer = async (change, values) => {
    const customer = await insertMasterDataRow(change, CUSTOMERS_TABLE, {
        ...CUSTOMER_DEFAULTS,
        ...values,
    });
    await assertPriceListsActive(change);
    return customer;
};

export const updateCustomer = async (change, id, values) => {
    const customer = await updateMasterDataRow(change, CUSTOMERS_TABLE, id, values);
    await assertPriceListsActive(change);
    return customer;
};

/** Updates every customer in `ids`, or none when one of them is unknown. */
export const updateCustomers = async (change, ids, values) => {
    const { transaction, distributor_id, updated_at } = change;
    const { rowCount } = await transaction.query(
        sql`UPDATE customers SET ${buildAssignments({ ...values, updated_at })}
            WHERE id = ANY(${ids}) AND distributor_id = ${distributor_id}`,
    );
    if (rowCount !== ids.length) {
        throw createFieldError("ids", "One of the customers does not exist");
    }
    await assertPriceListsActive(change);
    return { updated_count: rowCount };
};
