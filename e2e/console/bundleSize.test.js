import { gzipSync } from "node:zlib";
import { expect, test } from "./support/fixtures.js";

const MAX_FIRST_LOAD_BYTES = 250_000;

/** Returns the gzipped size of the JavaScript that `url` loads before any interaction. */
const measureScriptBytes = async (page, url) => {
    const responses = [];
    page.on("response", response => responses.push(response));
    await page.goto(url, { waitUntil: "networkidle" });
    await page.getByRole("heading", { level: 1 }).waitFor();
    const scripts = await Promise.all(
        responses
            .filter(response => response.url().endsWith(".js"))
            .map(response => response.body()),
    );
    return scripts.reduce((byteCount, script) => byteCount + gzipSync(script).length, 0);
};

for (const path of ["./", "register"]) {
    test(`loads ${path} within the size budget when signed out`, async ({ page }) => {
        expect(await measureScriptBytes(page, path)).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
    });
}

for (const path of ["./", "orders", "visits", "customers", "settings"]) {
    test(`loads ${path} within the size budget when signed in`, async ({ page, adminClient }) => {
        const url = `${adminClient.serverUrl}/console/${path}`;

        expect(await measureScriptBytes(page, url)).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
    });
}
