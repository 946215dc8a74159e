import pg from "pg";
import { OperatorError } from "../commands/runCommand.js";

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg returns bigint and numeric as strings, and date as a Date at local midnight.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const LOGIN_FIX = "Correct the user name and password in DATABASE_URL.";
const FIXES_BY_SQLSTATE = {
    28000: LOGIN_FIX,
    "28P01": LOGIN_FIX,
    "3D000": "Create that database, or name another in DATABASE_URL.",
};
const DEFAULT_FIX = "Start PostgreSQL, or set DATABASE_URL to its address.";

const createConnectionError = (databaseUrl, error) => {
    const { host, pathname } = new URL(databaseUrl);
    const fix = FIXES_BY_SQLSTATE[error.code] ?? DEFAULT_FIX;
    return new OperatorError(
        `Cannot connect to PostgreSQL at ${host}${pathname}: ${error.message || error.code}. ${fix}`,
        { cause: error },
    );
};

// A dropped connection fails its running query, and the pool replaces it. It also emits "error",
// which ends the process unless the event has a listener.
const ignoreDroppedConnection = () => {};

/** Returns a connection pool, after checking that PostgreSQL accepts the login. */
export const connectDatabase = async databaseUrl => {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: MAX_CONNECTIONS,
        keepAlive: true,
        types,
        // JIT compilation takes longer than any of this server's queries.
        options: "-c jit=off",
    });
    pool.on("error", ignoreDroppedConnection);
    pool.on("connect", client => client.on("error", ignoreDroppedConnection));
    try {
        await pool.query("SELECT 1");
    } catch (error) {
        await pool.end();
        throw createConnectionError(databaseUrl, error);
    }
    return pool;
};
