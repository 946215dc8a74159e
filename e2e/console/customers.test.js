import { MAX_LIST_PAGE_SIZE } from "@sambang/domain/limits";
import { expectAccessible } from "./support/accessibility.js";
import {
    chooseOption,
    chooseRowAction,
    clickDialogButton,
    fillFields,
    getBodyRows,
    getRow,
    getSelect,
    getToast,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const addCustomer = ({ adminClient, priceList }, values) =>
    adminClient.createCustomer({ price_list_id: priceList.id, ...values });

const fillNewCustomer = async (page, fields) => {
    await page.goto("customers");
    await page.getByRole("button", { name: "Add customer" }).click();
    await fillFields(page, { Name: "Kios Cempaka", Code: "C-0200", ...fields });
};

const openAssignmentDrawer = async page => {
    await page.goto("customers");
    await page.getByLabel("Select all on this page").check();
    await page.getByRole("button", { name: "Assign" }).click();
};

test("saves a new customer with its route and the only price list", async ({ page, company }) => {
    await fillNewCustomer(page);

    await chooseOption(page, "Salesperson", company.salesperson.name);
    await chooseOption(page, "Visit day", "Sunday");
    await clickDialogButton(page, "Save");

    await expect(getRow(page, "C-0200").getByRole("cell")).toContainText([
        "Sales 01",
        "Sunday",
        "Wholesale",
        "No limit",
    ]);
});

for (const text of ["12.500", "12,500"]) {
    test(`reads the credit limit ${text} as 12500`, async ({ page, company }) => {
        await fillNewCustomer(page, { "Credit limit (optional)": text });

        await page.keyboard.press("Enter");

        await getToast(page, "Customer saved").waitFor();
        const { rows } = await company.adminClient.get("/admin/customers", { search: "C-0200" });
        expect(rows).toMatchObject([{ credit_limit: 12_500 }]);
    });
}

test("chooses a typed price list whose name is the start of another", async ({ page, company }) => {
    await company.adminClient.createPriceList({ name: "Wholesale 2027" });
    await fillNewCustomer(page);

    await getSelect(page, "Price list").pressSequentially("wholesale");
    await page.keyboard.press("Tab");

    await expect(getSelect(page, "Price list")).toHaveValue("Wholesale");
});

test("refuses a fractional credit limit", async ({ page, company }) => {
    await page.goto("customers");
    await chooseRowAction(page, company.customer.name, "Edit");

    await fillFields(page, { "Credit limit (optional)": "12,5" });
    await clickDialogButton(page, "Save");

    await expect(page.getByText("Credit limit must be in whole rupiah")).toBeVisible();
});

test("points to Price lists when no list is active", async ({ page, adminClient }) => {
    await adminClient.createPriceList({ active: false });

    await fillNewCustomer(page);

    await expect(page.getByRole("link", { name: "Add one first" })).toHaveAttribute(
        "href",
        "/console/price-lists",
    );
});

test("offers salespeople beyond the first page of the list", async ({ page, company }) => {
    const { adminClient, customer } = company;
    await Promise.all(
        Array.from({ length: MAX_LIST_PAGE_SIZE }, (_, index) =>
            adminClient.post("/admin/salespeople", { code: `A${index}`, name: "Sales A" }),
        ),
    );
    await adminClient.createSalesperson({ code: "Z99", name: "Sales 99" });
    await page.goto("customers");

    await chooseRowAction(page, customer.name, "Edit");
    await chooseOption(page, "Salesperson", "Sales 99");
    await clickDialogButton(page, "Save");

    await expect(getRow(page, customer.code)).toContainText("Sales 99");
});

test("deactivates a customer after a confirmation", async ({ page, company }) => {
    await page.goto("customers");

    await chooseRowAction(page, company.customer.name, "Deactivate");
    await clickDialogButton(page, "Deactivate");

    await expect(getRow(page, company.customer.code)).toContainText("Inactive");
});

for (const [filterLabel, optionLabel] of [
    ["Filter by salesperson", "Unassigned"],
    ["Filter by visit day", "Sunday"],
    ["Filter by price list", "Retail"],
]) {
    test(`lists only the customers that match ${optionLabel}`, async ({ page, company }) => {
        const { id } = await company.adminClient.createPriceList({ name: "Retail" });
        await addCustomer(company, { name: "Kios Teratai", visit_day: 0, price_list_id: id });
        await page.goto("customers");

        await chooseOption(page, filterLabel, optionLabel);

        await expect(getBodyRows(page)).toHaveText([/Kios Teratai/]);
    });
}

test.describe("selection", () => {
    test("sets one field of the selected customers and keeps the others", async ({
        page,
        company,
    }) => {
        await addCustomer(company, { name: "Warung Berkah" });
        await openAssignmentDrawer(page);

        await chooseOption(page, "Visit day", "Sunday");
        await clickDialogButton(page, "Save");

        await expect(getBodyRows(page)).toHaveText([/Sales 01.*Sunday/, /Unassigned.*Sunday/]);
    });

    test("leaves an unselected customer unchanged", async ({ page, company }) => {
        await company.adminClient.createPriceList({ name: "Retail" });
        await addCustomer(company, { name: "Warung Berkah" });
        await page.goto("customers");

        await page.getByLabel("Select Warung Berkah").check();
        await page.getByRole("button", { name: "Assign" }).click();
        await chooseOption(page, "Price list", "Retail");
        await clickDialogButton(page, "Save");

        await expect(getBodyRows(page)).toHaveText([/Wholesale/, /Retail/]);
    });

    test("extends to the matches on every page", async ({ page, company }) => {
        await Promise.all(Array.from({ length: 59 }, () => addCustomer(company)));
        await page.goto("customers");

        await page.getByLabel("Select all on this page").check();
        await page.getByRole("button", { name: "Select all 60" }).click();
        await page.getByRole("button", { name: "Assign" }).click();
        await chooseOption(page, "Salesperson", company.salesperson.name);
        await clickDialogButton(page, "Save");

        await getToast(page, "60 customers updated").waitFor();
        const { rows } = await company.adminClient.get("/admin/salespeople");
        expect(rows).toMatchObject([{ customer_count: 60 }]);
    });

    test("keeps an earlier selection when it extends to every match", async ({ page, company }) => {
        await Promise.all(
            Array.from({ length: 55 }, () => addCustomer(company, { name: "Warung" })),
        );
        await page.goto("customers");
        await page.getByLabel(`Select ${company.customer.name}`).check();
        await page.getByRole("searchbox").fill("warung");
        await page.getByText("1–50 of 55").waitFor();
        await page.getByLabel("Select all on this page").check();

        await page.getByRole("button", { name: "Select all 55" }).click();

        await expect(page.getByText("56 customers selected")).toBeVisible();
    });

    test("has an accessible drawer", async ({ page, company }) => {
        await addCustomer(company);
        await openAssignmentDrawer(page);
        await page.getByRole("dialog", { name: "Assign 2 customers" }).waitFor();

        await expectAccessible(page);
    });
});
