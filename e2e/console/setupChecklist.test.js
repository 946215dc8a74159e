import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD } from "@sambang/dev/logins";
import { generateEmail } from "@sambang/dev/testing/adminClient";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import { clickButton, clickDialogButton, fillFields } from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const clickLink = (page, name) => page.getByRole("link", { name, exact: true }).click();

const getNextStep = page => page.locator("[aria-current=step]");

const addRecord = async (page, buttonName, textsByLabel) => {
    await clickButton(page, buttonName);
    const drawer = page.getByRole("dialog", { name: buttonName });
    await fillFields(drawer, textsByLabel);
    await clickDialogButton(page, "Save");
    await drawer.waitFor({ state: "hidden" });
};

const registerCompany = async page => {
    await page.goto("register");
    await fillFields(page, {
        "Company name": "Sinar Timur",
        Email: generateEmail(),
        Password: DEMO_PASSWORD,
    });
    await clickButton(page, "Register");
};

const completeProductStep = async page => {
    await clickLink(page, "Add products");
    await addRecord(page, "Add product", { SKU: "TM-350", Name: "Teh Melati", "Base unit": "btl" });
    await clickLink(page, "Continue setup");
};

const completePriceStep = async page => {
    await clickLink(page, "Set prices");
    await addRecord(page, "Add price list", { Name: "Retail" });
    await page.getByLabel("Price of Teh Melati").fill("3500");
    await clickButton(page, "Save prices");
    await page.getByRole("button", { name: "Save prices" }).waitFor({ state: "hidden" });
    await clickLink(page, "Continue setup");
};

/** Returns the three codes that the console shows for the phone. */
const completeSalespersonStep = async page => {
    await clickLink(page, "Add salespeople");
    await addRecord(page, "Add salesperson", { Name: "Sales 01", Code: "S01" });
    await clickDialogButton(page, "Set PIN");
    await page.getByRole("dialog", { name: "Activation codes" }).waitFor();
    const [distributor_code, salesperson_code, pin] = await page
        .getByRole("definition")
        .allTextContents();
    await clickDialogButton(page, "Done");
    await clickLink(page, "Continue setup");
    return { distributor_code, salesperson_code, pin };
};

const completeCustomerStep = async page => {
    await clickLink(page, "Add customers");
    await addRecord(page, "Add customer", { Name: "Warung Berkah", Code: "C-1" });
    await clickLink(page, "Continue setup");
};

test("leads a new clerk from Register to an activated phone and the dashboard", async ({
    page,
    serverUrl,
}) => {
    test.slow();
    await registerCompany(page);
    await completeProductStep(page);
    await completePriceStep(page);
    const codes = await completeSalespersonStep(page);
    await completeCustomerStep(page);
    await expect(getNextStep(page)).toContainText("Activate the first phone");

    await createHttpClient(serverUrl).post("/auth/activate", { ...codes, device_id: randomUUID() });

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Today");
    await expect(page.getByRole("list", { name: "Setup steps" })).toBeHidden();
});

test("shows the distributor code", async ({ page, adminClient }) => {
    await page.goto("");

    await expect(page.getByRole("main")).toContainText(adminClient.distributor.code);
});

test.describe("with a product and a salesperson", () => {
    test.beforeEach(async ({ page, adminClient }) => {
        await adminClient.createProduct();
        await adminClient.createSalesperson();
        await page.goto("");
        await getNextStep(page).waitFor();
    });

    test("points to the first step that is not done", async ({ page }) => {
        await expect(getNextStep(page)).toContainText("Set your prices");
    });

    test("names the next step on other pages", async ({ page }) => {
        await clickLink(page, "Settings");

        await expect(page.getByRole("region", { name: "Setup" })).toContainText(
            "2 of 5 steps done. Next: set your prices.",
        );
    });

    test("has no accessibility violations", async ({ page }) => {
        await expectAccessible(page);
    });

    test("fits a phone", async ({ page }) => {
        await page.setViewportSize(PHONE_VIEWPORT);

        await expectNoHorizontalScroll(page);
    });
});
