import { DEMO_PASSWORD, OTHER_PASSWORD } from "@sambang/dev/logins";
import { createStaffClient, generateEmail, signInAdmin } from "@sambang/dev/testing/adminClient";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import {
    chooseOption,
    chooseRowAction,
    clickButton,
    clickDialogButton,
    fillFields,
    getRow,
    getToast,
} from "./support/actions.js";
import { test as consoleTest, expect, PHONE_VIEWPORT, signInPage } from "./support/fixtures.js";

const test = consoleTest.extend({
    staffClient: async ({ adminClient }, use) => use(await createStaffClient(adminClient)),
});

const getField = (page, label) => page.getByRole("dialog").getByLabel(label, { exact: true });

const submitDrawer = async (page, textsByLabel) => {
    await fillFields(page.getByRole("dialog"), textsByLabel);
    await page.keyboard.press("Enter");
};

const submitPasswordChange = async (page, currentPassword) => {
    await clickButton(page, "Change password");
    await submitDrawer(page, {
        "Current password": currentPassword,
        "New password": OTHER_PASSWORD,
    });
};

test.beforeEach(async ({ page, staffClient }) => {
    await page.goto("settings");
    await getRow(page, staffClient.admin.email).waitFor();
});

test("shows the company's details after a save", async ({ page }) => {
    await clickButton(page, "Edit company");

    await chooseOption(page, "Time zone", "Asia/Makassar");
    await submitDrawer(page, { "Company name": "Sinar Timur", "Discount limit": "7,5" });

    await expect(getRow(page, "Name")).toContainText("Sinar Timur");
    await expect(getRow(page, "Time zone")).toContainText("Asia/Makassar");
    await expect(getRow(page, "Discount limit")).toContainText("7.5%");
});

test("explains an invalid discount limit and keeps what was typed", async ({ page }) => {
    await clickButton(page, "Edit company");

    await submitDrawer(page, { "Company name": "Sinar Timur", "Discount limit": "120" });

    await expect(getField(page, "Discount limit")).toHaveAccessibleDescription(/at most 100/);
    await expect(getField(page, "Company name")).toHaveValue("Sinar Timur");
});

test("changes the owner's password", async ({ page, serverUrl, adminClient }) => {
    await submitPasswordChange(page, DEMO_PASSWORD);
    await getToast(page, "Password changed").waitFor();

    const { admin } = await signInAdmin(serverUrl, {
        ...adminClient.admin,
        password: OTHER_PASSWORD,
    });

    expect(admin).toEqual(adminClient.admin);
});

test("stays signed in after a password change", async ({ page }) => {
    await submitPasswordChange(page, DEMO_PASSWORD);
    await getToast(page, "Password changed").waitFor();

    await page.reload();

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Settings");
});

test("explains a wrong current password at its field", async ({ page }) => {
    await submitPasswordChange(page, OTHER_PASSWORD);

    await expect(getField(page, "Current password")).toHaveAccessibleDescription(
        "Current password is wrong",
    );
});

test("lists a new staff account", async ({ page }) => {
    const email = generateEmail();
    await clickButton(page, "Add staff");

    await submitDrawer(page, { Email: email, Password: DEMO_PASSWORD });

    await expect(getRow(page, email)).toContainText("Staff");
});

test("explains an email that is taken at its field", async ({ page, staffClient }) => {
    await clickButton(page, "Add staff");

    await submitDrawer(page, { Email: staffClient.admin.email, Password: DEMO_PASSWORD });

    await expect(getField(page, "Email")).toHaveAccessibleDescription(/already exists/);
});

test("resets a staff password", async ({ page, serverUrl, staffClient }) => {
    await chooseRowAction(page, staffClient.admin.email, "Reset password");
    await submitDrawer(page, { "New password": OTHER_PASSWORD });
    await getToast(page, "Password reset").waitFor();

    const { admin } = await signInAdmin(serverUrl, {
        ...staffClient.admin,
        password: OTHER_PASSWORD,
    });

    expect(admin).toEqual(staffClient.admin);
});

test("removes a staff account after confirmation", async ({ page, staffClient }) => {
    await chooseRowAction(page, staffClient.admin.email, "Remove");

    await clickDialogButton(page, "Remove");

    await expect(getToast(page, "Staff account removed")).toBeVisible();
    await expect(getRow(page, staffClient.admin.email)).toBeHidden();
});

test("shows staff only their own account", async ({ page, staffClient }) => {
    await signInPage(page, staffClient);

    await page.reload();

    await expect(page.getByRole("main").getByRole("heading", { level: 2 })).toHaveText([
        "Your account",
    ]);
});

test("fits a phone", async ({ page }) => {
    await page.setViewportSize(PHONE_VIEWPORT);

    await expectNoHorizontalScroll(page);
});

test("has no accessibility violations", async ({ page }) => {
    await expectAccessible(page);
});

for (const button of ["Edit company", "Change password", "Add staff"]) {
    test(`"${button}" has no accessibility violations`, async ({ page }) => {
        await clickButton(page, button);
        await page.getByRole("dialog").waitFor();

        await expectAccessible(page);
    });
}

for (const action of ["Reset password", "Remove"]) {
    test(`"${action}" has no accessibility violations`, async ({ page, staffClient }) => {
        await chooseRowAction(page, staffClient.admin.email, action);
        await page.getByRole("dialog").waitFor();

        await expectAccessible(page);
    });
}
