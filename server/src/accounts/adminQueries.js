import sql from "sql-template-tag";
import { hashSecret } from "../auth/secrets.js";
import { queryPage, queryRequiredRow, queryRow } from "../database/queries.js";
import { buildSearchFilter } from "../database/sqlFragments.js";

const ADMIN_COLUMNS = sql`admin_users.id, email, role, created_at`;
const ADMIN_TABLES = sql`admin_users JOIN auth_users ON auth_users.id = admin_users.auth_user_id`;

export const insertAdmin = async (database, distributorId, { email, password, role }) =>
    queryRow(
        database,
        sql`WITH auth_user AS (
                INSERT INTO auth_users (email, password_hash)
                VALUES (${email}, ${await hashSecret(password)})
                RETURNING id, email
            )
            INSERT INTO admin_users (distributor_id, auth_user_id, role)
            SELECT ${distributorId}, id, ${role} FROM auth_user
            RETURNING id, (SELECT email FROM auth_user), role, created_at`,
    );

/** Locks the account until `transaction` ends, so that its password cannot change meanwhile. */
export const lockAdminByEmail = (transaction, email) =>
    queryRow(
        transaction,
        sql`SELECT ${ADMIN_COLUMNS}, password_hash FROM ${ADMIN_TABLES}
            WHERE email = ${email}
            FOR NO KEY UPDATE OF auth_users`,
    );

export const listAdmins = (database, distributorId, query) =>
    queryPage(database, {
        ...query,
        columns: ADMIN_COLUMNS,
        source: sql`FROM ${ADMIN_TABLES}
            WHERE distributor_id = ${distributorId} ${buildSearchFilter(sql`email`, query.search)}`,
        orderBy: sql`role, email`,
    });

export const getStaffAccount = (database, distributorId, id) =>
    queryRequiredRow(
        database,
        sql`SELECT ${ADMIN_COLUMNS} FROM ${ADMIN_TABLES}
            WHERE admin_users.id = ${id} AND distributor_id = ${distributorId} AND role = 'staff'`,
    );

export const updatePasswordHash = (database, email, passwordHash) =>
    database.query(
        sql`UPDATE auth_users SET password_hash = ${passwordHash} WHERE email = ${email}`,
    );

/** The delete cascades to the account's sessions. */
export const deleteAdmin = (database, id) =>
    database.query(
        sql`DELETE FROM auth_users WHERE id = (SELECT auth_user_id FROM admin_users WHERE id = ${id})`,
    );
