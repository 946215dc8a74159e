import sql from "sql-template-tag";

/** Sets the activation and last sync of `salesperson` to `interval` ago, such as "3 hours". */
export const backdateLastSync = (database, salesperson, interval) =>
    database.query(
        sql`UPDATE salespeople
            SET bound_at = now() - ${interval}::interval, last_sync_at = now() - ${interval}::interval
            WHERE id = ${salesperson.id}`,
    );
