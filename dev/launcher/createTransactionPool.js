import pLimit from "p-limit";

const TRANSACTION_STATEMENTS = ["BEGIN", "COMMIT", "ROLLBACK"];

/**
 * Returns a stand-in for a pg pool that runs every query in the open `transaction`, one at a time.
 * It skips the caller's own transaction statements, so only the owner of `transaction` ends it.
 */
export const createTransactionPool = transaction => {
    const runExclusively = pLimit(1);
    const runQuery = async (statement, values) =>
        TRANSACTION_STATEMENTS.includes(statement)
            ? undefined
            : runExclusively(() => transaction.query(statement, values));
    return { query: runQuery, connect: async () => ({ query: runQuery, release: () => {} }) };
};
