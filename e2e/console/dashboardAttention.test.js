import { backdateLastSync } from "@sambang/dev/testing/backdateLastSync";
import {
    postCancellation,
    postOrderedVisit,
    postRejectedOrder,
} from "@sambang/dev/testing/fieldActivity";
import { connectDatabase } from "@sambang/server/database/connectDatabase";
import { expectAccessible } from "./support/accessibility.js";
import { getBodyRows } from "./support/actions.js";
import { expect } from "./support/fixtures.js";
import { addRouteCustomer, getTimeDaysAgo, test } from "./support/routeFixtures.js";

const getAttentionCard = page => page.getByRole("button", { name: "Needs attention" });

test.beforeEach(async ({ page, companyOnRoute }) => {
    const { adminClient, product, salesperson } = companyOnRoute;
    const time = getTimeDaysAgo(2);

    const { order } = await postOrderedVisit(companyOnRoute, { time });
    await adminClient.post("/admin/export-batches");
    await postCancellation(companyOnRoute, order);
    await postRejectedOrder(await addRouteCustomer(companyOnRoute, "Kios Ditolak"), {
        submitted_at: time,
    });
    await postOrderedVisit(await addRouteCustomer(companyOnRoute, "Warung Diskon"), {
        time,
        lines: [{ product, discount_pct: 50 }],
    });

    const database = await connectDatabase(process.env.CONSOLE_DATABASE_URL);
    await backdateLastSync(database, salesperson, "200 minutes");
    await database.end();
    await page.goto("");
});

test("counts each kind of item on the card", async ({ page }) => {
    await expect(getAttentionCard(page)).toHaveAccessibleName(
        "Needs attention 4 1 rejected, 1 flagged, 1 to cancel, 1 phone",
    );
});

for (const [title, listedCustomer] of [
    ["Rejected orders", /Kios Ditolak/],
    ["Flagged orders, not yet exported", /Warung Diskon/],
    ["Requests to cancel", /Toko Sumber Rejeki/],
]) {
    test(`leads from "${title}" to those orders only`, async ({ page }) => {
        await getAttentionCard(page).click();

        await page.getByRole("link", { name: title }).click();

        await expect(getBodyRows(page)).toHaveText([listedCustomer]);
    });
}

test("names the phone that has not synced", async ({ page }) => {
    await getAttentionCard(page).click();

    await expect(page.getByRole("region", { name: "Phones not synced" })).toContainText(
        /Sales 01 S01\s*3 h ago/,
    );
});

test("has no accessibility violations in the dialog", async ({ page }) => {
    await getAttentionCard(page).click();
    await page.getByRole("link", { name: "Rejected orders" }).waitFor();

    await expectAccessible(page);
});
