import { OrderFlag } from "@sambang/domain/orderFlags";
import { dateField, idField } from "@sambang/domain/schemas/fields";
import Joi from "joi";
import sql from "sql-template-tag";
import { buildDateRangeFilter, buildFilter, buildSearchFilter } from "../database/sqlFragments.js";
import { searchField } from "../http/requestInput.js";

/** True for an order that counts in totals, exports and customer history. */
export const IS_COUNTED_ORDER = sql`(orders.status = 'synced' AND orders.voided_at IS NULL)`;

export const STATUS_CONDITIONS = {
    synced: IS_COUNTED_ORDER,
    rejected: sql`orders.status = 'rejected'`,
    cancelled: sql`orders.status = 'cancelled'`,
    voided: sql`orders.voided_at IS NOT NULL`,
};

/** The query parameters that the order list and the export share. */
export const orderFilterFields = {
    search: searchField,
    from: dateField,
    to: dateField,
    salesperson_id: idField,
    customer_id: idField,
    status: Joi.valid(...Object.keys(STATUS_CONDITIONS)),
    flag: Joi.valid(...Object.values(OrderFlag)),
    is_flagged: Joi.boolean(),
    is_exported: Joi.boolean(),
    export_batch_id: idField,
};

/** Builds the WHERE condition on `orders` for `filters`, parsed with `orderFilterFields`. */
export const buildOrderCondition = (distributor, filters) => {
    const { search, salesperson_id, customer_id, status } = filters;
    const { flag, is_flagged, is_exported, export_batch_id } = filters;
    const searchText = sql`order_reference || ' ' || customer_code || ' ' || customer_name`;
    return sql`orders.distributor_id = ${distributor.id}
        ${buildDateRangeFilter(sql`ordered_at`, filters, distributor.time_zone)}
        ${buildFilter(salesperson_id, sql`orders.salesperson_id = ${salesperson_id}`)}
        ${buildFilter(customer_id, sql`orders.customer_id = ${customer_id}`)}
        ${buildFilter(status, STATUS_CONDITIONS[status])}
        ${buildFilter(flag, sql`${flag} = ANY (flags)`)}
        ${buildFilter(is_flagged, sql`(flags <> '{}') = ${is_flagged}`)}
        ${buildFilter(is_exported, sql`(export_batch_id IS NOT NULL) = ${is_exported}`)}
        ${buildFilter(export_batch_id, sql`export_batch_id = ${export_batch_id}`)}
        ${buildSearchFilter(searchText, search)}`;
};
