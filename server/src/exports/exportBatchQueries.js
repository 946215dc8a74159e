import { ApiError, createFieldError, ErrorCode } from "@sambang/domain/errors";
import sql from "sql-template-tag";
import { queryPage, queryRequiredRow, queryRow } from "../database/queries.js";
import { buildFilter, buildSearchFilter } from "../database/sqlFragments.js";
import { runTransaction } from "../database/transactions.js";
import { buildOrderCondition } from "../orders/orderFilters.js";
import { ORDER_DETAIL_COLUMNS } from "../orders/orderQueries.js";

const MAX_REVIEWED_ORDERS = 50;

const BATCH_COLUMNS = sql`
    id, created_at, created_by_email, order_count, grand_total, downloaded_at,
    (
        SELECT count(*) FROM orders
        WHERE export_batch_id = export_batches.id AND voided_at IS NOT NULL
    ) AS voided_count`;

const buildNewOrderCondition = distributor =>
    buildOrderCondition(distributor, { status: "synced", is_exported: false });

/** Describes the orders that the next batch would hold. Requests to cancel are listed first. */
export const summarizeNewOrders = (database, distributor) =>
    queryRow(
        database,
        sql`SELECT count(*) AS order_count,
                coalesce(sum(line_count), 0) AS line_count,
                coalesce(sum(grand_total), 0) AS grand_total,
                coalesce(sum(cardinality(flags)), 0) AS flag_count,
                count(*) FILTER (WHERE flags <> '{}') AS flagged_order_count,
                (
                    SELECT coalesce(json_agg(flagged_order), '[]') FROM (
                        SELECT ${ORDER_DETAIL_COLUMNS} FROM orders
                        WHERE ${buildNewOrderCondition(distributor)} AND flags <> '{}'
                        ORDER BY 'cancel_requested' = ANY (flags) DESC, ordered_at, id
                        LIMIT ${MAX_REVIEWED_ORDERS}
                    ) AS flagged_order
                ) AS flagged_orders
            FROM orders WHERE ${buildNewOrderCondition(distributor)}`,
    );

export const getExportBatch = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`SELECT ${BATCH_COLUMNS} FROM export_batches
            WHERE id = ${id} AND distributor_id = ${distributorId}`,
    );

// After waiting for a row lock, PostgreSQL checks the condition again, and so skips an order that a
// parallel request exported or voided. Locking in id order prevents a deadlock between two batches.
const lockNewOrders = (transaction, distributor) =>
    queryRow(
        transaction,
        sql`SELECT coalesce(json_agg(id), '[]') AS order_ids, sum(grand_total) AS grand_total,
                sum(cardinality(flags)) AS flag_count
            FROM (
                SELECT id, grand_total, flags FROM orders
                WHERE ${buildNewOrderCondition(distributor)}
                ORDER BY id FOR NO KEY UPDATE
            ) AS new_orders`,
    );

/**
 * Puts every new order into a new batch. `max_flag_count` is the `flag_count` of the summary that
 * the clerk reviewed: when a flag has arrived since, nothing is exported.
 */
export const createExportBatch = (database, { distributor, admin, max_flag_count = Infinity }) =>
    runTransaction(database, async transaction => {
        const { order_ids, grand_total, flag_count } = await lockNewOrders(
            transaction,
            distributor,
        );
        if (order_ids.length === 0) {
            throw new ApiError(ErrorCode.NO_NEW_ORDERS);
        }
        if (flag_count > max_flag_count) {
            throw createFieldError(
                "max_flag_count",
                "Another order was flagged just now. Check it, then export again.",
            );
        }
        const { id } = await queryRow(
            transaction,
            sql`INSERT INTO export_batches (distributor_id, created_by_email, order_count, grand_total)
                VALUES (${distributor.id}, ${admin.email}, ${order_ids.length}, ${grand_total})
                RETURNING id`,
        );
        await transaction.query(
            sql`UPDATE orders SET export_batch_id = ${id} WHERE id = ANY (${order_ids}::uuid[])`,
        );
        return getExportBatch(transaction, distributor.id, id);
    });

export const listExportBatches = (database, distributorId, { is_downloaded, search, ...paging }) =>
    queryPage(database, {
        ...paging,
        columns: BATCH_COLUMNS,
        source: sql`FROM export_batches
            WHERE distributor_id = ${distributorId}
            ${buildFilter(is_downloaded, sql`(downloaded_at IS NOT NULL) = ${is_downloaded}`)}
            ${buildSearchFilter(sql`created_by_email`, search)}`,
        orderBy: sql`created_at DESC, id DESC`,
    });

export const recordBatchDownload = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`UPDATE export_batches SET downloaded_at = coalesce(downloaded_at, now())
            WHERE id = ${id} AND distributor_id = ${distributorId}
            RETURNING ${BATCH_COLUMNS}`,
    );
