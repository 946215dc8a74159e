import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import { createTemporaryDatabase } from "../databases.js";
import { runOperatorCommand } from "./operatorCommands.js";
import { buildServerEnvironment } from "./serverEnvironment.js";

// Everything that these functions create is removed after the calling test.

export const createTemporaryDirectory = async () => {
    const directory = await mkdtemp(path.join(tmpdir(), "sambang-test-"));
    after(() => rm(directory, { recursive: true }));
    return directory;
};

/** Runs `npm run backup` for a test server, and returns the file's path. */
export const createBackup = async ({ databaseUrl }) => {
    const filePath = path.join(await createTemporaryDirectory(), "sambang.dump");
    await runOperatorCommand("backup", [filePath], { DATABASE_URL: databaseUrl });
    return filePath;
};

/** Runs `npm run restore` into a temporary database, and starts the real server on it. */
export const startRestoredServer = async filePath => {
    const temporaryDatabase = await createTemporaryDatabase();
    let server = null;
    after(async () => {
        await server?.stop();
        await temporaryDatabase.drop();
    });
    await runOperatorCommand("restore", [filePath], { DATABASE_URL: temporaryDatabase.url });
    server = await startServer(readSettings(buildServerEnvironment(temporaryDatabase.url)));
    return { url: server.url, database: server.database, databaseUrl: temporaryDatabase.url };
};
