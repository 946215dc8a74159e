import path from "node:path";
import { chromium } from "@playwright/test";
import { OperatorError, runCommand } from "@sambang/server/commands/runCommand";
import { readSettings } from "@sambang/server/settings";
import { startServer } from "@sambang/server/startServer";
import { build } from "vite";
import { getChromiumLaunchOptions } from "../chromium.js";
import { createTemporaryDatabase } from "../databases.js";
import { loadDemoData } from "../demo/loadDemoData.js";
import { DEMO_OWNER_EMAIL } from "../logins.js";
import { registerDistributor, signInAdmin } from "../testing/adminClient.js";
import { buildServerEnvironment } from "../testing/serverEnvironment.js";
import { createCompanyWithPhone } from "../testing/testCompany.js";

const USAGE = "Usage: node dev/screenshots/captureConsole.js <output_directory> [name_pattern]";
const VITE_CONFIG_PATH = path.join(import.meta.dirname, "../../console/vite.config.js");

const VIEWPORTS = { laptop: { width: 1366, height: 768 }, phone: { width: 390, height: 844 } };

const PAGE_PATHS = {
    dashboard: "",
    orders: "orders",
    "order-print": "orders/print",
    exports: "orders/exports",
    visits: "visits",
    "route-customers": "visits?tab=route",
    customers: "customers",
    products: "products",
    "price-lists": "price-lists",
    salespeople: "salespeople",
    news: "news",
    ads: "ads",
    settings: "settings",
};

// These pages load no records, so they have one state.
const IMPORT_PAGE_PATHS = {
    "customer-import": "customers/import",
    "product-import": "products/import",
    "price-import": "price-lists/import",
};

/** Creates the distributors of each state, and returns one entry per page and state. */
const createScenes = async server => {
    await loadDemoData(server);
    const demoClient = await signInAdmin(server.url, { email: DEMO_OWNER_EMAIL });
    const newClient = await registerDistributor(server.url);
    const { adminClient: setUpClient } = await createCompanyWithPhone(server.url);

    const [order] = await demoClient.listOrders();
    const [priceList] = (await demoClient.get("/admin/price-lists")).rows;
    const demoPaths = {
        ...PAGE_PATHS,
        "dashboard-month": "?period=month",
        "order-detail": `orders/${order.id}`,
        "price-list-detail": `price-lists/${priceList.id}`,
    };

    const buildScenes = (state, adminClient, pathsByName) =>
        Object.entries(pathsByName).map(([name, pagePath]) => ({
            name: `${name}-${state}`,
            url: `${server.url}/console/${pagePath}`,
            headers: adminClient?.headers,
            isFailing: state === "failing",
        }));
    return [
        ...buildScenes("empty", null, { register: "register", "sign-in": "sign-in" }),
        ...buildScenes("empty", newClient, { ...PAGE_PATHS, ...IMPORT_PAGE_PATHS }),
        ...buildScenes("empty", setUpClient, { "dashboard-after-setup": "" }),
        ...buildScenes("filled", demoClient, demoPaths),
        ...buildScenes("failing", demoClient, demoPaths),
    ];
};

const isDataRequest = ({ pathname }) =>
    pathname.startsWith("/admin/") && pathname !== "/admin/session";

const captureScene = async (browser, scene, viewport, filePath) => {
    const page = await browser.newPage({
        viewport,
        locale: "en-US",
        reducedMotion: "reduce",
        extraHTTPHeaders: scene.headers,
    });
    if (scene.isFailing) {
        await page.route(isDataRequest, route => route.abort());
    }
    await page.goto(scene.url, { waitUntil: "networkidle" });
    await page.getByRole("status", { name: "Loading" }).first().waitFor({ state: "detached" });
    await page.screenshot({ path: filePath, animations: "disabled" });
    await page.close();
};

const captureScenes = async (scenes, outputDirectory) => {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    try {
        for (const scene of scenes) {
            for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
                const filePath = path.join(outputDirectory, `${scene.name}-${viewportName}.png`);
                await captureScene(browser, scene, viewport, filePath);
                console.log(filePath);
            }
        }
    } finally {
        await browser.close();
    }
};

await runCommand(async () => {
    const [outputDirectory, namePattern = ""] = process.argv.slice(2);
    if (!outputDirectory) {
        throw new OperatorError(USAGE);
    }
    await build({ configFile: VITE_CONFIG_PATH, logLevel: "warn" });
    const database = await createTemporaryDatabase();
    let server;
    try {
        server = await startServer(readSettings(buildServerEnvironment(database.url)));
        const scenes = (await createScenes(server)).filter(({ name }) => name.match(namePattern));
        await captureScenes(scenes, outputDirectory);
    } finally {
        await server?.stop();
        await database.drop();
    }
});
