import { createAd, PNG_BYTES, uploadAdImage } from "@sambang/dev/testing/announcements";
import { MAX_AD_IMAGE_BYTES } from "@sambang/domain/schemas/ad";
import { expectAccessible } from "./support/accessibility.js";
import {
    chooseRowAction,
    clickDialogButton,
    fillFields,
    getRow,
    getToast,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const NOW = "2025-01-15T03:00:00.000Z";
const TITLE = "Teh Melati: new bottle";

const draftAd = async (page, fields) => {
    await page.goto("ads");
    await page.getByRole("button", { name: "Create ad" }).click();
    await fillFields(page.getByRole("dialog"), { Title: TITLE, Text: "In stock now", ...fields });
};

const chooseImage = (page, buffer) =>
    page
        .locator("input[type=file]")
        .setInputFiles({ name: "banner.png", mimeType: "image/png", buffer });

const saveAd = async page => {
    await clickDialogButton(page, "Save");
    await expect(getToast(page, "Ad saved")).toBeVisible();
};

const listAds = async adminClient => (await adminClient.get("/admin/ads")).rows;

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test("creates an ad that runs from today", async ({ page, adminClient }) => {
    await draftAd(page);

    await saveAd(page);

    await expect(getRow(page, TITLE)).toContainText("Published");
    expect(await listAds(adminClient)).toMatchObject([
        { start_date: "2025-01-15", link_url: null, image_path: null },
    ]);
});

test("previews a chosen image before it is saved", async ({ page, adminClient }) => {
    await draftAd(page);

    await chooseImage(page, PNG_BYTES);

    await expect(page.getByAltText("Ad image")).toHaveJSProperty("naturalWidth", 1);
    expect(await listAds(adminClient)).toEqual([]);
    await expectAccessible(page);
});

test("uploads the chosen image", async ({ page, adminClient }) => {
    await draftAd(page);
    await chooseImage(page, PNG_BYTES);
    await page.getByAltText("Ad image").waitFor();

    await saveAd(page);

    const [ad] = await listAds(adminClient);
    expect(await adminClient.get(ad.image_path)).toEqual(PNG_BYTES);
});

test("creates one ad when a failed image upload is retried", async ({ page, adminClient }) => {
    await page.route("**/image", route => route.abort(), { times: 1 });
    await draftAd(page);
    await chooseImage(page, PNG_BYTES);
    await page.getByAltText("Ad image").waitFor();
    await clickDialogButton(page, "Save");
    await expect(page.getByRole("alert")).toContainText("The ad was saved, but its image was not.");

    await saveAd(page);

    expect(await listAds(adminClient)).toMatchObject([{ image_path: expect.any(String) }]);
});

for (const [message, bytes] of [
    ["is larger than 200 KB", Buffer.concat([PNG_BYTES], MAX_AD_IMAGE_BYTES + 1)],
    ["is not a PNG, JPEG or WebP image", PNG_BYTES.subarray(0, 20)],
]) {
    test(`keeps the saved image when the new file ${message}`, async ({ page, adminClient }) => {
        const ad = await uploadAdImage(adminClient, await createAd(adminClient), PNG_BYTES);
        await page.goto("ads");
        await chooseRowAction(page, ad.title, "Edit");

        await chooseImage(page, bytes);

        await expect(page.getByRole("alert")).toHaveText(`banner.png ${message}`);
        await expect(page.getByAltText("Ad image")).toHaveAttribute("src", ad.image_path);
    });
}

test("removes an ad's image", async ({ page, adminClient }) => {
    const ad = await uploadAdImage(adminClient, await createAd(adminClient), PNG_BYTES);
    await page.goto("ads");
    await chooseRowAction(page, ad.title, "Edit");

    await clickDialogButton(page, "Remove");
    await saveAd(page);

    expect(await listAds(adminClient)).toMatchObject([{ image_path: null }]);
});

test("refuses a link without https", async ({ page, adminClient }) => {
    await draftAd(page, { "Link (optional)": "example.com" });

    await clickDialogButton(page, "Save");

    await expect(page.getByLabel("Link (optional)")).toHaveAccessibleDescription(
        /starts with https/,
    );
    expect(await listAds(adminClient)).toEqual([]);
});

test("refuses an end date before the start date", async ({ page, adminClient }) => {
    await draftAd(page);
    await page.getByLabel("End date").click();
    await page.getByRole("button", { name: "14 January 2025" }).click();

    await clickDialogButton(page, "Save");

    await expect(page.getByText("End date cannot be before the start date")).toBeVisible();
    expect(await listAds(adminClient)).toEqual([]);
});

test("withdraws an ad after a confirmation", async ({ page, adminClient }) => {
    const ad = await createAd(adminClient);
    await page.goto("ads");
    await chooseRowAction(page, ad.title, "Withdraw");
    await expect(page.getByRole("dialog")).toContainText("The banner leaves the phones");
    await expectAccessible(page);

    await clickDialogButton(page, "Withdraw");

    await expect(getRow(page, ad.title)).toContainText("Withdrawn");
});
