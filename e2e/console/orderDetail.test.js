import { expectAccessible } from "./support/accessibility.js";
import { clickDialogButton, failRequests } from "./support/actions.js";
import { expect } from "./support/fixtures.js";
import { test } from "./support/orderFixtures.js";

const openVoidDialog = async (page, order) => {
    await page.goto(`orders/${order.id}`);
    await page.getByRole("button", { name: "Void order" }).click();
};

const submitReason = async (page, reason) => {
    await page.getByLabel("Reason").fill(reason);
    await clickDialogButton(page, "Void order");
};

test("shows a line in cartons and pieces, and the totals", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder({
        lines: [{ product: orderCompany.product, qty_base: 27, discount_pct: 10 }],
    });

    await page.goto(`orders/${order.id}`);

    await expect(page.getByRole("cell")).toContainText([
        "Minyak Goreng 1 L",
        "2 ctn + 3 pcs",
        /12,500\s*per pcs/,
        "10%",
        "11%",
        "Rp 303,750",
    ]);
    await expect(page.getByRole("definition")).toHaveText([
        "Rp 337,500",
        "− Rp 33,750",
        "Rp 33,413",
        "Rp 337,163",
    ]);
});

test("shows a not-found page for an id that is no order", async ({ page, orderCompany }) => {
    await page.goto(`orders/${orderCompany.product.id}`);

    await expect(page).toHaveTitle(/^Page not found/);
});

test("shows the visit note as text", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrderWithNote("<b>Back door</b>");

    await page.goto(`orders/${order.id}`);

    await expect(page.getByText("<b>Back door</b>")).toBeVisible();
});

for (const [line, explanation] of [
    [{ unit_price: 11_000 }, "quoted Rp 11,000, price list Rp 12,500"],
    [{ tax_rate: 0.1 }, "taxed at 10%, product's rate 11%"],
    [{ discount_pct: 25 }, "25% discount, company limit 20%"],
]) {
    test(`explains a flagged line as "${explanation}"`, async ({ page, orderCompany }) => {
        const order = await orderCompany.postOrder({
            lines: [{ product: orderCompany.product, ...line }],
        });

        await page.goto(`orders/${order.id}`);

        await expect(page.getByRole("note")).toContainText(`Minyak Goreng 1 L: ${explanation}`);
    });
}

test("explains a line whose price was removed", async ({ page, orderCompany }) => {
    await orderCompany.adminClient.setPrice(orderCompany.priceList, orderCompany.product, null);
    const order = await orderCompany.postOrder();

    await page.goto(`orders/${order.id}`);

    await expect(page.getByRole("note")).toContainText("quoted Rp 12,500, not on the price list");
});

test("explains an order over the credit limit", async ({ page, orderCompany }) => {
    await orderCompany.adminClient.updateCustomer(orderCompany.customer, { credit_limit: 10_000 });
    const order = await orderCompany.postOrder();

    await page.goto(`orders/${order.id}`);

    await expect(page.getByRole("note")).toContainText(
        "Grand total Rp 13,875, credit limit Rp 10,000",
    );
});

test("explains a request to cancel", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await orderCompany.phoneClient.postOrder({ ...order, revision: 2, status: "cancelled" });

    await page.goto(`orders/${order.id}`);

    await expect(page.getByRole("alert")).toContainText("It counts unless you void it.");
});

test("shows a rejected order's reason, and offers no void", async ({ page, orderCompany }) => {
    const order = await orderCompany.postRejectedOrder();

    await page.goto(`orders/${order.id}`);

    await expect(page.getByRole("alert")).toContainText("Teh Celup is no longer sold.");
    await expect(page.getByRole("button", { name: "Void order" })).toBeHidden();
});

test("voids an order with a reason", async ({ page, orderCompany }) => {
    await openVoidDialog(page, await orderCompany.postOrder());

    await submitReason(page, "Entered twice");

    await expect(page.getByRole("alert")).toContainText("Reason: Entered twice");
});

test("requires a reason for a void", async ({ page, orderCompany }) => {
    await openVoidDialog(page, await orderCompany.postOrder());

    await submitReason(page, " ");

    await expect(page.getByLabel("Reason")).toHaveAccessibleDescription(/Reason is required/);
});

test("keeps the typed reason when the void fails", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await failRequests(page, `/admin/orders/${order.id}/void`);
    await openVoidDialog(page, order);

    await submitReason(page, "Entered twice");

    await expect(page.getByRole("alert")).toContainText("Something went wrong");
    await expect(page.getByLabel("Reason")).toHaveValue("Entered twice");
});

test("warns before voiding an exported order", async ({ page, orderCompany }) => {
    const order = await orderCompany.postOrder();
    await orderCompany.createExportBatch();

    await openVoidDialog(page, order);

    await expect(page.getByRole("dialog")).toContainText("This order was already exported");
    await expectAccessible(page);
});

test("warns after a void when a colleague exported the order meanwhile", async ({
    page,
    orderCompany,
}) => {
    await openVoidDialog(page, await orderCompany.postOrder());
    await orderCompany.createExportBatch();

    await submitReason(page, "Entered twice");

    await expect(page.getByRole("alert")).toContainText("This order had already been exported.");
});
