import { MAX_SYNC_PAGE_SIZE } from "@sambang/domain/limits";
import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../database/queries.js";
import { buildFilter } from "../database/sqlFragments.js";
import { SYNC_ENTITIES } from "./syncEntities.js";

const ISO_UPDATED_AT = sql`to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const buildCursorFilter = ({ since, after_id }) =>
    after_id
        ? sql`AND (updated_at, id) > (${since}, ${after_id})`
        : buildFilter(since, sql`updated_at > ${since}`);

/**
 * Returns one page of `GET /sync` as JSON text. PostgreSQL serializes the rows, so that this
 * process neither parses nor serializes them.
 */
export const pullEntityPage = async (database, phone, query) => {
    const {
        table,
        columns,
        filter = empty,
        isRemoved = sql`false`,
    } = SYNC_ENTITIES[query.entity](phone, query);
    const source = sql`FROM ${table} WHERE distributor_id = ${phone.distributor_id} ${filter}`;
    const [rows, counts] = await Promise.all([
        queryRows(
            database,
            sql`SELECT id, ${ISO_UPDATED_AT} AS cursor,
                    CASE WHEN ${isRemoved} THEN json_build_object('id', id, 'removed', true)
                    ELSE (
                        SELECT row_to_json(fields)
                        FROM (SELECT id, ${columns}, ${ISO_UPDATED_AT} AS updated_at) AS fields
                    ) END::text AS row_json
                ${source} ${buildCursorFilter(query)}
                ORDER BY updated_at, id
                LIMIT ${MAX_SYNC_PAGE_SIZE + 1}`,
        ),
        query.since ? {} : queryRow(database, sql`SELECT count(*) AS total_count ${source}`),
    ]);
    const has_more = rows.length > MAX_SYNC_PAGE_SIZE;
    const pageRows = rows.slice(0, MAX_SYNC_PAGE_SIZE);
    const lastRow = pageRows.at(-1);
    const pagingJson = JSON.stringify({
        has_more,
        next_since: lastRow?.cursor ?? query.since ?? null,
        next_after_id: has_more ? lastRow.id : null,
        ...counts,
    });
    const rowsJson = pageRows.map(row => row.row_json).join(",");
    return `{"rows":[${rowsJson}],${pagingJson.slice(1)}`;
};
