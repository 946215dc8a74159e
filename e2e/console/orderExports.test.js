import { listReferences, parseCsvRows } from "@sambang/dev/testing/exportFiles";
import { expectAccessible } from "./support/accessibility.js";
import { clickDialogButton, dropResponse, failRequests, getRow } from "./support/actions.js";
import { captureDownload, downloadFromMenu } from "./support/downloads.js";
import { expect } from "./support/fixtures.js";
import { getOrderLinks, test } from "./support/orderFixtures.js";

const openExportDialog = async page => {
    await page.goto("orders?dates=all");
    const exportButton = page.getByRole("button", { name: /^Export \d+ new order/ });
    await exportButton.waitFor();
    // Opening the dialog reads the new orders again.
    await Promise.all([page.waitForResponse("**/export-batches/next"), exportButton.click()]);
};

const downloadFromDialog = (page, buttonName = "Export") =>
    captureDownload(page, () => clickDialogButton(page, buttonName));

const expectFileOrders = (file, orders) =>
    expect(listReferences(parseCsvRows(file.bytes))).toEqual(listReferences(orders));

test("Acceptance check 11: the CSV has one row per line with order number, customer code, SKU, qty and line total", async ({
    page,
    orderCompany,
}) => {
    const { product, postOrder, createPricedProduct } = orderCompany;
    const soap = await createPricedProduct({ sku: "0017", unit_price: 350 });
    await postOrder({
        submitted_at: "2025-01-08T03:00:00.000Z",
        lines: [
            { product, qty_base: 3, discount_pct: 10 },
            { product: soap, qty_base: 3, unit_price: 350, discount_pct: 7 },
        ],
    });
    await postOrder({ lines: [{ product, qty_base: 24 }] });
    await page.goto("orders?dates=all");

    const file = await downloadFromMenu(page, "Export this list");

    const rows = parseCsvRows(file.bytes).map(row => [
        row.order_number,
        row.customer_code,
        row.sku,
        row.qty_base,
        row.line_total,
    ]);
    expect(rows).toEqual([
        ["SP-20270108-001", "C-0142", "MG-1000", "3", "33750"],
        ["SP-20270108-001", "C-0142", "0017", "3", "977"],
        ["SP-20270108-002", "C-0142", "MG-1000", "24", "300000"],
    ]);
});

test("exports only the orders of the filtered list", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    const order = await orderCompany.postOrder({ submitted_at: "2025-01-08T03:00:00.000Z" });
    await page.goto("orders?from=2025-01-08&to=2025-01-08");

    expectFileOrders(await downloadFromMenu(page, "Export this list"), [order]);
});

test("reports a failed list export", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    await failRequests(page, "/admin/orders/export");
    await page.goto("orders?dates=all");

    await page.getByRole("button", { name: "Export this list" }).click();
    await page.getByRole("menuitem", { name: "Excel workbook" }).click();

    await expect(page.getByRole("alert")).toContainText("Something went wrong");
});

test("downloads only the orders that no earlier export holds", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    await orderCompany.createExportBatch();
    const newOrder = await orderCompany.postOrder();
    await openExportDialog(page);

    expectFileOrders(await downloadFromDialog(page), [newOrder]);
});

test("marks orders as exported", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await openExportDialog(page);

    await downloadFromDialog(page);

    await expect(getRow(page, order.order_reference)).toContainText("Exported");
    await expect(page.getByRole("button", { name: "No new orders" })).toBeDisabled();
});

test("shows the flagged orders before exporting", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    await orderCompany.postFlaggedOrder();

    await openExportDialog(page);

    await expect(page.getByRole("dialog").getByRole("listitem")).toHaveText([
        /quoted Rp 11,000, price list Rp 12,500/,
    ]);
    await expectAccessible(page);
});

test("stops to show an order that was flagged during the review", async ({
    page,
    orderCompany,
}) => {
    await orderCompany.postOrder();
    await openExportDialog(page);
    await page.route("**/admin/export-batches", async route => {
        await orderCompany.postFlaggedOrder();
        await route.continue();
    });

    await clickDialogButton(page, "Export");

    await expect(page.getByRole("alert")).toContainText("Another order was flagged just now.");
    await expect(page.getByText("Check 1 flagged order first")).toBeVisible();
});

test("remembers the file format", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    await openExportDialog(page);
    await page.getByRole("radio", { name: "Excel workbook" }).check();

    await openExportDialog(page);

    expect((await downloadFromDialog(page)).name).toMatch(/^export-[\d-]+\.xlsx$/);
});

test("retries a failed download with the same orders", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await page.route(/\/file\?/, route => route.abort(), { times: 1 });
    await openExportDialog(page);
    await clickDialogButton(page, "Export");
    await expect(page.getByRole("alert")).toContainText("The export did not finish");
    await orderCompany.postOrder();

    expectFileOrders(await downloadFromDialog(page, "Download again"), [order]);
});

test("says that the file was saved when only its confirmation fails", async ({
    page,
    orderCompany,
}) => {
    await orderCompany.postOrder();
    await page.route("**/downloaded", route => route.abort());
    await openExportDialog(page);

    await downloadFromDialog(page);

    await expect(page.getByRole("alert")).toContainText("The file was saved");
});

test("leads to the file of an export whose response was lost", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await page.route("**/admin/export-batches", dropResponse);
    await openExportDialog(page);
    await clickDialogButton(page, "Export");

    await page
        .getByRole("dialog")
        .getByRole("link", { name: "Download from Past exports" })
        .click();

    expectFileOrders(await downloadFromMenu(page, "Download"), [order]);
});

test("downloads a past export again as the same file", async ({ page, orderCompany }) => {
    await orderCompany.postOrder();
    await orderCompany.createExportBatch();
    await page.goto("orders/exports");
    const firstFile = await downloadFromMenu(page, "Download");

    expect(await downloadFromMenu(page, "Download again")).toEqual(firstFile);
});

test("links a past export to its orders that were voided since", async ({ page, orderCompany }) => {
    await orderCompany.postVoidedOrder();
    const order = await orderCompany.postOrder();
    await orderCompany.createExportBatch();
    await orderCompany.adminClient.voidOrder(order, "Shop closed down");
    await page.goto("orders/exports");

    await page.getByRole("link", { name: "1 voided since" }).click();

    await expect(getOrderLinks(page)).toHaveText([order.order_reference]);
});

test("clears the warning of an export whose only order was voided", async ({
    page,
    orderCompany,
}) => {
    const order = await orderCompany.postOrder();
    await orderCompany.createExportBatch();
    await orderCompany.adminClient.voidOrder(order, "Shop closed down");
    await page.goto("orders/exports");

    await downloadFromMenu(page, "Download");

    await expect(page.getByText("Downloaded", { exact: true })).toBeVisible();
});
