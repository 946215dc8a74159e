import { readdir } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { OperatorError, runCommand } from "@sambang/server/commands/runCommand";
import { getChromiumLaunchOptions } from "../chromium.js";
import { loadDemoData } from "../demo/loadDemoData.js";
import { startPreview } from "../preview/startPreview.js";
import { runWithTemporaryServer } from "../testing/temporaryServer.js";
import { openPreviewPhone } from "./previewPhone.js";

const USAGE = "Usage: node dev/screenshots/capturePhone.js <output directory> [scene pattern]";
const SCENES_URL = new URL("phoneScenes/", import.meta.url);

/** Each export of each file in phoneScenes/ is a scene: a function of a newly installed phone. */
const listScenes = async () => {
    const scenes = [];
    for (const fileName of await readdir(SCENES_URL)) {
        const sceneModule = await import(new URL(fileName, SCENES_URL));
        for (const [exportName, runScene] of Object.entries(sceneModule)) {
            scenes.push({ name: `${fileName} ${exportName}`, runScene });
        }
    }
    return scenes;
};

const captureScenes = async (server, scenes, outputDirectory) => {
    await loadDemoData(server);
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const preview = await startPreview({ serverUrl: server.url });
    try {
        for (const { name, runScene } of scenes) {
            console.log(name);
            const phone = await openPreviewPhone(browser, {
                previewUrl: preview.url,
                serverUrl: server.url,
                outputDirectory,
            });
            await runScene(phone);
            await phone.page.close();
        }
    } finally {
        await browser.close();
        await preview.stop();
    }
};

await runCommand(async () => {
    const [outputDirectory, pattern = ""] = process.argv.slice(2);
    const allScenes = await listScenes();
    const scenes = allScenes.filter(({ name }) => new RegExp(pattern, "i").test(name));
    if (!outputDirectory || scenes.length === 0) {
        const sceneNames = allScenes.map(({ name }) => `  ${name}`);
        throw new OperatorError([USAGE, "Scenes:", ...sceneNames].join("\n"));
    }
    await runWithTemporaryServer(server => captureScenes(server, scenes, outputDirectory));
});
