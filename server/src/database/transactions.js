import sql from "sql-template-tag";
import { queryRow } from "./queries.js";

/** Runs `work(transaction)`, and commits unless it throws. */
export const runTransaction = async (database, work) => {
    const transaction = await database.connect();
    try {
        await transaction.query("BEGIN");
        const result = await work(transaction);
        await transaction.query("COMMIT");
        return result;
    } catch (error) {
        await transaction.query("ROLLBACK");
        throw error;
    } finally {
        transaction.release();
    }
};

/**
 * Runs `work({ transaction, distributor_id, updated_at })` for a change that phones pull. `work`
 * must write `updated_at` to every row that it changes.
 *
 * Advancing `data_updated_at` locks the distributor's row until commit, so timestamps are in commit
 * order and a pull's cursor never passes a row that commits later.
 */
export const runMasterDataChange = (database, distributor_id, work) =>
    runTransaction(database, async transaction => {
        const { data_updated_at } = await queryRow(
            transaction,
            sql`UPDATE distributors
                SET data_updated_at = greatest(clock_timestamp(), data_updated_at + '1 ms')
                WHERE id = ${distributor_id}
                RETURNING data_updated_at`,
        );
        return work({ transaction, distributor_id, updated_at: data_updated_at });
    });
