import pg from "pg";
import sql, { empty, join, raw } from "sql-template-tag";

const quoteIdentifier = name => raw(pg.escapeIdentifier(name));

/** Builds `(a, b) VALUES ($1, $2)` from `{ a, b }`. */
export const buildInsertValues = record =>
    sql`(${join(Object.keys(record).map(quoteIdentifier))}) VALUES (${join(Object.values(record))})`;

/** Builds `a = $1, b = $2` from `{ a, b }`. */
export const buildAssignments = record =>
    join(
        Object.entries(record).map(([column, value]) => sql`${quoteIdentifier(column)} = ${value}`),
    );

/** Builds `AND condition`, or nothing when the filter's `value` is undefined. */
export const buildFilter = (value, condition) =>
    value === undefined ? empty : sql`AND ${condition}`;

const escapeLikePattern = text => text.replace(/[\\%_]/g, "\\$&");

/** Builds a filter in which `expression` must contain every word of `search`, in any order. */
export const buildSearchFilter = (expression, search) => {
    if (!search) {
        return empty;
    }
    const patterns = search.split(/\s+/).map(word => `%${escapeLikePattern(word)}%`);
    return join(
        patterns.map(pattern => sql`AND (${expression}) ILIKE ${pattern}`),
        " ",
    );
};

/** Builds an ORDER BY list. `sortExpressions` maps each allowed `sort` to its SQL expression. */
export const buildOrderBy = (sortExpressions, { sort, direction }, idColumn = sql`id`) => {
    const keyword = direction === "desc" ? sql`DESC` : sql`ASC`;
    return sql`${sortExpressions[sort]} ${keyword}, ${idColumn} ${keyword}`;
};

/** Builds filters for the inclusive dates `from` and `to`, as calendar days of `timeZone`. */
export const buildDateRangeFilter = (column, { from, to }, timeZone) => sql`
    ${buildFilter(from, sql`${column} >= (${from}::date::timestamp AT TIME ZONE ${timeZone})`)}
    ${buildFilter(to, sql`${column} < ((${to}::date + 1)::timestamp AT TIME ZONE ${timeZone})`)}`;
