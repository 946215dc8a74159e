import sql from "sql-template-tag";
import { createBatchedLookup } from "../database/batchedLookup.js";
import { queryRow } from "../database/queries.js";
import { generateToken, hashToken } from "./secrets.js";

const SESSION_TOKEN_EXPIRY = sql`now() + interval '1 hour'`;
const REFRESH_TOKEN_EXPIRY = sql`now() + interval '90 days'`;

const SESSION_COLUMNS = sql`
    device_sessions.id AS device_session_id, device_sessions.device_id, device_sessions.is_unbound,
    salespeople.id AS salesperson_id, salespeople.code AS salesperson_code,
    salespeople.distributor_id, salespeople.is_disabled`;

const findSessionByTokenHash = createBatchedLookup({
    name: "find_session_by_token_hash",
    inputColumns: sql`token_hash text`,
    query: sql`
        SELECT ${SESSION_COLUMNS}, session_tokens.expires_at <= now() AS is_expired
        FROM session_tokens
        JOIN device_sessions ON device_sessions.id = session_tokens.device_session_id
        JOIN salespeople ON salespeople.id = device_sessions.salesperson_id
        WHERE session_tokens.token_hash = decode(input.token_hash, 'hex')`,
});

export const findSessionByToken = (database, sessionToken) =>
    findSessionByTokenHash(database, { token_hash: hashToken(sessionToken).toString("hex") });

/** Locks the session until `transaction` ends, so that a sign-out cannot delete it meanwhile. */
export const lockSessionByRefreshToken = (transaction, refreshToken) =>
    queryRow(
        transaction,
        sql`SELECT ${SESSION_COLUMNS}, device_sessions.expires_at <= now() AS is_expired
            FROM device_sessions
            JOIN salespeople ON salespeople.id = device_sessions.salesperson_id
            WHERE device_sessions.refresh_token_hash = ${hashToken(refreshToken)}
            FOR NO KEY UPDATE OF device_sessions`,
    );

const issueSessionToken = async (transaction, deviceSessionId) => {
    const sessionToken = generateToken();
    await transaction.query(
        sql`INSERT INTO session_tokens (token_hash, device_session_id, expires_at)
            VALUES (${hashToken(sessionToken)}, ${deviceSessionId}, ${SESSION_TOKEN_EXPIRY})`,
    );
    return sessionToken;
};

export const createDeviceSession = async (transaction, salespersonId, deviceId) => {
    const refresh_token = generateToken();
    const { id } = await queryRow(
        transaction,
        sql`INSERT INTO device_sessions (salesperson_id, device_id, refresh_token_hash, expires_at)
            VALUES (${salespersonId}, ${deviceId}, ${hashToken(refresh_token)}, ${REFRESH_TOKEN_EXPIRY})
            RETURNING id`,
    );
    return { session_token: await issueSessionToken(transaction, id), refresh_token };
};

/** Extends the refresh token's life and returns a new session token. */
export const renewDeviceSession = async (transaction, deviceSessionId) => {
    await transaction.query(
        sql`UPDATE device_sessions SET expires_at = ${REFRESH_TOKEN_EXPIRY}
            WHERE id = ${deviceSessionId}`,
    );
    await transaction.query(
        sql`DELETE FROM session_tokens
            WHERE device_session_id = ${deviceSessionId} AND expires_at <= now()`,
    );
    return issueSessionToken(transaction, deviceSessionId);
};

export const deleteDeviceSession = (database, deviceSessionId) =>
    database.query(sql`DELETE FROM device_sessions WHERE id = ${deviceSessionId}`);

export const unbindDeviceSessions = (transaction, salespersonId) =>
    transaction.query(
        sql`UPDATE device_sessions SET is_unbound = true WHERE salesperson_id = ${salespersonId}`,
    );
