import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "@sambang/dev/chromium";

export default defineConfig({
    globalSetup: "./support/globalSetup.js",
    outputDir: "test-results",
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    workers: 2,
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 20_000 },
    use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 1366, height: 768 },
        locale: "en-US",
        // Far from Jakarta, so that a date shown in the browser's time zone fails a test.
        timezoneId: "America/Los_Angeles",
        contextOptions: { reducedMotion: "reduce" },
        screenshot: "only-on-failure",
    },
});
