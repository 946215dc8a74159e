import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ORDER_FLAG_LABELS, OrderFlag } from "@sambang/domain/orderFlags";
import { connectDatabase } from "../database/connectDatabase.js";
import { queryRow } from "../database/queries.js";
import { readSettings } from "../settings.js";
import { parseFileArgument } from "./fileArgument.js";
import { runDatabaseProgram, runProgram } from "./postgresPrograms.js";
import { OperatorError, runCommand } from "./runCommand.js";

const FINISH_SCRIPT_PATH = path.join(import.meta.dirname, "finishRestore.sql");

const assertDatabaseEmpty = async databaseUrl => {
    const database = await connectDatabase(databaseUrl);
    const table = await queryRow(database, "SELECT relid FROM pg_stat_user_tables LIMIT 1");
    await database.end();
    if (table) {
        throw new OperatorError(
            "The database in DATABASE_URL already has tables, and a restore never overwrites data. " +
                "Create an empty database with createdb, and name that one in DATABASE_URL.",
        );
    }
};

// pg_restore cannot add statements to its transaction, so psql runs its script and ours in one.
const restoreDump = async (databaseUrl, filePath) => {
    const scriptDirectory = await mkdtemp(path.join(tmpdir(), "sambang-restore-"));
    const scriptPath = path.join(scriptDirectory, "restore.sql");
    try {
        await runProgram("pg_restore", [
            "--no-owner",
            "--no-privileges",
            "--no-comments",
            `--file=${scriptPath}`,
            filePath,
        ]);
        await runDatabaseProgram(databaseUrl, "psql", [
            "--no-psqlrc",
            "--single-transaction",
            "--set=ON_ERROR_STOP=on",
            `--set=restored_flag=${OrderFlag.RESTORED}`,
            `--file=${scriptPath}`,
            `--file=${FINISH_SCRIPT_PATH}`,
        ]);
    } finally {
        await rm(scriptDirectory, { recursive: true });
    }
};

await runCommand(async () => {
    const filePath = parseFileArgument("restore");
    const { databaseUrl } = readSettings(process.env);
    await assertDatabaseEmpty(databaseUrl);
    await restoreDump(databaseUrl, filePath);
    console.log(
        `Restored ${filePath}. Start the server with this DATABASE_URL.\n` +
            "Phones send their newer orders again at their next sync. Orders flagged " +
            `"${ORDER_FLAG_LABELS[OrderFlag.RESTORED]}" may have been exported already.\n` +
            "The office must repeat its changes since the backup: see docs/deployment.md.",
    );
});
