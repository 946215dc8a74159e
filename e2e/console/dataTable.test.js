import {
    chooseRowAction,
    clickDialogButton,
    failRequests,
    getBodyRows,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const PAGE_SIZE = 50;

/** Pushes the company's own product, Minyak Goreng, to the second page. */
const fillFirstPage = ({ adminClient }) =>
    Promise.all(
        Array.from({ length: PAGE_SIZE }, () => adminClient.createProduct({ name: "Beras" })),
    );

test.describe("with two rows", () => {
    test.beforeEach(async ({ page, company }) => {
        await company.adminClient.createProduct({ name: "Teh Melati" });
        await page.goto("products");
        await expect(getBodyRows(page)).toHaveCount(2);
    });

    test("keeps a search through a reload", async ({ page }) => {
        await page.getByRole("searchbox").pressSequentially("melati teh");
        await expect(page).toHaveURL("products?search=melati+teh");

        await page.reload();

        await expect(getBodyRows(page)).toHaveText([/Teh Melati/]);
    });

    test("reverses the order when the sorted header is clicked", async ({ page }) => {
        await page.getByRole("button", { name: "Name" }).click();

        await expect(getBodyRows(page)).toHaveText([/Teh Melati/, /Minyak Goreng/]);
    });

    test("undoes a filter with the browser's Back button", async ({ page }) => {
        await page.getByRole("button", { name: "Inactive" }).click();
        await page.getByRole("button", { name: "Clear filters" }).waitFor();

        await page.goBack();

        await expect(getBodyRows(page)).toHaveCount(2);
    });

    test("clears a search that matches nothing", async ({ page }) => {
        await page.getByRole("searchbox").fill("kopi");

        await page.getByRole("button", { name: "Clear filters" }).click();

        await expect(getBodyRows(page)).toHaveCount(2);
        await expect(page.getByRole("searchbox")).toBeEmpty();
    });

    test("clears an invalid parameter from the URL", async ({ page }) => {
        await page.goto("products?sort=unknown");

        await page.getByRole("button", { name: "Clear filters" }).click();

        await expect(getBodyRows(page)).toHaveCount(2);
    });

    test("loads the rows on Retry after a failure", async ({ page }) => {
        const restoreRequests = await failRequests(page, "/admin/products");
        await page.reload();
        await expect(page.getByRole("alert")).toContainText("Something went wrong on the server");
        await restoreRequests();

        await page.getByRole("button", { name: "Retry" }).click();

        await expect(getBodyRows(page)).toHaveCount(2);
    });

    test("reports a lost connection", async ({ page, context }) => {
        await context.setOffline(true);

        await page.getByRole("searchbox").fill("teh");

        await expect(page.getByRole("alert")).toContainText("Cannot reach the server");
    });
});

test("shows the remaining rows on the next page", async ({ page, company }) => {
    await fillFirstPage(company);
    await page.goto("products");

    await page.getByRole("button", { name: "Next page" }).click();

    await expect(getBodyRows(page)).toHaveText([/Minyak Goreng/]);
});

test("moves back a page when the last row leaves the filter", async ({ page, company }) => {
    await fillFirstPage(company);
    await page.goto("products?active=true&page=2");

    await chooseRowAction(page, company.product.name, "Deactivate");
    await clickDialogButton(page, "Deactivate");

    await expect(page.getByText("1–50 of 50")).toBeVisible();
});
