import { after } from "node:test";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import { createTemporaryDatabase } from "../databases.js";
import { buildServerEnvironment } from "./serverEnvironment.js";

/**
 * Starts the real server in this process, on a temporary database, for `node --test`. Both are
 * removed after the calling test, or after the file when called at its top level.
 */
export const startTestServer = async environment => {
    const temporaryDatabase = await createTemporaryDatabase();
    const settings = readSettings(buildServerEnvironment(temporaryDatabase.url, environment));
    const { url, database, stop } = await startServer(settings);
    after(async () => {
        await stop();
        await temporaryDatabase.drop();
    });
    return { url, database, databaseUrl: temporaryDatabase.url };
};
