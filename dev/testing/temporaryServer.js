import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import closeWithGrace from "close-with-grace";
import { createTemporaryDatabase } from "../databases.js";
import { buildServerEnvironment } from "./serverEnvironment.js";

/** Runs a script's `work(server)` on a temporary database, which is dropped after Ctrl+C too. */
export const runWithTemporaryServer = async work => {
    const temporaryDatabase = await createTemporaryDatabase();
    const server = await startServer(readSettings(buildServerEnvironment(temporaryDatabase.url)));
    let cleanupPromise;
    const removeServer = () => {
        cleanupPromise ??= server.stop().then(temporaryDatabase.drop);
        return cleanupPromise;
    };
    const signalHandlers = closeWithGrace({ delay: false }, removeServer);
    try {
        return await work({ ...server, databaseUrl: temporaryDatabase.url });
    } finally {
        await removeServer();
        signalHandlers.uninstall();
    }
};
