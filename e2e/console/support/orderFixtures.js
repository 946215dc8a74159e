import { buffer } from "node:stream/consumers";
import { addOrderBuilders } from "@sambang/dev/testing/orderCompany";
import { test as consoleTest } from "./fixtures.js";

/** Adds `orderCompany`: the signed-in `company`, with functions that post its orders. */
export const test = consoleTest.extend({
    orderCompany: async ({ company }, use) => use(await addOrderBuilders(company)),
});

export const getOrderLinks = page => page.getByRole("link", { name: /-SP-\d{8}-/ });

/** Runs `startDownload`, and returns the `name` and `bytes` of the file that the browser saves. */
export const captureDownload = async (page, startDownload) => {
    const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
    return {
        name: download.suggestedFilename(),
        bytes: await buffer(await download.createReadStream()),
    };
};

export const downloadFromMenu = async (page, buttonName, formatName = "CSV with commas") => {
    await page.getByRole("button", { name: buttonName, exact: true }).click();
    return captureDownload(page, () => page.getByRole("menuitem", { name: formatName }).click());
};
