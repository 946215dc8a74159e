import { expectAccessible } from "./support/accessibility.js";
import {
    chooseOption,
    chooseRowAction,
    clickDialogButton,
    fillFields,
    getBodyRows,
    getRow,
    getToast,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const REQUIRED_FIELDS = { SKU: "TM-350", Name: "Teh Melati 350 ml", "Base unit": "btl" };

const submitNewProduct = async (page, fields) => {
    await page.goto("products");
    await page.getByRole("button", { name: "Add product" }).click();
    await fillFields(page.getByRole("dialog"), { ...REQUIRED_FIELDS, ...fields });
    await page.keyboard.press("Enter");
};

test.describe("with no products", () => {
    test("saves a new product with its units and tax rate", async ({ page, adminClient }) => {
        await submitNewProduct(page, {
            "Large unit (optional)": "ctn",
            "Units per large": "24",
            "Tax rate": "1,1",
        });

        await expect(getRow(page, "TM-350")).toContainText("24 btl per ctn");
        const { rows } = await adminClient.get("/admin/products");
        expect(rows).toMatchObject([{ units_per_large: 24, tax_rate: 0.011 }]);
    });

    test("saves a product without a large unit", async ({ page, adminClient }) => {
        await submitNewProduct(page);

        await expect(getToast(page, "Product saved")).toBeVisible();
        const { rows } = await adminClient.get("/admin/products");
        expect(rows).toMatchObject([{ large_unit: null, units_per_large: 1, tax_rate: 0.11 }]);
    });

    for (const [fields, message] of [
        [{ "Units per large": "24" }, "Large unit is required"],
        [{ "Large unit (optional)": "ctn" }, "Units per large must be a number"],
        [{ "Tax rate": "110" }, "Tax rate can be at most 100"],
    ]) {
        test(`refuses a product with "${message}"`, async ({ page, adminClient }) => {
            await submitNewProduct(page, fields);

            await expect(page.getByText(message)).toBeVisible();
            expect(await adminClient.get("/admin/products")).toMatchObject({ total_count: 0 });
        });
    }
});

test("shows a duplicate SKU at its field", async ({ page, company }) => {
    await submitNewProduct(page, { SKU: company.product.sku.toLowerCase() });

    await expect(page.getByRole("textbox", { name: "SKU" })).toHaveAccessibleDescription(
        /Another product has this SKU/,
    );
});

test("shows an edit in the list", async ({ page, company }) => {
    await page.goto("products");

    await chooseRowAction(page, company.product.name, "Edit");
    await fillFields(page.getByRole("dialog"), { Name: "Minyak Goreng 2 L" });
    await clickDialogButton(page, "Save");

    await expect(getRow(page, company.product.sku)).toContainText("Minyak Goreng 2 L");
});

test("deactivates a product after a confirmation", async ({ page, company }) => {
    await page.goto("products");

    await chooseRowAction(page, company.product.name, "Deactivate");
    await clickDialogButton(page, "Deactivate");

    await expect(getRow(page, company.product.sku)).toContainText("Inactive");
});

test("reactivates a product", async ({ page, company }) => {
    await company.adminClient.updateProduct(company.product, { active: false });
    await page.goto("products");

    await chooseRowAction(page, company.product.name, "Reactivate");

    await expect(getRow(page, company.product.sku)).toContainText("Active");
});

test("filters by category", async ({ page, company }) => {
    await company.adminClient.createProduct({ name: "Teh Melati", category: "Beverages" });
    await page.goto("products");

    await chooseOption(page, "Filter by category", "Beverages");

    await expect(getBodyRows(page)).toHaveText([/Teh Melati/]);
});

test("has an accessible drawer with field errors", async ({ page, company }) => {
    await submitNewProduct(page, { SKU: company.product.sku });
    await page.getByText("Another product has this SKU").waitFor();

    await expectAccessible(page);
});
