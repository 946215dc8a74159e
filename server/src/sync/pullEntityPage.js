import { MAX_SYNC_PAGE_SIZE } from "@sambang/domain/limits";
import sql, { empty } from "sql-template-tag";
import { queryRow, queryRows } from "../database/queries.js";
import { buildFilter } from "../database/sqlFragments.js";
import { SYNC_ENTITIES } from "./syncEntities.js";

// PostgreSQL formats a timestamp faster than this process parses and serializes one.
const ISO_UPDATED_AT = sql`to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const buildCursorFilter = ({ since, after_id }) =>
    after_id
        ? sql`AND (updated_at, id) > (${since}, ${after_id})`
        : buildFilter(since, sql`updated_at > ${since}`);

/** Returns one page of `GET /sync`. */
export const pullEntityPage = async (database, phone, query) => {
    const {
        table,
        columns,
        filter = empty,
        convertRow,
    } = SYNC_ENTITIES[query.entity](phone, query);
    const source = sql`FROM ${table} WHERE distributor_id = ${phone.distributor_id} ${filter}`;
    const [rows, counts] = await Promise.all([
        queryRows(
            database,
            sql`SELECT id, ${columns}, ${ISO_UPDATED_AT} AS updated_at
                FROM (
                    SELECT * ${source} ${buildCursorFilter(query)}
                    ORDER BY updated_at, id LIMIT ${MAX_SYNC_PAGE_SIZE + 1}
                ) AS page
                ORDER BY page.updated_at, id`,
        ),
        query.since ? {} : queryRow(database, sql`SELECT count(*) AS total_count ${source}`),
    ]);
    const has_more = rows.length > MAX_SYNC_PAGE_SIZE;
    const pageRows = rows.slice(0, MAX_SYNC_PAGE_SIZE);
    const lastRow = pageRows.at(-1);
    return {
        rows: convertRow ? pageRows.map(convertRow) : pageRows,
        has_more,
        next_since: lastRow?.updated_at ?? query.since ?? null,
        next_after_id: has_more ? lastRow.id : null,
        ...counts,
    };
};
