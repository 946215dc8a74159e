import { buffer } from "node:stream/consumers";
import { clickButton } from "./actions.js";

/** Runs `startDownload`, and returns the `name` and `bytes` of the file that the browser saves. */
export const captureDownload = async (page, startDownload) => {
    const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
    return {
        name: download.suggestedFilename(),
        bytes: await buffer(await download.createReadStream()),
    };
};

export const downloadFromMenu = async (page, buttonName, formatName = "CSV with commas") => {
    await clickButton(page, buttonName);
    return captureDownload(page, () => page.getByRole("menuitem", { name: formatName }).click());
};
