import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "@sambang/dev/testing/testServer";
import {
    createCompanyWithApp,
    createRejectedOrder,
    reconnectPhone,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const server = await startTestServer();

const cancelOrder = ({ phone }, order) => phone.getAccount().orderStore.cancelOrder(order.id);

const assertCancellationRefused = async ({ phone, adminClient }, order) => {
    assert.equal(phone.getOrder(order).status, "synced");
    assert.equal(phone.getOrder(order).is_cancel_refused, true);
    assert.deepEqual((await adminClient.getOrder(order)).flags, ["cancel_requested"]);
};

test("pushes the cancellation of an order that was never sent", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitOffline(company);

    await cancelOrder(company, order);
    await reconnectPhone(company.phone);

    const { status, revision } = await company.adminClient.getOrder(order);
    assert.deepEqual([status, revision], ["cancelled", 2]);
    assert.equal(company.phone.getOrder(order).status, "cancelled");
});

test("shows Synced with a notice when the cancelled order's response had been lost", async () => {
    const company = await createCompanyWithApp(server);
    company.phone.loseNextResponse("/orders");
    const order = await submitAndSync(company);

    await cancelOrder(company, order);
    await company.phone.waitForSync();

    await assertCancellationRefused(company, order);
});

test("pushes a cancellation that is made while the order uploads", async () => {
    const company = await createCompanyWithApp(server);
    const upload = company.phone.holdNextResponse("/orders");
    const order = await company.phone.submitOrder(company);
    const deliverResponse = await upload;

    await cancelOrder(company, order);
    deliverResponse();
    await company.phone.waitForSync();

    await assertCancellationRefused(company, order);
});

test("refuses to cancel a synced order", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitAndSync(company);

    await assert.rejects(cancelOrder(company, order), /The office already has this order/);
});

test("counts an unsent cancellation as pending", async () => {
    const company = await createCompanyWithApp(server);

    await cancelOrder(company, await submitOffline(company));

    await assert.rejects(company.phone.getAccount().signOut(), /1 order not yet synced/);
});

test("cancels a rejected order that is discarded", async () => {
    const company = await createCompanyWithApp(server);
    const order = await createRejectedOrder(company);

    await company.phone.getAccount().orderStore.discardOrder(order);
    await company.phone.waitForSync();

    assert.equal((await company.adminClient.getOrder(order)).status, "cancelled");
});

test("receives the reason of an order that the office voids", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitAndSync(company);

    await company.adminClient.voidOrder(order, "Shop closed down");
    await company.phone.syncNow();

    const voids = company.phone.getAccount().voidStore.getState().records;
    assert.equal(voids.get(order.id).void_reason, "Shop closed down");
});
