import closeWithGrace from "close-with-grace";
import { runCommand } from "./commands/runCommand.js";
import { CONSOLE_NOT_BUILT_MESSAGE, isConsoleBuilt } from "./http/consolePages.js";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const SHUTDOWN_TIMEOUT_MS = 30_000;

await runCommand(async () => {
    const server = await startServer(readSettings(process.env));
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
        if (err) {
            console.error(err);
        }
        await server.stop();
    });
    console.log(`Sambang is listening on ${server.url}`);
    // Only a warning, because phones can sync without the console.
    if (!isConsoleBuilt()) {
        console.warn(CONSOLE_NOT_BUILT_MESSAGE);
    }
});
