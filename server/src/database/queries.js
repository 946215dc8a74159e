import { ApiError, ErrorCode } from "@sambang/domain/errors";
import sql from "sql-template-tag";

export const queryRows = async (database, query) => (await database.query(query)).rows;

/** Returns the first row, or undefined. */
export const queryRow = async (database, query) => (await database.query(query)).rows[0];

/** Returns the first row, or throws NOT_FOUND. */
export const queryRequiredRow = async (database, query) => {
    const row = await queryRow(database, query);
    if (!row) {
        throw new ApiError(ErrorCode.NOT_FOUND);
    }
    return row;
};

/** Returns `{ rows, total_count }`. `source` is the FROM and WHERE clauses. */
export const queryPage = async (database, { columns, source, orderBy, page, page_size }) => {
    const [rows, { total_count }] = await Promise.all([
        queryRows(
            database,
            sql`SELECT ${columns} ${source}
                ORDER BY ${orderBy}
                LIMIT ${page_size} OFFSET ${(page - 1) * page_size}`,
        ),
        queryRow(database, sql`SELECT count(*) AS total_count ${source}`),
    ]);
    return { rows, total_count };
};

/** Names `query`, so that each connection plans it once. Its text must never vary. */
export const prepareQuery = (name, { text, values }) => ({ name, text, values });
