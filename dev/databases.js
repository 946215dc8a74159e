import { randomBytes } from "node:crypto";
import { OperatorError } from "@sambang/server/commands/runCommand";
import { connectDatabase } from "@sambang/server/database/connectDatabase";
import { readSettings } from "@sambang/server/settings";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/sambang_dev";
const INSUFFICIENT_PRIVILEGE_SQLSTATE = "42501";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

export const getDevelopmentDatabaseUrl = () =>
    readSettings({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL }).databaseUrl;

/** Returns the address of the database `name` on the development PostgreSQL server. */
export const buildDatabaseUrl = name => {
    const url = new URL(getDevelopmentDatabaseUrl());
    url.pathname = name;
    return url.href;
};

const runMaintenanceStatement = async statement => {
    const database = await connectDatabase(buildDatabaseUrl("postgres"));
    try {
        await database.query(statement);
    } finally {
        await database.end();
    }
};

const createDatabase = async name => {
    try {
        await runMaintenanceStatement(
            `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
        );
    } catch (error) {
        if (error.code !== INSUFFICIENT_PRIVILEGE_SQLSTATE) {
            throw error;
        }
        throw new OperatorError(
            `The PostgreSQL role in DATABASE_URL may not create the database ${name}. ` +
                'Run "ALTER ROLE <role> CREATEDB" as a superuser, or name another role in DATABASE_URL.',
        );
    }
};

/** Like connectDatabase, but first creates the database in `databaseUrl` if it does not exist. */
export const connectOrCreateDatabase = async databaseUrl => {
    try {
        return await connectDatabase(databaseUrl);
    } catch (error) {
        if (error.cause?.code !== UNKNOWN_DATABASE_SQLSTATE) {
            throw error;
        }
        await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
        return connectDatabase(databaseUrl);
    }
};

/** Creates an empty database, and returns its `url` and a function that drops it. */
export const createTemporaryDatabase = async () => {
    const name = `sambang_test_${randomBytes(6).toString("hex")}`;
    await createDatabase(name);
    return {
        url: buildDatabaseUrl(name),
        drop: () => runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
    };
};
