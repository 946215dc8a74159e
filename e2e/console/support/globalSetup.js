import { fileURLToPath } from "node:url";
import { createTemporaryDatabase } from "@sambang/dev/databases";
import { spawnServer } from "@sambang/dev/testing/serverProcess";
import { build } from "vite";

const VITE_CONFIG_PATH = fileURLToPath(new URL("../../../console/vite.config.js", import.meta.url));

/** Serves the production build from the real server, and returns the teardown function. */
export default async function startConsoleServer() {
    await build({ configFile: VITE_CONFIG_PATH, logLevel: "warn" });
    const database = await createTemporaryDatabase();
    try {
        const server = await spawnServer(database.url);
        // Playwright's workers inherit the environment.
        process.env.CONSOLE_SERVER_URL = server.url;
        process.env.CONSOLE_DATABASE_URL = database.url;
        return async () => {
            await server.stop();
            await database.drop();
        };
    } catch (error) {
        await database.drop();
        throw error;
    }
}
