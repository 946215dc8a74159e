import { spawnScript } from "./scriptProcess.js";
import { buildServerEnvironment } from "./serverEnvironment.js";

const LAUNCHER_URL = new URL("../launcher/main.js", import.meta.url);

/** Runs the script of `npm run dev` on free ports until the test of `testContext` ends. */
export const spawnLauncher = (testContext, databaseUrl, environment) => {
    const launcher = spawnScript(LAUNCHER_URL, buildServerEnvironment(databaseUrl, environment));
    testContext.after(() => launcher.stop());

    const waitUntilRunning = async () => {
        const output = await launcher.waitForOutput("Press Ctrl-C");
        return {
            output,
            serverUrl: output.match(/Console +(\S+)\/console\//)[1],
            previewUrl: output.match(/Phone preview +(\S+)/)[1],
        };
    };
    return { ...launcher, waitUntilRunning };
};
