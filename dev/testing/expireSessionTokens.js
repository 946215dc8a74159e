import sql from "sql-template-tag";

/** Expires the session tokens of `salesperson`. The refresh tokens stay valid. */
export const expireSessionTokens = (database, salesperson) =>
    database.query(
        sql`UPDATE session_tokens SET expires_at = now()
            FROM device_sessions
            WHERE device_sessions.id = device_session_id AND salesperson_id = ${salesperson.id}
                AND session_tokens.expires_at > now()`,
    );
