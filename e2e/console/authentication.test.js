import { DEMO_PASSWORD, OTHER_PASSWORD } from "@sambang/dev/logins";
import { generateEmail, registerDistributor } from "@sambang/dev/testing/adminClient";
import { expectAccessible } from "./support/accessibility.js";
import {
    chooseOption,
    chooseRowAction,
    clickDialogButton,
    failRequests,
    fillFields,
    getRow,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const submitSignIn = async (page, { admin }, password = DEMO_PASSWORD) => {
    await fillFields(page, { Email: admin.email, Password: password });
    await page.keyboard.press("Enter");
};

const submitRegistration = async (page, email = generateEmail()) => {
    await fillFields(page, {
        "Company name": "Demo Distribusi",
        Email: email,
        Password: DEMO_PASSWORD,
    });
    await page.keyboard.press("Enter");
};

/** Types a new product name, ends the session, and saves. */
const saveWithExpiredSession = async (page, { adminClient, product }) => {
    await page.goto("products");
    await chooseRowAction(page, product.name, "Edit");
    await fillFields(page, { Name: "Minyak Goreng 2 L" });
    await adminClient.delete("/admin/session");
    await clickDialogButton(page, "Save");
    await page.getByRole("dialog", { name: "Your session has ended" }).waitFor();
};

test("shows the distributor code after registration", async ({ page }) => {
    await page.goto("register");

    await submitRegistration(page);

    await expect(page.getByRole("complementary")).toContainText(/Code [A-Z2-9]{6}/);
});

test("registers in the chosen time zone", async ({ page }) => {
    await page.goto("register");

    await chooseOption(page, "Time zone", "Asia/Makassar");
    await submitRegistration(page);

    await page.getByRole("navigation").waitFor();
    const response = await page.request.get("/admin/session");
    expect((await response.json()).distributor.time_zone).toBe("Asia/Makassar");
});

test("shows a registered email at its field", async ({ page, serverUrl }) => {
    const { admin } = await registerDistributor(serverUrl);
    await page.goto("register");

    await submitRegistration(page, admin.email);

    await expect(page.getByLabel("Email")).toHaveAccessibleDescription(
        "An account with this email already exists",
    );
});

test("explains a wrong password", async ({ page, serverUrl }) => {
    await page.goto("sign-in");

    await submitSignIn(page, await registerDistributor(serverUrl), OTHER_PASSWORD);

    await expect(page.getByRole("alert")).toHaveText("Wrong email or password");
});

test("returns to the requested page after sign-in", async ({ page, serverUrl }) => {
    await page.goto("products?search=teh");

    await submitSignIn(page, await registerDistributor(serverUrl));

    await expect(page).toHaveURL("products?search=teh");
});

test("keeps an open form through an expired session", async ({ page, company }) => {
    await saveWithExpiredSession(page, company);

    await fillFields(page, { Password: DEMO_PASSWORD });
    await clickDialogButton(page, "Sign in");
    await clickDialogButton(page, "Save");

    await expect(getRow(page, company.product.sku)).toContainText("Minyak Goreng 2 L");
});

test("offers another account after an expired session", async ({ page, company }) => {
    await saveWithExpiredSession(page, company);

    await clickDialogButton(page, "Use another account");
    await clickDialogButton(page, "Discard");

    await expect(page).toHaveURL("sign-in");
});

test("ends the session on sign-out", async ({ page, adminClient }) => {
    await page.goto("products");

    await page.getByRole("button", { name: "Sign out" }).click();

    await expect(page).toHaveURL("sign-in");
    await expect(adminClient.get("/admin/session")).rejects.toMatchObject({ status: 401 });
});

test("shows the next account no cached data", async ({ page, company, serverUrl }) => {
    await page.goto("products");
    await getRow(page, company.product.sku).waitFor();
    await page.getByRole("button", { name: "Sign out" }).click();
    await failRequests(page, "/admin/products");

    await submitSignIn(page, await registerDistributor(serverUrl));
    await page.getByRole("navigation").getByRole("link", { name: "Products" }).click();

    await page.getByRole("button", { name: "Retry" }).waitFor();
    await expect(getRow(page, company.product.sku)).toBeHidden();
});

for (const path of ["register", "sign-in"]) {
    test(`has an accessible ${path} page with field errors`, async ({ page }) => {
        await page.goto(path);
        await page.getByLabel("Email").press("Enter");
        await page.getByText("Email is required").waitFor();

        await expectAccessible(page);
    });
}

test("has an accessible expired-session dialog", async ({ page, company }) => {
    await saveWithExpiredSession(page, company);

    await expectAccessible(page);
});
