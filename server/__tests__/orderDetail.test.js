import assert from "node:assert/strict";
import { test } from "node:test";
import { createOrderCompany } from "@sambang/dev/testing/orderCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

test("returns the quoted price and the list price of a line", async () => {
    const { adminClient, postFlaggedOrder } = await createOrderCompany(server.url);

    const [line] = (await adminClient.getOrder(await postFlaggedOrder())).lines;

    assert.deepEqual([line.unit_price, line.list_unit_price], [11_000, 12_500]);
});

test("returns the note of the order's visit", async () => {
    const { adminClient, postOrderWithNote } = await createOrderCompany(server.url);
    const order = await postOrderWithNote("Deliver before 10");

    assert.equal((await adminClient.getOrder(order)).visit_note, "Deliver before 10");
});

test("returns the time of the order's export", async () => {
    const { adminClient, postOrder, createExportBatch } = await createOrderCompany(server.url);
    const order = await postOrder();

    const batch = await createExportBatch();

    assert.equal((await adminClient.getOrder(order)).exported_at, batch.created_at);
});

test("treats another distributor's order as unknown", async () => {
    const order = await (await createOrderCompany(server.url)).postOrder();
    const { adminClient } = await createOrderCompany(server.url);

    await assert.rejects(adminClient.getOrder(order), { code: "NOT_FOUND" });
});

test("sends the reason for a void to the phone", async () => {
    const { adminClient, phoneClient, postOrder } = await createOrderCompany(server.url);
    const order = await postOrder();

    await adminClient.voidOrder(order, "Shop closed down");

    const [orderVoid] = (await phoneClient.pullEntity("order_voids")).rows;
    assert.deepEqual([orderVoid.id, orderVoid.void_reason], [order.id, "Shop closed down"]);
});

test("keeps the first reason when an order is voided twice", async () => {
    const { adminClient, postVoidedOrder } = await createOrderCompany(server.url);
    const voidedOrder = await postVoidedOrder();

    assert.deepEqual(await adminClient.voidOrder(voidedOrder, "Another reason"), voidedOrder);
});

test("refuses a void with a blank reason", async () => {
    const { adminClient, postOrder } = await createOrderCompany(server.url);

    await assert.rejects(adminClient.voidOrder(await postOrder(), "  "), {
        fields: { reason: "Reason is required" },
    });
});

test("leaves a rejected order unchanged when its void is refused", async () => {
    const { adminClient, postRejectedOrder } = await createOrderCompany(server.url);
    const order = await postRejectedOrder();

    await assert.rejects(adminClient.voidOrder(order, "Mistake"), { code: "ORDER_NOT_VOIDABLE" });

    assert.equal((await adminClient.getOrder(order)).voided_at, null);
});

test("refuses to void another distributor's order", async () => {
    const order = await (await createOrderCompany(server.url)).postOrder();
    const { adminClient } = await createOrderCompany(server.url);

    await assert.rejects(adminClient.voidOrder(order, "Mistake"), { code: "NOT_FOUND" });
});
