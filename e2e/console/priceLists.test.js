import {
    chooseRowAction,
    clickDialogButton,
    fillFields,
    getBodyRows,
    getRow,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("opens a new list with its products ready to price", async ({ page, company }) => {
    await page.goto("price-lists");

    await page.getByRole("button", { name: "Add price list" }).click();
    await fillFields(page, { Name: "Retail" });
    await page.keyboard.press("Enter");

    await expect(page).toHaveTitle(/^Retail/);
    await expect(page.getByLabel(`Price of ${company.product.name}`)).toBeEmpty();
});

test("renames a list", async ({ page, company }) => {
    await page.goto("price-lists");

    await chooseRowAction(page, company.priceList.name, "Rename");
    await fillFields(page, { Name: "Grosir" });
    await page.keyboard.press("Enter");

    await expect(getBodyRows(page)).toHaveText([/Grosir/]);
});

test("copies a list with a percentage change", async ({ page, company }) => {
    await page.goto(`price-lists/${company.priceList.id}`);

    await chooseRowAction(page, company.priceList.name, "Copy");
    await fillFields(page, { "Name of the copy": "Retail", "Price change (optional)": "-2,5" });
    await page.keyboard.press("Enter");

    await expect(page).toHaveTitle(/^Retail/);
    await expect(page.getByLabel(`Price of ${company.product.name}`)).toHaveValue("12,188");
});

test("says how many customers block a deactivation", async ({ page, company }) => {
    await page.goto("price-lists");

    await chooseRowAction(page, company.priceList.name, "Deactivate");

    await expect(page.getByRole("dialog")).toContainText("used by 1 active customer");
});

test("shows the server's refusal when a customer was added meanwhile", async ({
    page,
    adminClient,
}) => {
    const { id } = await adminClient.createPriceList({ name: "Retail" });
    await page.goto("price-lists");
    await chooseRowAction(page, "Retail", "Deactivate");
    await adminClient.createCustomer({ price_list_id: id });

    await clickDialogButton(page, "Deactivate");

    await expect(page.getByRole("alert")).toContainText("used by 1 active customer");
});

test("deactivates an unused list", async ({ page, adminClient }) => {
    await adminClient.createPriceList({ name: "Retail" });
    await page.goto("price-lists");

    await chooseRowAction(page, "Retail", "Deactivate");
    await clickDialogButton(page, "Deactivate");

    await expect(getRow(page, "Retail")).toContainText("Inactive");
});

test("links to the products without a price", async ({ page, company }) => {
    await company.adminClient.createProduct({ name: "Teh Melati" });
    await page.goto("price-lists");

    await page.getByRole("link", { name: "1 product" }).click();

    await expect(getBodyRows(page)).toHaveText([/Teh Melati/]);
});

test("imports into the open list", async ({ page, company: { priceList } }) => {
    await page.goto(`price-lists/${priceList.id}`);

    await page.getByRole("link", { name: "Import" }).click();

    await expect(page).toHaveURL(`price-lists/import?price_list_id=${priceList.id}`);
});

test("shows a not-found page for an id that is no price list", async ({ page, company }) => {
    await page.goto(`price-lists/${company.product.id}`);

    await expect(page).toHaveTitle(/^Page not found/);
});
