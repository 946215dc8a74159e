import { expectAccessible } from "./support/accessibility.js";
import { failRequests } from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const getHeading = page => page.getByRole("heading", { level: 1 });

const clickMenuLink = (page, name) =>
    page.getByRole("navigation").getByRole("link", { name }).click();

test.beforeEach(async ({ page, company }) => {
    await page.goto("products");
    await page.getByText(company.product.sku).waitFor();
});

test("names the page in the document title", async ({ page }) => {
    await clickMenuLink(page, "Customers");

    await expect(page).toHaveTitle("Customers · Sambang");
});

test("moves the keyboard focus into the page that a menu link opens", async ({ page }) => {
    await page.getByRole("link", { name: "Customers" }).press("Enter");
    await expect(getHeading(page)).toHaveText("Customers");

    await expect(page.getByRole("main")).toBeFocused();
});

test("shows a not-found page for an unknown path", async ({ page }) => {
    await page.goto("invoices");

    await expect(getHeading(page)).toHaveText("Page not found");
});

test("recovers from a missing page chunk with a reload", async ({ page }) => {
    await page.route("**/assets/CustomerListPage-*.js", route => route.fulfill({ status: 404 }));
    await clickMenuLink(page, "Customers");
    await page.getByText("This page could not be opened").waitFor();
    await page.unrouteAll();

    await page.getByRole("button", { name: "Reload" }).click();

    await expect(getHeading(page)).toHaveText("Customers");
});

test("recovers from a failed session request with Retry", async ({ page }) => {
    const restoreRequests = await failRequests(page, "/admin/session");
    await page.reload();
    await page.getByRole("alert").waitFor();
    await restoreRequests();

    await page.getByRole("button", { name: "Retry" }).click();

    await expect(getHeading(page)).toHaveText("Products");
});

test("hides the sidebar in print", async ({ page }) => {
    await page.emulateMedia({ media: "print" });

    await expect(page.getByRole("navigation")).toBeHidden();
});

test.describe("on a phone", () => {
    test.use({ viewport: PHONE_VIEWPORT });

    test.beforeEach(async ({ page }) => {
        await page.getByRole("button", { name: "Open menu" }).click();
        await page.getByRole("navigation").waitFor();
    });

    test("closes the menu when a link is followed", async ({ page }) => {
        await clickMenuLink(page, "Customers");

        await expect(getHeading(page)).toHaveText("Customers");
        await expect(page.getByRole("navigation")).toBeHidden();
    });

    test("has an accessible menu", async ({ page }) => {
        await expectAccessible(page);
    });
});
