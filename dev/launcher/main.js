import { runCommand } from "@sambang/server/commands/runCommand";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import closeWithGrace from "close-with-grace";
import { getDevelopmentDatabaseUrl } from "../databases.js";
import { formatStartMessage } from "./formatStartMessage.js";
import { prepareDatabase } from "./prepareDatabase.js";
import { startConsoleBuild } from "./startConsoleBuild.js";
import { startPreviewOnNextPort } from "./startPreviewOnNextPort.js";
import { stopWithParent } from "./stopWithParent.js";

if (process.env.npm_lifecycle_event === "dev") {
    stopWithParent();
}

await runCommand(async () => {
    const settings = readSettings({ ...process.env, DATABASE_URL: getDevelopmentDatabaseUrl() });
    const [{ hasDemoData }] = await Promise.all([prepareDatabase(settings), startConsoleBuild()]);
    const server = await startServer(settings);
    const preview = await startPreviewOnNextPort(server.url, settings.port);

    closeWithGrace({ logger: false }, async ({ err }) => {
        if (err) {
            console.error(err);
        }
        await preview.stop();
        await server.stop();
    });
    console.log(
        formatStartMessage({ serverUrl: server.url, previewUrl: preview.url, hasDemoData }),
    );
});
