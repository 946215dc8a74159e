import { DEMO_PIN } from "@sambang/dev/logins";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { expectAccessible } from "./support/accessibility.js";
import {
    chooseRowAction,
    clickDialogButton,
    failRequests,
    fillFields,
    getBodyRows,
    getRow,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const syncPhone = phoneClient =>
    phoneClient.send("GET", "/config", undefined, { "x-app-version": "1.4.2" });

/** Activates a new phone with the three codes on screen, and returns its salesperson. */
const activateWithShownCodes = async (page, adminClient) => {
    await page.getByRole("dialog", { name: "Activation codes" }).waitFor();
    const [distributor_code, code, pin] = await page.getByRole("definition").allTextContents();
    const { session } = await activatePhoneClient(adminClient, { code }, { distributor_code, pin });
    return session.salesperson;
};

const submitPin = async (page, salesperson, pin) => {
    await page.goto("salespeople");
    await chooseRowAction(page, salesperson.name, "Set PIN");
    await fillFields(page, { PIN: pin });
    await page.keyboard.press("Enter");
};

test("gives a new salesperson codes that activate a phone", async ({ page, adminClient }) => {
    await page.goto("salespeople");

    await page.getByRole("button", { name: "Add salesperson" }).click();
    await fillFields(page, { Name: "Sales 07", Code: "S07" });
    await clickDialogButton(page, "Save");
    await clickDialogButton(page, "Set PIN");

    expect(await activateWithShownCodes(page, adminClient)).toMatchObject({ name: "Sales 07" });
});

test("shows a typed PIN with both codes", async ({ page, company }) => {
    await submitPin(page, company.salesperson, DEMO_PIN);

    await expect(page.getByRole("definition")).toHaveText([
        company.adminClient.distributor.code,
        "S01",
        DEMO_PIN,
    ]);
});

test("keeps the PIN on screen when Enter is pressed again", async ({ page, company }) => {
    await submitPin(page, company.salesperson, DEMO_PIN);
    const dialog = page.getByRole("dialog", { name: "Activation codes" });
    await expect(dialog.locator(":focus")).toBeAttached();

    await page.keyboard.press("Enter");

    await expect(dialog).toContainText(DEMO_PIN);
});

test("returns the focus to the row after the codes are shown", async ({ page, company }) => {
    await submitPin(page, company.salesperson, DEMO_PIN);

    await clickDialogButton(page, "Done");

    await expect(page.getByRole("button", { name: "Actions for" })).toBeFocused();
});

test("refuses a PIN of five digits", async ({ page, company }) => {
    await submitPin(page, company.salesperson, DEMO_PIN.slice(1));

    await expect(page.getByText("PIN must be 6 digits")).toBeVisible();
});

test("renames a salesperson", async ({ page, company }) => {
    await page.goto("salespeople");

    await chooseRowAction(page, company.salesperson.name, "Edit");
    await fillFields(page, { Name: "Sales North" });
    await page.keyboard.press("Enter");

    await expect(getRow(page, "S01")).toContainText("Sales North");
});

test("shows the device, app version and last sync of a phone", async ({
    page,
    companyWithPhone,
}) => {
    const { phoneClient } = companyWithPhone;
    await syncPhone(phoneClient);

    await page.goto("salespeople");

    await expect(getRow(page, "S01").getByRole("cell")).toContainText([
        "Active",
        phoneClient.session.device_id,
        "1.4.2",
        /Just now|min ago/,
    ]);
});

test("filters by status", async ({ page, companyWithPhone }) => {
    await companyWithPhone.adminClient.createSalesperson({ name: "Sales 02" });
    await page.goto("salespeople");

    await page.getByRole("button", { name: "Pending" }).click();

    await expect(getBodyRows(page)).toHaveText([/Sales 02/]);
});

for (const actionLabel of ["Reset device", "Disable"]) {
    test(`warns about unsent orders before ${actionLabel}`, async ({ page, companyWithPhone }) => {
        await syncPhone(companyWithPhone.phoneClient);
        await page.goto("salespeople");

        await chooseRowAction(page, "Sales 01", actionLabel);

        await expect(page.getByRole("note")).toContainText(
            /Last sync: \d+ \w+ \d{4}.*Unsent orders stay on that phone/,
        );
    });
}

test("lets another phone activate with the old PIN after a reset", async ({
    page,
    companyWithPhone,
}) => {
    const { adminClient, salesperson } = companyWithPhone;
    await page.goto("salespeople");

    await chooseRowAction(page, salesperson.name, "Reset device");
    await clickDialogButton(page, "Reset device");

    await getRow(page, "Pending").waitFor();
    const { session } = await activatePhoneClient(adminClient, salesperson);
    expect(session.salesperson.id).toBe(salesperson.id);
});

test("shows the new PIN of a reset after the row has left the filter", async ({
    page,
    companyWithPhone,
}) => {
    await page.goto("salespeople?status=active");

    await chooseRowAction(page, "Sales 01", "Reset device");
    await page.getByLabel("Also generate a new PIN").check();
    await clickDialogButton(page, "Reset device");

    expect(await activateWithShownCodes(page, companyWithPhone.adminClient)).toMatchObject({
        code: "S01",
    });
});

test("keeps the device bound when the new PIN of a reset fails", async ({
    page,
    companyWithPhone,
}) => {
    const { phoneClient, salesperson } = companyWithPhone;
    await failRequests(page, `/admin/salespeople/${salesperson.id}/pin`);
    await page.goto("salespeople");
    await chooseRowAction(page, salesperson.name, "Reset device");
    await page.getByLabel("Also generate a new PIN").check();

    await clickDialogButton(page, "Reset device");
    await page.getByRole("alert").waitFor();

    expect(await syncPhone(phoneClient)).toMatchObject({ status: 200 });
});

test("locks out the phone of a disabled salesperson", async ({ page, companyWithPhone }) => {
    await page.goto("salespeople");

    await chooseRowAction(page, "Sales 01", "Disable");
    await clickDialogButton(page, "Disable");

    await getRow(page, "Disabled").waitFor();
    const { body } = await syncPhone(companyWithPhone.phoneClient);
    expect(body.code).toBe("SALESPERSON_DISABLED");
});

test("enables a disabled salesperson", async ({ page, company }) => {
    await company.adminClient.updateSalesperson(company.salesperson, { status: "disabled" });
    await page.goto("salespeople");

    await chooseRowAction(page, "Sales 01", "Enable");

    await expect(getRow(page, "S01")).toContainText("Pending");
});

test("has an accessible activation codes dialog", async ({ page, company }) => {
    await submitPin(page, company.salesperson, DEMO_PIN);
    await page.getByRole("dialog", { name: "Activation codes" }).waitFor();

    await expectAccessible(page);
});
