import { postNoOrderVisit, postOrderedVisit } from "@sambang/dev/testing/fieldActivity";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import { chooseOption, getBodyRows } from "./support/actions.js";
import { expect, PHONE_VIEWPORT } from "./support/fixtures.js";
import { addRouteCustomer, getTimeDaysAgo, test } from "./support/routeFixtures.js";

test("shows a visit in the company's time zone", async ({ page, companyWithPhone }) => {
    await postNoOrderVisit(companyWithPhone, {
        check_in_at: "2025-01-12T23:30:00Z",
        check_out_at: "2025-01-12T23:42:00Z",
        no_order_reason: "Owner absent",
        note: "Back at <b>3</b>",
    });

    await page.goto("visits?from=2025-01-13&to=2025-01-13");

    await expect(page.getByRole("cell")).toHaveText([
        "06:30–06:42",
        "12 min",
        "Toko Sumber Rejeki C-0142",
        "Sales 01 S01",
        "No order",
        "Owner absent",
        "Back at <b>3</b>",
    ]);
});

test("explains a visit whose order was voided", async ({ page, companyOnRoute }) => {
    const { order } = await postOrderedVisit(companyOnRoute);
    await companyOnRoute.adminClient.voidOrder(order, "Entered twice");

    await page.goto("visits");

    await expect(getBodyRows(page)).toHaveText([/Order not counted\s*Voided order/]);
});

test("leads from a day without visits to its route", async ({ page, companyOnRoute }) => {
    await page.goto("visits");

    await page.getByRole("button", { name: "See today’s route" }).click();

    await expect(getBodyRows(page)).toContainText([companyOnRoute.customer.address]);
});

test("says that the route is complete after its last visit", async ({ page, companyOnRoute }) => {
    await page.clock.install();
    await page.goto("visits?tab=route");
    await getBodyRows(page).waitFor();

    await postNoOrderVisit(companyOnRoute);
    await page.clock.fastForward("01:00");

    await expect(page.getByText("Route complete")).toBeVisible();
});

test("offers to set visit days when there is no route", async ({ page, companyOnRoute }) => {
    await companyOnRoute.adminClient.updateCustomer(companyOnRoute.customer, { visit_day: null });

    await page.goto("visits?tab=route");

    await expect(page.getByRole("link", { name: "Set visit days" })).toBeVisible();
});

test.describe("with visits of two salespeople", () => {
    test.beforeEach(async ({ page, companyOnRoute }) => {
        const { adminClient } = companyOnRoute;
        const salesperson = await adminClient.createSalesperson({ code: "S02" });
        const phoneClient = await activatePhoneClient(adminClient, salesperson);
        const colleague = { ...companyOnRoute, salesperson, phoneClient };
        await postOrderedVisit(companyOnRoute);
        await postNoOrderVisit(await addRouteCustomer(companyOnRoute, "Kios Penuh"), {
            no_order_reason: "Stock sufficient",
            note: "x".repeat(500),
        });
        await postNoOrderVisit(await addRouteCustomer(colleague, "Kios Tutup"));
        await postNoOrderVisit(await addRouteCustomer(colleague, "Warung Kemarin"), {
            check_in_at: getTimeDaysAgo(1),
        });
        await page.goto("visits");
        await expect(getBodyRows(page)).toHaveCount(3);
    });

    test("filters by date", async ({ page }) => {
        await page.getByRole("button", { name: "Dates" }).click();
        await page.getByRole("button", { name: "Yesterday" }).click();

        await expect(getBodyRows(page)).toHaveText([/Warung Kemarin/]);
    });

    test("offers all dates when a search finds nothing today", async ({ page }) => {
        await page.getByRole("searchbox").fill("kemarin");

        await page.getByRole("button", { name: "Search all dates" }).click();

        await expect(getBodyRows(page)).toHaveText([/Warung Kemarin/]);
    });

    test("filters by salesperson", async ({ page }) => {
        await chooseOption(page, "Filter by salesperson", "S02");

        await expect(getBodyRows(page)).toHaveText([/Kios Tutup/]);
    });

    test("filters by the reason for no order", async ({ page }) => {
        await chooseOption(page, "Outcome", "No order");
        await chooseOption(page, "Reason", "Stock sufficient");

        await expect(getBodyRows(page)).toHaveText([/Kios Penuh/]);
    });

    test("opens the order of a visit", async ({ page }) => {
        await page.getByRole("link", { name: "Rp 13,875" }).click();

        await expect(page.getByRole("heading", { level: 1 })).toContainText("S01-SP-20270108-001");
    });

    test("lists the route customers not yet visited today", async ({ page }) => {
        await page.getByRole("tab", { name: "Route customers" }).click();

        await expect(getBodyRows(page)).toHaveText([/Warung Kemarin/]);
    });

    test("keeps the salesperson when switching to the route", async ({ page }) => {
        await chooseOption(page, "Filter by salesperson", "S02");

        await page.getByRole("tab", { name: "Route customers" }).click();
        await page.getByRole("button", { name: "Visited 1", exact: true }).click();

        await expect(getBodyRows(page)).toHaveText([/Kios Tutup/]);
    });

    for (const [tab, summary] of [
        ["Visits made", "3 visits"],
        ["Route customers", "1 customer"],
    ]) {
        const openTab = async page => {
            await page.getByRole("tab", { name: tab }).click();
            await page.getByText(summary).waitFor();
        };

        test(`${tab} has no accessibility violations`, async ({ page }) => {
            await openTab(page);

            await expectAccessible(page);
        });

        test(`${tab} fits a phone`, async ({ page }) => {
            await page.setViewportSize(PHONE_VIEWPORT);
            await openTab(page);

            await expectNoHorizontalScroll(page);
        });
    }
});
