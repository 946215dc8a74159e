import path from "node:path";
import { runner } from "node-pg-migrate";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

/** Applies pending migrations. A second process waits for the first one to finish. */
export const migrateDatabase = async database => {
    const client = await database.connect();
    try {
        await runner({
            dbClient: client,
            dir: MIGRATIONS_DIRECTORY,
            direction: "up",
            migrationsTable: "schema_migrations",
            advisoryLockMode: "wait",
            singleTransaction: true,
            logger: { info: () => {}, warn: console.warn, error: console.error },
        });
    } finally {
        client.release();
    }
};
