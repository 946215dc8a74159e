import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createAd, createNews } from "@sambang/dev/testing/announcements";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import { failRequests } from "./support/actions.js";
import { expect, PHONE_VIEWPORT, signInPage } from "./support/fixtures.js";
import { test } from "./support/orderFixtures.js";

const LONG_WORD = "W".repeat(60);

const LIST_PAGES = [
    { path: "orders", apiPath: "/admin/orders", emptyText: "No orders yet today" },
    { path: "orders/print", apiPath: "/admin/orders/print", emptyText: "Nothing to print" },
    { path: "orders/exports", apiPath: "/admin/export-batches", emptyText: "No exports yet" },
    { path: "news", apiPath: "/admin/news", emptyText: "No news yet" },
    { path: "ads", apiPath: "/admin/ads", emptyText: "No ads yet" },
];

const FILLED_PATHS = [
    "orders?dates=all&is_flagged=true",
    "orders/:id",
    "orders/print?id=:id",
    "orders/print?dates=all",
    "orders/exports",
    "news",
    "ads",
];

const openFilledPage = async (page, orderCompany, path) => {
    const { adminClient, customer } = orderCompany;
    await adminClient.updateCustomer(customer, { name: LONG_WORD });
    const order = await orderCompany.postFlaggedOrder();
    await orderCompany.createExportBatch();
    await createNews(adminClient, { title: LONG_WORD });
    await createAd(adminClient, { title: LONG_WORD });
    await page.goto(path.replace(":id", order.id));
    await expect(page.getByRole("table")).toBeVisible();
};

test.describe("with no data", () => {
    test.beforeEach(async ({ page, serverUrl }) =>
        signInPage(page, await registerDistributor(serverUrl)),
    );

    for (const { path, apiPath, emptyText } of LIST_PAGES) {
        test(`${path} has an accessible empty state`, async ({ page }) => {
            await page.goto(path);

            await expect(page.getByText(emptyText)).toBeVisible();
            await expectAccessible(page);
        });

        test(`${path} loads on Retry after a failure`, async ({ page }) => {
            const restoreRequests = await failRequests(page, apiPath);
            await page.goto(path);
            await expect(page.getByRole("alert")).toContainText("This could not be loaded");

            await restoreRequests();
            await page.getByRole("button", { name: "Retry" }).click();

            await expect(page.getByText(emptyText)).toBeVisible();
        });
    }
});

for (const path of FILLED_PATHS) {
    test(`${path} is accessible`, async ({ page, orderCompany }) => {
        await openFilledPage(page, orderCompany, path);

        await expectAccessible(page);
    });

    test(`${path} fits a phone with a 60-character word`, async ({ page, orderCompany }) => {
        await page.setViewportSize(PHONE_VIEWPORT);

        await openFilledPage(page, orderCompany, path);

        await expectNoHorizontalScroll(page);
    });
}
