import { buildApp } from "./app.js";
import { OperatorError } from "./commands/runCommand.js";
import { connectDatabase } from "./database/connectDatabase.js";
import { migrateDatabase } from "./database/migrateDatabase.js";

const listenOnPort = async (app, { host, port }) => {
    try {
        return await app.listen({ host, port });
    } catch (error) {
        if (!error.syscall) {
            throw error;
        }
        throw new OperatorError(
            `Cannot listen on ${host}:${port} (${error.code}). ` +
                "Stop the program that uses this port, or set PORT and HOST to a free address.",
        );
    }
};

/** Connects, migrates and listens. `stop` waits for running requests and then disconnects. */
export const startServer = async settings => {
    const database = await connectDatabase(settings.databaseUrl);
    await migrateDatabase(database);
    const app = await buildApp({ database, settings });
    const url = await listenOnPort(app, settings);
    return {
        url,
        database,
        stop: async () => {
            // close() ends only idle connections. This ends a busy one after its response.
            app.server.keepAliveTimeout = 1;
            await app.close();
            await database.end();
        },
    };
};
