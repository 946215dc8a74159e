import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryStorage } from "@sambang/dev/standIns/memoryStorage";
import { startTestServer } from "@sambang/dev/testing/testServer";
import {
    createCompanyWithApp,
    createRejectedOrder,
    installPhone,
    reconnectPhone,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const server = await startTestServer();

const listServerStatuses = async adminClient =>
    (await adminClient.listOrders()).map(order => order.status);

test("queues an order offline, and syncs it when the network returns", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, product } = company;
    const order = await submitOffline({
        ...company,
        lines: [{ product, qty_base: 3, discount_pct: 10 }],
    });
    assert.equal(order.status, "queued");

    await reconnectPhone(phone);

    assert.equal(phone.getOrder(order).status, "synced");
    assert.equal((await adminClient.getOrder(order)).grand_total, 37_463);
});

test("syncs one order when its response is lost and its product is then deactivated", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, product } = company;
    phone.loseNextResponse("/orders");
    const order = await submitAndSync(company);
    assert.equal(order.status, "queued");
    await adminClient.updateProduct(product, { active: false });

    await phone.syncNow();

    assert.equal(phone.getOrder(order).status, "synced");
    assert.deepEqual(await listServerStatuses(adminClient), ["synced"]);
});

test("posts an order once when reconnect, foreground and Sync now coincide", async () => {
    const company = await createCompanyWithApp(server);
    const { phone } = company;
    await submitOffline(company);

    phone.networkStatus.setConnected(true);
    phone.appState.enterForeground();
    await phone.syncNow();

    assert.equal(phone.requests.filter(({ url }) => url === "/orders").length, 1);
});

test("stores one set of lines when two copies of the app post one order in parallel", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone } = company;
    const order = await submitOffline(company);

    const storage = createMemoryStorage(Object.fromEntries(phone.storage.values));
    const phoneCopy = await installPhone(server.url, { storage });
    await Promise.all([phoneCopy.waitForSync(), reconnectPhone(phone)]);

    assert.deepEqual(await listServerStatuses(adminClient), ["synced"]);
    assert.equal((await adminClient.getOrder(order)).lines.length, 1);
});

test("syncs the orders behind a rejected one in the same run", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, priceList } = company;
    const product = await adminClient.createProduct();
    await adminClient.setPrice(priceList, product, 500);
    await phone.syncNow();
    await adminClient.updateProduct(product, { active: false });
    const orders = [
        await submitOffline({ ...company, product }),
        await submitOffline(company),
        await submitOffline(company),
    ];

    await reconnectPhone(phone);

    assert.deepEqual(
        orders.map(order => phone.getOrder(order).status),
        ["rejected", "synced", "synced"],
    );
});

test("delivers both orders when the app is killed after a Submit during an upload", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone } = company;
    const upload = phone.holdNextResponse("/orders");
    await phone.submitOrder(company);
    await upload;
    await phone.submitOrder(company);

    await (await phone.restartApp()).waitForSync();

    assert.deepEqual(await listServerStatuses(adminClient), ["synced", "synced"]);
});

test("keeps the quoted price of a queued order when the price list changes", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, priceList, product } = company;
    const order = await submitOffline(company);
    await adminClient.setPrice(priceList, product, 13_000);

    await reconnectPhone(phone);

    assert.deepEqual(phone.getOrder(order).lines, order.lines);
    assert.deepEqual((await adminClient.getOrder(order)).flags, ["price_mismatch"]);
});

test("syncs an edited rejected order as its next revision", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, product } = company;
    const order = await createRejectedOrder(company);
    const { draftStore } = phone.getAccount();

    await draftStore.openStoredOrder(order.id);
    draftStore.setLine(product.id, { qty_base: 7 });
    await draftStore.submitOrder();
    await phone.waitForSync();

    const { status, revision, lines } = await adminClient.getOrder(order);
    assert.deepEqual([status, revision, lines[0].qty_base], ["synced", 2, 7]);
    assert.equal(phone.getOrder(order).status, "synced");
});

test("pushes a queued order while storage is full", async () => {
    const company = await createCompanyWithApp(server);
    await submitOffline(company);
    company.phone.storage.isFull = true;

    await reconnectPhone(company.phone);

    assert.deepEqual(await listServerStatuses(company.adminClient), ["synced"]);
    assert.equal(company.phone.getSyncStatus().failure, "storage");
});
