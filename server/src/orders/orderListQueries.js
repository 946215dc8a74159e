import { MAX_PRINTED_ORDERS } from "@sambang/domain/downloadLimits";
import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { formatNumber } from "@sambang/domain/formats";
import { OrderStatus } from "@sambang/domain/orderStatus";
import sql from "sql-template-tag";
import { queryRow, queryRows } from "../database/queries.js";
import { buildOrderCondition, IS_COUNTED_ORDER, STATUS_CONDITIONS } from "./orderFilters.js";
import { ORDER_DETAIL_COLUMNS, ORDER_LIST_COLUMNS } from "./orderQueries.js";

const summarizeOrders = async (database, distributor, { status, ...otherFilters }) => {
    const { order_count, synced_total, ...status_counts } = await queryRow(
        database,
        sql`SELECT count(*) AS order_count,
                coalesce(sum(grand_total) FILTER (WHERE ${IS_COUNTED_ORDER}), 0) AS synced_total,
                count(*) FILTER (WHERE ${STATUS_CONDITIONS.synced}) AS synced,
                count(*) FILTER (WHERE ${STATUS_CONDITIONS.rejected}) AS rejected,
                count(*) FILTER (WHERE ${STATUS_CONDITIONS.cancelled}) AS cancelled,
                count(*) FILTER (WHERE ${STATUS_CONDITIONS.voided}) AS voided
            FROM orders WHERE ${buildOrderCondition(distributor, otherFilters)}`,
    );
    const includesSyncedOrders = status === undefined || status === OrderStatus.SYNCED;
    return {
        total_count: status ? status_counts[status] : order_count,
        grand_total: includesSyncedOrders ? synced_total : 0,
        status_counts,
    };
};

/**
 * Returns `{ rows, total_count, grand_total, status_counts }`. `grand_total` sums the matching
 * orders that are synced and not voided. `status_counts` ignores the `status` filter.
 */
export const listOrders = async (database, distributor, { page, page_size, ...filters }) => {
    const [rows, summary] = await Promise.all([
        queryRows(
            database,
            sql`SELECT ${ORDER_LIST_COLUMNS} FROM orders
                WHERE ${buildOrderCondition(distributor, filters)}
                ORDER BY ordered_at DESC, id DESC
                LIMIT ${page_size} OFFSET ${(page - 1) * page_size}`,
        ),
        summarizeOrders(database, distributor, filters),
    ]);
    return { rows, ...summary };
};

/** Returns `{ rows, total_count, grand_total }`: every matching order with its lines, oldest first. */
export const listOrdersToPrint = async (database, distributor, filters) => {
    const rows = await queryRows(
        database,
        sql`SELECT ${ORDER_DETAIL_COLUMNS} FROM orders
            WHERE ${buildOrderCondition(distributor, filters)}
            ORDER BY ordered_at, id
            LIMIT ${MAX_PRINTED_ORDERS + 1}`,
    );
    if (rows.length > MAX_PRINTED_ORDERS) {
        throw new ApiError(ErrorCode.VALIDATION_FAILED, {
            message:
                `At most ${formatNumber(MAX_PRINTED_ORDERS)} orders can be printed at once. ` +
                "Choose fewer days or one salesperson.",
        });
    }
    // Summed from `rows`, so that an order that syncs meanwhile cannot unbalance the printed page.
    const grand_total = rows
        .filter(order => order.status === OrderStatus.SYNCED && !order.voided_at)
        .reduce((sum, order) => sum + order.grand_total, 0);
    return { rows, total_count: rows.length, grand_total };
};
