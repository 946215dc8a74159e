import { expectAccessible } from "./support/accessibility.js";
import { chooseOption, chooseRowAction, clickButton, getRow } from "./support/actions.js";
import { expect } from "./support/fixtures.js";
import { getOrderLinks, test } from "./support/orderFixtures.js";

// 11 January in Jakarta, and still 10 January in the browser's time zone.
const NOW = "2025-01-11T03:00:00.000Z";
const TODAY = { submitted_at: "2025-01-10T23:30:00.000Z" };
const JANUARY_8 = { submitted_at: "2025-01-08T03:00:00.000Z" };
const JANUARY_6 = { submitted_at: "2025-01-06T03:00:00.000Z" };

const expectListed = (page, orders) =>
    expect(getOrderLinks(page)).toHaveText(orders.map(order => order.order_reference));

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test("shows today's orders in the company's time zone", async ({ page, orderCompany }) => {
    await orderCompany.postOrder({ submitted_at: "2025-01-10T16:30:00.000Z" });
    const order = await orderCompany.postOrder(TODAY);

    await page.goto("orders");

    await expectListed(page, [order]);
    await expect(getRow(page, order.order_reference)).toContainText("06:30");
});

test("totals the orders of the filter", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    await orderCompany.postOrder(TODAY);
    await orderCompany.postOrder(JANUARY_8);

    await page.goto("orders");

    await expect(page.getByText("2 orders · Rp 27,750")).toBeVisible();
});

test("shows an order that syncs while the page is open", async ({ page, orderCompany }) => {
    await page.goto("orders");
    await expect(page.getByText("No orders yet today")).toBeVisible();

    const order = await orderCompany.postOrder(TODAY);
    await page.clock.fastForward("00:20");

    await expectListed(page, [order]);
});

test("moves to the new day when left open overnight", async ({ page, orderCompany }) => {
    const nextDayOrder = await orderCompany.postOrder({ submitted_at: "2025-01-12T01:00:00.000Z" });
    await page.goto("orders");
    await expect(page.getByText("No orders yet today")).toBeVisible();

    await page.clock.fastForward("24:00:00");

    await expectListed(page, [nextDayOrder]);
});

test("filters by the day of one click in the calendar", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    const order = await orderCompany.postOrder(JANUARY_8);
    await page.goto("orders");

    await clickButton(page, "Dates: 11 Jan 2025");
    await clickButton(page, "8 January 2025");

    await expectListed(page, [order]);
    await expectAccessible(page);
});

test("keeps a date range after a reload", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    const orders = [
        await orderCompany.postOrder(JANUARY_8),
        await orderCompany.postOrder(JANUARY_6),
    ];
    await page.goto("orders");
    await clickButton(page, "Dates: 11 Jan 2025");
    await clickButton(page, "8 January 2025");
    await clickButton(page, "6 January 2025");
    await expect(page).toHaveURL("orders?from=2025-01-06&to=2025-01-08");

    await page.reload();

    await expectListed(page, orders);
});

test("offers all dates when a search finds nothing today", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    const order = await orderCompany.postOrder(JANUARY_8);
    await page.goto("orders");

    await page.getByRole("searchbox").fill(order.number);
    await clickButton(page, "Search all dates");

    await expectListed(page, [order]);
});

test("filters by salesperson", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    await orderCompany.adminClient.createSalesperson({ name: "Sales 02" });
    await page.goto("orders");

    await chooseOption(page, "Filter by salesperson", "Sales 02");

    await expect(page.getByText("Nothing fits this search")).toBeVisible();
});

test("shows rejected orders with their reason", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    const order = await orderCompany.postRejectedOrder();
    await page.goto("orders?dates=all");

    await clickButton(page, "Rejected 1");

    await expectListed(page, [order]);
    await expect(page.getByText("Teh Celup is no longer sold.")).toBeVisible();
});

test("filters by a flag from the menu", async ({ page, orderCompany }) => {
    await orderCompany.postOrder(TODAY);
    const flaggedOrder = await orderCompany.postFlaggedOrder(TODAY);
    await page.goto("orders");

    await clickButton(page, "More filters");
    await page.getByRole("menuitem", { name: "Price differs" }).click();

    await expectListed(page, [flaggedOrder]);
});

test("shows the filters of a link, and removes one", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder(JANUARY_8);
    await page.goto("orders?dates=all&is_flagged=true&is_exported=false");
    await expect(page.getByRole("button", { name: "Remove filter" })).toHaveText([
        "Flagged",
        "Not yet exported",
    ]);

    await clickButton(page, "Remove filter: Flagged");

    await expectListed(page, [order]);
});

test("names the customer whose orders are listed", async ({ page, orderCompany }) => {
    const { name } = orderCompany.customer;
    await orderCompany.postOrder(JANUARY_8);
    await page.goto("customers");

    await chooseRowAction(page, name, "See orders");

    await expect(page.getByRole("button", { name: "Remove filter" })).toHaveText(name);
});

test("recovers from an invalid date in the address", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder(TODAY);
    await page.goto("orders?from=yesterday");

    await clickButton(page, "Clear filters");

    await expectListed(page, [order]);
});

test("returns from an order to the same filters", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder(JANUARY_8);
    await page.goto("orders?dates=all");
    await getOrderLinks(page).click();
    await expect(page.getByRole("heading", { name: order.order_reference })).toBeVisible();

    await page.getByRole("main").getByRole("link", { name: "Orders" }).click();

    await expect(page).toHaveURL("orders?dates=all");
});
