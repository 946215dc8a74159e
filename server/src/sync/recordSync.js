import sql from "sql-template-tag";
import { prepareQuery, queryRow } from "../database/queries.js";

/** Stores the phone's last sync time and version, and returns `{ data_version, data_epoch }`. */
export const recordSync = (database, phone, appVersion) =>
    queryRow(
        database,
        prepareQuery(
            "record_sync",
            sql`UPDATE salespeople
                SET last_sync_at = now(), app_version = coalesce(${appVersion}, app_version)
                WHERE id = ${phone.salesperson_id}
                RETURNING
                    (SELECT data_updated_at FROM distributors WHERE id = distributor_id)
                        AS data_version,
                    (SELECT data_epoch FROM database_state)`,
        ),
    );
