import { listUnitPrices } from "@sambang/dev/testing/prices";
import { expectAccessible } from "./support/accessibility.js";
import {
    chooseRowAction,
    clickDialogButton,
    failRequests,
    getBodyRows,
    getRow,
    getToast,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const getPriceInput = (page, productName) => page.getByLabel(`Price of ${productName}`);

/** Saves the grid, and returns the stored prices of Minyak Goreng, Sabun Cuci and Teh Melati. */
const savePrices = async (page, { adminClient, priceList }) => {
    await page.keyboard.press("ControlOrMeta+s");
    await getToast(page, "saved").waitFor();
    return listUnitPrices(adminClient, priceList);
};

// The system clipboard is shared by parallel tests, so the event carries its own data.
const pasteText = (page, text) =>
    page.evaluate(pastedText => {
        const clipboardData = new DataTransfer();
        clipboardData.setData("text/plain", pastedText);
        document.activeElement.dispatchEvent(
            new ClipboardEvent("paste", { clipboardData, bubbles: true }),
        );
    }, text);

test.beforeEach(async ({ page, company }) => {
    await company.adminClient.createProduct({ name: "Sabun Cuci" });
    await company.adminClient.createProduct({ name: "Teh Melati" });
    await page.goto(`price-lists/${company.priceList.id}`);
    await getPriceInput(page, "Minyak Goreng").focus();
});

test("saves a column of prices typed in either notation", async ({ page, company }) => {
    await page.keyboard.type("13.500\n18,250\n900");

    expect(await savePrices(page, company)).toEqual([13_500, 18_250, 900]);
});

test("moves between rows with the arrow keys", async ({ page }) => {
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("ArrowDown");
    await page.keyboard.press("ArrowUp");

    await expect(getPriceInput(page, "Sabun Cuci")).toBeFocused();
});

test("shows the large-unit price of the typed price", async ({ page }) => {
    await page.keyboard.type("1000");

    await expect(getRow(page, "Minyak Goreng")).toContainText("Rp 12,000 / ctn of 12");
});

test("restores the saved price with Escape", async ({ page }) => {
    await page.keyboard.type("1000");

    await page.keyboard.press("Escape");

    await expect(getPriceInput(page, "Minyak Goreng")).toHaveValue("12,500");
});

test("removes a cleared price", async ({ page, company }) => {
    await page.keyboard.press("Delete");

    expect(await savePrices(page, company)).toEqual([null, null, null]);
});

test("saves nothing while one price is invalid", async ({ page, company }) => {
    await page.keyboard.type("12,5\n900");

    await page.getByRole("button", { name: "Save prices" }).click();

    await expect(page.getByRole("alert")).toHaveText("Minyak Goreng 1 L: Use whole rupiah");
    expect(await listUnitPrices(company.adminClient, company.priceList)).toEqual([
        12_500,
        null,
        null,
    ]);
});

test("fills a pasted column downwards", async ({ page, company }) => {
    await page.keyboard.press("ArrowDown");

    await pasteText(page, "100\r\nRp 2.000\r\n");

    expect(await savePrices(page, company)).toEqual([12_500, 100, 2000]);
});

test("refuses a pasted column that is longer than the page", async ({ page }) => {
    await pasteText(page, "1\n2\n3\n4");

    await expect(page.getByRole("alert")).toContainText("You pasted 4 lines");
    await expect(getPriceInput(page, "Minyak Goreng")).toHaveValue("12,500");
});

test("saves an edit that a search has hidden", async ({ page, company }) => {
    await page.keyboard.type("1000");

    await page.getByRole("searchbox").fill("teh");
    await expect(getBodyRows(page)).toHaveCount(1);

    expect(await savePrices(page, company)).toEqual([1000, null, null]);
});

test("keeps the edits when the save fails", async ({ page, company }) => {
    await failRequests(page, `/admin/price-lists/${company.priceList.id}/items`);
    await page.keyboard.type("900");

    await page.getByRole("button", { name: "Save prices" }).click();

    await expect(page.getByRole("alert")).toContainText("Something went wrong on the server");
    await expect(getPriceInput(page, "Minyak Goreng")).toHaveValue("900");
});

test("keeps the edits when a drawer's code cannot be loaded", async ({ page, company }) => {
    await page.route("**/assets/PriceListDrawer-*.js", route => route.abort());
    await page.keyboard.type("900");

    await chooseRowAction(page, company.priceList.name, "Rename");
    await expect(page.getByRole("alert")).toContainText("Part of this page could not be loaded");

    expect(await savePrices(page, company)).toEqual([900, null, null]);
});

test("asks before a sign-out loses the edits", async ({ page, company }) => {
    await page.keyboard.type("900");

    await page.getByRole("button", { name: "Sign out" }).click();
    await clickDialogButton(page, "Keep editing");

    expect(await savePrices(page, company)).toEqual([900, null, null]);
});

test("is accessible with removed, invalid and changed prices", async ({ page }) => {
    await page.keyboard.press("Delete");
    await page.keyboard.type("\n12,5\n900");

    await expectAccessible(page);
});

test.describe("in an Indonesian browser", () => {
    test.use({ locale: "id-ID" });

    test("regroups a typed price with dots", async ({ page }) => {
        await page.keyboard.type("13,500\n");

        await expect(getPriceInput(page, "Minyak Goreng")).toHaveValue("13.500");
    });
});
