import { createNews } from "@sambang/dev/testing/announcements";
import { expectAccessible } from "./support/accessibility.js";
import { chooseRowAction, clickDialogButton, fillFields, getRow } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

// 8 January in Jakarta, and still 7 January in the browser's time zone.
const NOW = "2025-01-08T03:00:00.000Z";
const TITLE = "Warehouse closes at 15:00";

const draftNews = async (page, fields) => {
    await page.goto("news");
    await page.getByRole("button", { name: "Post news" }).click();
    await fillFields(page.getByRole("dialog"), {
        Title: TITLE,
        Message: "We count stock.",
        ...fields,
    });
};

const listNews = async adminClient => (await adminClient.get("/admin/news")).rows;

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test("posts news dated today in the company's time zone", async ({ page, adminClient }) => {
    await draftNews(page);

    await clickDialogButton(page, "Post");

    await expect(getRow(page, TITLE)).toContainText("Published");
    expect(await listNews(adminClient)).toMatchObject([{ publish_date: "2025-01-08" }]);
});

test("schedules news for a later day", async ({ page, adminClient }) => {
    await draftNews(page);

    await page.getByLabel("Publish date").click();
    await page.getByRole("button", { name: "20 January 2025" }).click();
    await clickDialogButton(page, "Post");

    await expect(getRow(page, TITLE)).toContainText("Scheduled");
    expect(await listNews(adminClient)).toMatchObject([{ publish_date: "2025-01-20" }]);
});

test("previews news before it is posted", async ({ page, adminClient }) => {
    await draftNews(page, { Message: "<b>We count stock.</b>" });

    await expect(page.getByRole("figure")).toContainText(`${TITLE}<b>We count stock.</b>`);
    expect(await listNews(adminClient)).toEqual([]);
    await expectAccessible(page);
});

for (const [label, limit] of [
    ["Title", 120],
    ["Message", 5000],
]) {
    test(`refuses a ${label} above ${limit} characters and keeps it`, async ({
        page,
        adminClient,
    }) => {
        const text = "x".repeat(limit + 1);
        await draftNews(page, { [label]: text });

        await clickDialogButton(page, "Post");

        await expect(page.getByLabel(label)).toHaveAccessibleDescription(/can have at most/);
        await expect(page.getByLabel(label)).toHaveValue(text);
        expect(await listNews(adminClient)).toEqual([]);
    });
}

test("edits news", async ({ page, adminClient }) => {
    await createNews(adminClient, { title: TITLE });
    await page.goto("news");

    await chooseRowAction(page, TITLE, "Edit");
    await page.getByLabel("Message").fill("Order before noon.");
    await clickDialogButton(page, "Save");

    await expect(getRow(page, TITLE)).toContainText("Order before noon.");
});

test("closes only the calendar on Escape", async ({ page, adminClient }) => {
    await createNews(adminClient, { title: TITLE });
    await page.goto("news");
    await chooseRowAction(page, TITLE, "Edit");
    await page.getByLabel("Publish date").click();
    const dayButton = page.getByRole("button", { name: "20 January 2025" });

    await dayButton.press("Escape");

    await expect(dayButton).toBeHidden();
    await expect(page.getByRole("dialog", { name: "Edit news" })).toBeVisible();
});

test("withdraws news after a confirmation", async ({ page, adminClient }) => {
    await createNews(adminClient, { title: TITLE });
    await page.goto("news");

    await chooseRowAction(page, TITLE, "Withdraw");
    await clickDialogButton(page, "Withdraw");

    await expect(getRow(page, TITLE)).toContainText("Withdrawn");
});

test("publishes withdrawn news again", async ({ page, adminClient }) => {
    await createNews(adminClient, { title: TITLE, active: false });
    await page.goto("news");

    await chooseRowAction(page, TITLE, "Publish again");

    await expect(getRow(page, TITLE)).toContainText("Published");
});

test("marks news older than 30 days as ended", async ({ page, adminClient }) => {
    await createNews(adminClient, { title: TITLE, publish_date: "2024-12-08" });

    await page.goto("news");

    await expect(getRow(page, TITLE)).toContainText("Ended");
});
