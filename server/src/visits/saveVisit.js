import { createFieldError } from "@sambang/domain/errors";
import sql from "sql-template-tag";
import { prepareQuery, queryRow } from "../database/queries.js";

const upsertVisit = (database, { distributor_id, salesperson_id }, visit) =>
    database.query(
        prepareQuery(
            "upsert_visit",
            sql`INSERT INTO visits (
                    id, distributor_id, salesperson_id, customer_id, check_in_at, check_out_at,
                    outcome, no_order_reason, note
                )
                SELECT ${visit.id}, distributor_id, ${salesperson_id}, id, ${visit.check_in_at},
                    ${visit.check_out_at}, ${visit.outcome}, ${visit.no_order_reason}, ${visit.note}
                FROM customers WHERE id = ${visit.customer_id} AND distributor_id = ${distributor_id}
                ON CONFLICT (id) DO UPDATE
                SET check_out_at = excluded.check_out_at, outcome = excluded.outcome,
                    no_order_reason = excluded.no_order_reason, note = excluded.note
                WHERE visits.salesperson_id = excluded.salesperson_id AND visits.outcome = 'open'`,
        ),
    );

/** Stores a new visit or updates an open one. An ended visit stays as it is. */
export const saveVisit = async (database, phone, visit) => {
    const { rowCount } = await upsertVisit(database, phone, visit);
    if (rowCount > 0) {
        return;
    }
    const storedVisit = await queryRow(
        database,
        sql`SELECT salesperson_id FROM visits WHERE id = ${visit.id}`,
    );
    if (!storedVisit) {
        throw createFieldError("customer_id", "This customer is not in the office's list.");
    }
    if (storedVisit.salesperson_id !== phone.salesperson_id) {
        throw createFieldError("id", "id cannot be used for this visit");
    }
};
