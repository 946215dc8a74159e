import { buildApp } from "@sambang/server/app";
import { migrateDatabase } from "@sambang/server/database/migrateDatabase";
import { queryRow, queryRows } from "@sambang/server/database/queries";
import { runTransaction } from "@sambang/server/database/transactions";
import { readSettings } from "@sambang/server/settings";
import sql from "sql-template-tag";
import { connectOrCreateDatabase } from "../databases.js";
import { loadDemoData } from "../demo/loadDemoData.js";
import { DEMO_DISTRIBUTOR_CODE } from "../logins.js";
import { buildServerEnvironment } from "../testing/serverEnvironment.js";
import { createTransactionPool } from "./createTransactionPool.js";

/**
 * Returns this machine's time zone, so that the console and the phone preview agree on "today".
 * When PostgreSQL lacks Node's name for it, returns another zone with the same UTC offset.
 */
const findLocalTimeZone = async database => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const row = await queryRow(
        database,
        sql`SELECT name FROM pg_timezone_names
            WHERE utc_offset = make_interval(mins => ${-new Date().getTimezoneOffset()})
                AND name ~ '^(UTC$|[A-Z][a-z]+/)'
            ORDER BY name = ${timeZone} DESC, name
            LIMIT 1`,
    );
    return row?.name;
};

/** Loads the demo through a private server that runs all of its queries in `transaction`. */
const loadDemoInTransaction = async (transaction, databaseUrl) => {
    const database = createTransactionPool(transaction);
    const settings = readSettings(buildServerEnvironment(databaseUrl));
    const app = await buildApp({ database, settings });
    try {
        const url = await app.listen({ host: settings.host, port: settings.port });
        await loadDemoData({ url, database }, { timeZone: await findLocalTimeZone(database) });
    } finally {
        await app.close();
    }
};

/**
 * Creates and migrates the database, and loads the demo if it holds no distributor. The load is one
 * transaction, so an interrupted one leaves nothing behind. Returns `{ hasDemoData }`.
 */
export const prepareDatabase = async ({ databaseUrl }) => {
    const database = await connectOrCreateDatabase(databaseUrl);
    await migrateDatabase(database);
    const hasDemoData = await runTransaction(database, async transaction => {
        // Blocks a registration, or a second launcher, between the check and the commit.
        await transaction.query("LOCK TABLE distributors IN SHARE ROW EXCLUSIVE MODE");
        const distributors = await queryRows(transaction, sql`SELECT code FROM distributors`);
        if (distributors.length > 0) {
            return distributors.some(({ code }) => code === DEMO_DISTRIBUTOR_CODE);
        }
        console.log("Loading the demo data…");
        await loadDemoInTransaction(transaction, databaseUrl);
        return true;
    });
    await database.end();
    return { hasDemoData };
};
