import sql from "sql-template-tag";
import { queryRequiredRow, queryRow } from "./queries.js";
import { buildAssignments, buildInsertValues } from "./sqlFragments.js";

// The first argument of both functions comes from runMasterDataChange.
// `table` is `{ name, columns }`.

export const insertMasterDataRow = ({ transaction, distributor_id, updated_at }, table, values) =>
    queryRow(
        transaction,
        sql`INSERT INTO ${table.name} ${buildInsertValues({ ...values, distributor_id, updated_at })}
            RETURNING ${table.columns}`,
    );

export const updateMasterDataRow = (
    { transaction, distributor_id, updated_at },
    table,
    id,
    values,
) =>
    queryRequiredRow(
        transaction,
        sql`UPDATE ${table.name} SET ${buildAssignments({ ...values, updated_at })}
            WHERE id = ${id} AND distributor_id = ${distributor_id}
            RETURNING ${table.columns}`,
    );
