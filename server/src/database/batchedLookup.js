import DataLoader from "dataloader";
import sql from "sql-template-tag";
import { prepareQuery, queryRows } from "./queries.js";

// Requests arrive in separate I/O callbacks, and setImmediate runs after all that are ready.
const LOADER_OPTIONS = {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: runBatch => setImmediate(runBatch),
};

/**
 * Returns `findRow(database, input)`, which resolves to the one row of `query` as JSON, or null.
 * `query` reads the fields that `inputColumns` declares as `input.<name>`. Simultaneous calls share
 * one round trip, so an `input` must be valid: one that PostgreSQL refuses fails them all.
 */
export const createBatchedLookup = ({ name, inputColumns, query }) => {
    const loadersByDatabase = new WeakMap();

    const queryBatch = async (database, inputs) => {
        const batchQuery = sql`
            SELECT (SELECT to_json(result) FROM (${query}) AS result) AS result
            FROM ROWS FROM (json_to_recordset(${JSON.stringify(inputs)}) AS (${inputColumns}))
                WITH ORDINALITY AS input
            ORDER BY ordinality`;
        const rows = await queryRows(database, prepareQuery(name, batchQuery));
        return rows.map(row => row.result);
    };

    return (database, input) => {
        if (!loadersByDatabase.has(database)) {
            loadersByDatabase.set(
                database,
                new DataLoader(inputs => queryBatch(database, inputs), LOADER_OPTIONS),
            );
        }
        return loadersByDatabase.get(database).load(input);
    };
};
