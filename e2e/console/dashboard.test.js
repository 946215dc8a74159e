import { postNoOrderVisit, postOrderedVisit } from "@sambang/dev/testing/fieldActivity";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import { failRequests, getBodyRows, getRow } from "./support/actions.js";
import { expect, PHONE_VIEWPORT } from "./support/fixtures.js";
import { addRouteCustomer, getTimeDaysAgo, test } from "./support/routeFixtures.js";

const getLink = (page, name) => page.getByRole("link", { name });

const getYesterdayBar = page => getLink(page, ": Rp 27,750, 1 order");

test.beforeEach(async ({ page, companyOnRoute }) => {
    await postOrderedVisit(companyOnRoute);
    await postNoOrderVisit(await addRouteCustomer(companyOnRoute, "Kios Tutup"));
    await postOrderedVisit(await addRouteCustomer(companyOnRoute, "Warung Kemarin"), {
        time: getTimeDaysAgo(1),
        lines: [{ product: companyOnRoute.product, qty_base: 2 }],
    });
    await page.clock.install();
    await page.goto("");
});

const FIGURE_CASES = [
    { name: "Order value Rp 13,875 1 order", listedCustomer: "Toko Sumber Rejeki" },
    { name: "Route visited 2 of 3 67% of today’s customers", listedCustomer: "Warung Kemarin" },
    { name: "Visits with an order 50% 1 of 2 visits", listedCustomer: "Toko Sumber Rejeki" },
    { name: "Closed 1", listedCustomer: "Kios Tutup" },
];

for (const { name, listedCustomer } of FIGURE_CASES) {
    test(`leads from "${name}" to its list`, async ({ page }) => {
        await getLink(page, name).click();

        await expect(getBodyRows(page)).toHaveText([new RegExp(listedCustomer)]);
    });
}

test("opens a day's orders from its chart bar by keyboard", async ({ page }) => {
    await getYesterdayBar(page).press("Enter");

    await expect(getBodyRows(page)).toHaveText([/Warung Kemarin/]);
});

test("opens a day's orders from its chart bar by mouse", async ({ page }) => {
    await getYesterdayBar(page).click();

    await expect(getBodyRows(page)).toHaveText([/Warung Kemarin/]);
});

test("shows a day's exact value when its chart bar is hovered", async ({ page }) => {
    await getYesterdayBar(page).hover();

    await expect(page.getByRole("tooltip")).toContainText("Rp 27,750");
});

test("shows each salesperson's figures", async ({ page }) => {
    await expect(getRow(page, "S01").getByRole("cell")).toHaveText([
        "Sales 01 S01",
        "2 of 3",
        "1",
        "1.0",
        "Rp 13,875",
        "Never",
    ]);
});

test("keeps the chosen period after a reload", async ({ page }) => {
    await page.getByText("This week", { exact: true }).click();
    await page.waitForURL(/period=week/);

    await page.reload();

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("This week");
    await expect(page.getByText(/^Monday, .+ · Demo Distribusi$/)).toBeVisible();
});

test("links this month's order value to the orders since the 1st", async ({ page }) => {
    await page.getByText("This month", { exact: true }).click();

    await expect(getLink(page, "Order value")).toHaveAttribute("href", /from=\d{4}-\d\d-01/);
});

test("shows a new order without a reload", async ({ page, companyOnRoute }) => {
    await getLink(page, "Order value Rp 13,875").waitFor();

    await postOrderedVisit(companyOnRoute);
    await page.clock.fastForward("01:00");

    await expect(getLink(page, "Order value Rp 27,750 2 orders")).toBeVisible();
});

test("keeps the figures under a warning when a refresh fails", async ({ page }) => {
    await getLink(page, "Order value").waitFor();

    await failRequests(page, "/admin/dashboard");
    await page.clock.fastForward("01:00");

    await expect(page.getByText("This may be out of date")).toBeVisible();
    await expect(getLink(page, "Order value Rp 13,875")).toBeVisible();
});

test("loads the figures with Retry after a failure", async ({ page }) => {
    const restoreRequests = await failRequests(page, "/admin/dashboard");
    await page.reload();
    await page.getByText("This could not be loaded").waitFor();

    await restoreRequests();
    await page.getByRole("button", { name: "Retry" }).click();

    await expect(getLink(page, "Order value Rp 13,875")).toBeVisible();
});

test("offers to export the new orders", async ({ page }) => {
    await expect(page.getByRole("button", { name: "Export 2 new orders" })).toBeEnabled();
});

test("has no accessibility violations", async ({ page }) => {
    await getYesterdayBar(page).waitFor();

    await expectAccessible(page);
});

test("fits a phone with a 13-digit order value", async ({ page, companyOnRoute }) => {
    const lines = [{ product: companyOnRoute.product, qty_base: 99_999, unit_price: 50_000_000 }];
    await postOrderedVisit(companyOnRoute, { lines });
    await page.setViewportSize(PHONE_VIEWPORT);

    await page.reload();
    await getYesterdayBar(page).waitFor();

    await expectNoHorizontalScroll(page);
});
