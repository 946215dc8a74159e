import { randomBytes } from "node:crypto";
import { connectDatabase } from "@sambang/server/database/connectDatabase";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/sambang_dev";

export const getDevelopmentDatabaseUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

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

export const createDatabase = name =>
    runMaintenanceStatement(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );

/** Creates an empty database, and returns its `url` and a function that drops it. */
export const createTemporaryDatabase = async () => {
    const name = `sambang_test_${randomBytes(6).toString("hex")}`;
    await createDatabase(name);
    return {
        url: buildDatabaseUrl(name),
        drop: () => runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
    };
};
