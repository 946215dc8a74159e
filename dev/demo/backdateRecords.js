import sql from "sql-template-tag";

const MINUTES_SINCE_LAST_SYNC = { S01: 25, S02: 9, S03: 2, S04: 12, S05: 190 };

/** Moves the timestamps that the server took from its own clock to when each event took place. */
export const backdateRecords = async (database, distributorId, { registeredAt, now }) => {
    const statements = [
        sql`UPDATE distributors SET created_at = ${registeredAt} WHERE id = ${distributorId}`,
        sql`UPDATE admin_users SET created_at = ${registeredAt}
            WHERE distributor_id = ${distributorId}`,
        sql`UPDATE orders SET received_at = submitted_at WHERE distributor_id = ${distributorId}`,
        sql`UPDATE orders SET voided_at = submitted_at + interval '1 minute'
            WHERE distributor_id = ${distributorId} AND voided_at IS NOT NULL`,
        sql`UPDATE export_batches
            SET (created_at, downloaded_at) = (
                SELECT max(received_at), max(received_at) FROM orders
                WHERE export_batch_id = export_batches.id
            )
            WHERE distributor_id = ${distributorId}`,
        ...Object.entries(MINUTES_SINCE_LAST_SYNC).map(
            ([code, minuteCount]) => sql`UPDATE salespeople
                SET bound_at = ${registeredAt},
                    last_sync_at = greatest(
                        ${now}::timestamptz - make_interval(mins => ${minuteCount}),
                        (SELECT max(check_out_at) FROM visits WHERE salesperson_id = salespeople.id)
                    )
                WHERE distributor_id = ${distributorId} AND code = ${code}`,
        ),
    ];
    for (const statement of statements) {
        await database.query(statement);
    }
};
