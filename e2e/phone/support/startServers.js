import { createTemporaryDatabase } from "@sambang/dev/databases";
import { spawnServer } from "@sambang/dev/testing/serverProcess";
import { runCommand } from "@sambang/server/commands/runCommand";

/** Spawns two servers on one temporary database. The upgraded one requires app version 1.10.0. */
export const startServers = () =>
    runCommand(async () => {
        const database = await createTemporaryDatabase();
        const server = await spawnServer(database.url, { MIN_APP_VERSION: "1.0.0" });
        const upgradedServer = await spawnServer(database.url, { MIN_APP_VERSION: "1.10.0" });

        process.env.TEST_SERVER_URL = server.url;
        process.env.TEST_UPGRADED_SERVER_URL = upgradedServer.url;
        globalThis.stopServers = async () => {
            await Promise.all([server.stop(), upgradedServer.stop()]);
            await database.drop();
        };
    });
