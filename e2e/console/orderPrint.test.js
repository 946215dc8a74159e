import { expect } from "./support/fixtures.js";
import { getOrderLinks, test } from "./support/orderFixtures.js";

const countPdfPages = async page =>
    (await page.pdf()).toString("latin1").match(/\/Type \/Page\b/g).length;

test("prints one order without the toolbar", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await page.goto(`orders/${order.id}`);

    await page.getByRole("link", { name: "Print" }).click();
    await page.emulateMedia({ media: "print" });

    await expect(page.getByRole("article")).toContainText(
        /Demo Distribusi.*Jl\. Kenanga 14.*Minyak Goreng 1 L.*Rp 13,875/,
    );
    await expect(page.getByRole("banner")).toBeHidden();
});

test("opens the browser's print dialog", async ({ page, orderCompany }) => {
    await page.goto(`orders/print?id=${(await orderCompany.postOrder()).id}`);
    await page.evaluate(() =>
        window.addEventListener("beforeprint", () => (document.title = "Printing")),
    );

    await page.getByRole("button", { name: "Print" }).click();

    await expect(page).toHaveTitle("Printing");
});

test("marks a voided order on paper", async ({ page, orderCompany }) => {
    await page.emulateMedia({ media: "print" });

    await page.goto(`orders/print?id=${(await orderCompany.postVoidedOrder()).id}`);

    await expect(page.getByText(/^Voided on/)).toBeVisible();
});

test("prints every page of the filtered list", async ({ page, orderCompany }) => {
    await Promise.all(Array.from({ length: 51 }, () => orderCompany.postFlaggedOrder()));
    await orderCompany.postOrder();
    await page.goto("orders?dates=all&is_flagged=true&page=2");

    await page.getByRole("link", { name: "Print" }).click();

    await expect(getOrderLinks(page)).toHaveCount(51);
    await expect(page.getByText("51 orders · Rp 622,710")).toBeVisible();
});

test("prints each order of the list on its own page", async ({ page, orderCompany }) => {
    await Promise.all(Array.from({ length: 3 }, () => orderCompany.postOrder()));
    await page.goto("orders/print?dates=all");

    await page.getByRole("button", { name: "One order a page" }).click();

    await expect(page.getByRole("article")).toHaveCount(3);
    expect(await countPdfPages(page)).toBe(3);
});

test("prints a short list on one page", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();

    await page.goto("orders/print?dates=all");

    await expect(getOrderLinks(page)).toHaveCount(1);
    expect(await countPdfPages(page)).toBe(1);
});
