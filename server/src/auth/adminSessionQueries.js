import sql from "sql-template-tag";
import { DISTRIBUTOR_COLUMNS } from "../accounts/distributorQueries.js";
import { prepareQuery, queryRow } from "../database/queries.js";
import { generateToken, hashToken } from "./secrets.js";

export const ADMIN_SESSION_SECONDS = 14 * 24 * 60 * 60;

/** Returns the token of a new session, and deletes the admin's expired ones. */
export const createAdminSession = async (database, adminId) => {
    const token = generateToken();
    await database.query(
        sql`DELETE FROM admin_sessions WHERE admin_user_id = ${adminId} AND expires_at <= now()`,
    );
    await database.query(
        sql`INSERT INTO admin_sessions (token_hash, admin_user_id, expires_at)
            VALUES (${hashToken(token)}, ${adminId},
                now() + make_interval(secs => ${ADMIN_SESSION_SECONDS}))`,
    );
    return token;
};

/** Returns `{ admin, distributor }` for an unexpired `token`, or undefined. */
export const findAdminSession = async (database, token) => {
    const row = await queryRow(
        database,
        prepareQuery(
            "find_admin_session",
            sql`SELECT ${DISTRIBUTOR_COLUMNS},
                    json_build_object('id', admin_users.id, 'email', email, 'role', role) AS admin
                FROM admin_sessions
                JOIN admin_users ON admin_users.id = admin_sessions.admin_user_id
                JOIN auth_users ON auth_users.id = admin_users.auth_user_id
                JOIN distributors ON distributors.id = admin_users.distributor_id
                WHERE token_hash = ${hashToken(token)} AND expires_at > now()`,
        ),
    );
    if (!row) {
        return undefined;
    }
    const { admin, ...distributor } = row;
    return { admin, distributor };
};

export const deleteAdminSession = (database, token) =>
    database.query(sql`DELETE FROM admin_sessions WHERE token_hash = ${hashToken(token)}`);

export const deleteAllAdminSessions = (database, adminId) =>
    database.query(sql`DELETE FROM admin_sessions WHERE admin_user_id = ${adminId}`);
