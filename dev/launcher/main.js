import { runCommand } from "@sambang/server/commands/runCommand";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import closeWithGrace from "close-with-grace";
import { getDevelopmentDatabaseUrl } from "../databases.js";
import { startPreview } from "../preview/startPreview.js";
import { assertPortFree } from "./assertPortFree.js";
import { formatStartMessage } from "./formatStartMessage.js";
import { prepareDatabase } from "./prepareDatabase.js";
import { startConsoleBuild } from "./startConsoleBuild.js";
import { stopWithParent } from "./stopWithParent.js";

if (process.env.npm_lifecycle_event === "dev") {
    stopWithParent();
}

await runCommand(async () => {
    const settings = readSettings({ ...process.env, DATABASE_URL: getDevelopmentDatabaseUrl() });
    const previewPort = settings.port === 0 ? 0 : settings.port + 1;
    await assertPortFree(settings.host, settings.port);
    await assertPortFree(settings.host, previewPort);

    const [{ hasDemoData }] = await Promise.all([prepareDatabase(settings), startConsoleBuild()]);
    const server = await startServer(settings);
    const preview = await startPreview({ serverUrl: server.url, port: previewPort });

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
