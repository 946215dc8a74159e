import { rename, rm, writeFile } from "node:fs/promises";
import { nanoid } from "nanoid";
import { connectDatabase } from "../database/connectDatabase.js";
import { queryRow } from "../database/queries.js";
import { readSettings } from "../settings.js";
import { parseFileArgument } from "./fileArgument.js";
import { runDatabaseProgram } from "./postgresPrograms.js";
import { OperatorError, runCommand } from "./runCommand.js";

// A backup holds every customer, order and password hash.
const OWNER_ONLY_MODE = 0o600;

const hasDistributors = async databaseUrl => {
    const database = await connectDatabase(databaseUrl);
    const { table } = await queryRow(database, "SELECT to_regclass('distributors') AS table");
    const distributor = table && (await queryRow(database, "SELECT id FROM distributors LIMIT 1"));
    await database.end();
    return Boolean(distributor);
};

/** Replaces `filePath` only with a complete dump. */
const writeDump = async (databaseUrl, filePath) => {
    const partialPath = `${filePath}.${nanoid()}.partial`;
    try {
        await writeFile(partialPath, "", { mode: OWNER_ONLY_MODE });
        await runDatabaseProgram(databaseUrl, "pg_dump", [
            "--format=custom",
            `--file=${partialPath}`,
        ]);
        await rename(partialPath, filePath);
    } catch (error) {
        await rm(partialPath, { force: true });
        throw new OperatorError(`Cannot write the backup ${filePath}: ${error.message}`, {
            cause: error,
        });
    }
};

await runCommand(async () => {
    const filePath = parseFileArgument("backup");
    const { databaseUrl } = readSettings(process.env);
    // After a database is lost, a scheduled backup must not replace the last good file.
    if (!(await hasDistributors(databaseUrl))) {
        throw new OperatorError(
            "The database in DATABASE_URL has no distributor, so there is nothing to back up.",
        );
    }
    await writeDump(databaseUrl, filePath);
    console.log(`Wrote the backup ${filePath}`);
});
