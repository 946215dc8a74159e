import { createFieldError } from "@sambang/domain/errors";
import { DISTRIBUTOR_CODE_LENGTH } from "@sambang/domain/limits";
import { customAlphabet } from "nanoid";
import sql from "sql-template-tag";
import { queryRow } from "../database/queries.js";
import { buildAssignments } from "../database/sqlFragments.js";

const INVALID_PARAMETER_SQLSTATE = "22023";

// The code is read aloud and typed on phones, so it has no 0, 1, I, L or O.
const generateDistributorCode = customAlphabet(
    "23456789ABCDEFGHJKMNPQRSTUVWXYZ",
    DISTRIBUTOR_CODE_LENGTH,
);

export const DISTRIBUTOR_COLUMNS = sql`
    distributors.id, distributors.code, distributors.name, distributors.time_zone,
    distributors.max_discount_pct, distributors.created_at`;

// PostgreSQL's time zone database can lack a name that Node's has.
const assertTimeZoneSupported = async (database, timeZone) => {
    try {
        await database.query(sql`SELECT now() AT TIME ZONE ${timeZone}`);
    } catch (error) {
        if (error.code === INVALID_PARAMETER_SQLSTATE) {
            throw createFieldError("time_zone", "This time zone is not available. Choose another.");
        }
        throw error;
    }
};

export const findDistributor = (database, id) =>
    queryRow(database, sql`SELECT ${DISTRIBUTOR_COLUMNS} FROM distributors WHERE id = ${id}`);

export const insertDistributor = async (database, { name, time_zone }) => {
    await assertTimeZoneSupported(database, time_zone);
    let distributor;
    while (!distributor) {
        distributor = await queryRow(
            database,
            sql`INSERT INTO distributors (code, name, time_zone)
                VALUES (${generateDistributorCode()}, ${name}, ${time_zone})
                ON CONFLICT (code) DO NOTHING
                RETURNING ${DISTRIBUTOR_COLUMNS}`,
        );
    }
    return distributor;
};

export const updateDistributor = async (database, id, values) => {
    if (values.time_zone) {
        await assertTimeZoneSupported(database, values.time_zone);
    }
    return queryRow(
        database,
        sql`UPDATE distributors SET ${buildAssignments(values)}
            WHERE id = ${id}
            RETURNING ${DISTRIBUTOR_COLUMNS}`,
    );
};
