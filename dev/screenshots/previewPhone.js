import { join } from "node:path";
import { DEFAULT_TIME_ZONE } from "@sambang/domain/timeZones";
import { DEMO_OWNER_EMAIL, DEMO_PIN, DEMO_SALESPERSON_CODE } from "../logins.js";
import { signInAdmin } from "../testing/adminClient.js";

const SMALL_DISPLAY = { name: "360x640", viewport: { width: 360, height: 640 }, largeText: false };

// Scenes run on the last one.
const DISPLAYS = [
    { name: "412x915", viewport: { width: 412, height: 915 }, largeText: false },
    { ...SMALL_DISPLAY, name: "360x640-large-text", largeText: true },
    SMALL_DISPLAY,
];

const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

/** Runs in the page. Resolves once the fonts have loaded and 10 frames have changed nothing. */
const waitUntilStable = async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    while (stableFrameCount < 10) {
        const previousHtml = document.body.innerHTML;
        await new Promise(requestAnimationFrame);
        stableFrameCount = document.body.innerHTML === previousHtml ? stableFrameCount + 1 : 0;
    }
};

/** Runs in the page. */
const scrollToEnd = () =>
    [...document.querySelectorAll("div")]
        .filter(element => getComputedStyle(element).overflowY === "auto")
        .forEach(element => (element.scrollTop = element.scrollHeight));

/** Opens the preview's app with empty storage, and returns what a scene needs to drive it. */
export const openPreviewPhone = async (browser, { previewUrl, serverUrl, outputDirectory }) => {
    const page = await browser.newPage({
        viewport: SMALL_DISPLAY.viewport,
        deviceScaleFactor: 2,
        locale: "en-US",
        timezoneId: DEFAULT_TIME_ZONE,
    });
    page.on("pageerror", error => console.error(error));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await page.goto(`${previewUrl}/app.html`);

    const switches = {};
    const setSwitches = changes => {
        Object.assign(switches, changes);
        const fragment = Object.keys(switches)
            .filter(name => switches[name])
            .join("&");
        return page.evaluate(hash => (location.hash = hash), fragment);
    };

    /** `name` is the whole accessible name, or a regular expression. */
    const tapButton = name => page.getByRole("button", { name, exact: true }).first().click();

    const submitActivation = async ({ adminClient, salesperson }, pin = DEMO_PIN) => {
        await page.getByLabel("Distributor code").fill(adminClient.distributor.code);
        await page.getByLabel("Salesperson code").fill(salesperson.code);
        await page.getByLabel("Activation PIN").fill(pin);
        await tapButton("Activate");
    };

    const activateCompany = async company => {
        await submitActivation(company);
        await page.getByText("Orders today").waitFor();
    };

    const getDemoCompany = async () => {
        const adminClient = await signInAdmin(serverUrl, { email: DEMO_OWNER_EMAIL });
        const { rows } = await adminClient.get("/admin/salespeople", {
            search: DEMO_SALESPERSON_CODE,
        });
        await adminClient.resetDevice(rows[0]);
        return { adminClient, salesperson: rows[0] };
    };

    return {
        page,
        serverUrl,
        tapButton,
        openTab: name => page.getByRole("tab", { name }).click(),
        setAirplaneMode: airplaneMode => setSwitches({ airplaneMode }),
        submitActivation,
        activateCompany,
        getDemoCompany,

        /** Saves `<outputDirectory>/<display>/<name>.png` for each display. */
        captureScreen: async (name, { isScrolledToEnd = false } = {}) => {
            for (const display of DISPLAYS) {
                await page.setViewportSize(display.viewport);
                await setSwitches({ largeText: display.largeText });
                await page.evaluate(waitUntilStable);
                if (isScrolledToEnd) {
                    await page.evaluate(scrollToEnd);
                    await page.evaluate(waitUntilStable);
                }
                await page.screenshot({ path: join(outputDirectory, display.name, `${name}.png`) });
            }
        },
    };
};
