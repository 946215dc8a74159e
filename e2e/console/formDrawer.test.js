import {
    chooseRowAction,
    clickDialogButton,
    dropResponse,
    failRequests,
    getRow,
    getSelect,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const TYPED_NAME = "Toko Baru";

const getNameInput = page => page.getByRole("textbox", { name: "Name" });

test.beforeEach(async ({ page, company }) => {
    await page.goto("products");
    await page.getByRole("link", { name: "Customers" }).click();
    await chooseRowAction(page, company.customer.name, "Edit");
    await expect(getNameInput(page)).toBeFocused();
});

test("returns the focus to the row when an unchanged form closes", async ({ page }) => {
    await page.keyboard.press("Escape");

    await expect(page.getByRole("button", { name: "Actions for" })).toBeFocused();
});

test("keeps typed text when closing is cancelled", async ({ page }) => {
    await getNameInput(page).fill(TYPED_NAME);

    await page.keyboard.press("Escape");
    await clickDialogButton(page, "Keep editing");

    await expect(getNameInput(page)).toHaveValue(TYPED_NAME);
});

test("closes when the changes are discarded", async ({ page }) => {
    await getNameInput(page).fill(TYPED_NAME);

    await clickDialogButton(page, "Cancel");
    await clickDialogButton(page, "Discard");

    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("asks before the browser's Back button loses typed text", async ({ page }) => {
    await getNameInput(page).fill(TYPED_NAME);

    await page.evaluate(() => history.back());

    await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
});

test("focuses the first invalid field", async ({ page }) => {
    await getNameInput(page).clear();

    await clickDialogButton(page, "Save");

    await expect(getNameInput(page)).toBeFocused();
    await expect(getNameInput(page)).toHaveAccessibleDescription("Name is required");
});

test("keeps typed text when the save fails", async ({ page, company }) => {
    await failRequests(page, `/admin/customers/${company.customer.id}`);
    await getNameInput(page).fill(TYPED_NAME);

    await page.keyboard.press("Enter");

    await expect(page.getByRole("alert")).toContainText("Something went wrong on the server");
    await expect(getNameInput(page)).toHaveValue(TYPED_NAME);
});

test("keeps a concurrent change to another field", async ({ page, company }) => {
    await getNameInput(page).fill(TYPED_NAME);
    await company.adminClient.updateCustomer(company.customer, { visit_day: 2 });

    await page.keyboard.press("Enter");

    await expect(getRow(page, TYPED_NAME)).toContainText("Tuesday");
});

for (const key of ["Enter", "Tab"]) {
    test(`chooses the only matching option with ${key}`, async ({ page }) => {
        await getSelect(page, "Visit day").focus();
        await page.keyboard.type("tue");

        await page.keyboard.press(key);

        await expect(getSelect(page, "Visit day")).toHaveValue("Tuesday");
    });
}

test("lists a change whose response was lost", async ({ page, company }) => {
    await page.route(`**/admin/customers/${company.customer.id}`, dropResponse);
    await getNameInput(page).fill(TYPED_NAME);

    await page.keyboard.press("Enter");

    await expect(getRow(page, company.customer.code)).toContainText(TYPED_NAME);
});
