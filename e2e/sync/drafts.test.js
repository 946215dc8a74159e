import assert from "node:assert/strict";
import { test } from "node:test";
import { addPricedProducts } from "@sambang/dev/testing/directChanges";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_ORDER_LINES } from "@sambang/domain/limits";
import { createCompanyWithApp, listRecordIds, submitAndSync } from "./testPhones.js";

const server = await startTestServer();

const createDraft = async () => {
    const company = await createCompanyWithApp(server);
    const draft = await company.phone.saveDraft(company);
    return { ...company, ...company.phone.getAccount(), draft };
};

test("saves a draft at its first line", async () => {
    const { phone, customer, product } = await createCompanyWithApp(server);
    const { draftStore, orderStore } = phone.getAccount();
    await draftStore.openNewOrder({ customer });

    draftStore.setLine(product.id, { qty_base: 24 });
    await new Promise(resolve => orderStore.subscribe(resolve));

    const [draft] = (await phone.restartApp()).getAccount().orderStore.listRecords();
    assert.deepEqual([draft.status, draft.lines[0].qty_base], ["draft", 24]);
});

test("writes only the draft for a change of quantity", async () => {
    const { phone, draftStore, draft, product } = await createDraft();

    const { writes } = await phone.storage.recordAccess(() => {
        draftStore.setLine(product.id, { qty_base: 2 });
        return draftStore.saveOrder();
    });

    assert.deepEqual(new Set(writes.map(({ key }) => key.split("/").pop())), new Set([draft.id]));
});

test("never shows Queued when storage is full at Submit, and keeps the order open", async () => {
    const { phone, draftStore, orderStore, draft } = await createDraft();
    const shownStatuses = new Set([draft.status]);
    orderStore.subscribe(() => shownStatuses.add(phone.getOrder(draft).status));
    phone.storage.isFull = true;

    await assert.rejects(draftStore.submitOrder(), /disk is full/);

    assert.deepEqual([...shownStatuses], ["draft"]);
    assert.deepEqual(draftStore.getState().order.lines, draft.lines);
});

test("submits the edits that full storage could not save, once there is space", async () => {
    const { phone, draftStore, product } = await createDraft();
    phone.storage.isFull = true;
    draftStore.setLine(product.id, { qty_base: 9 });
    assert.equal(await draftStore.saveOrder(), false);

    phone.storage.isFull = false;

    assert.equal((await draftStore.submitOrder()).lines[0].qty_base, 9);
});

test("submits once for a double tap", async () => {
    const { adminClient, phone, draftStore } = await createDraft();

    await Promise.all([draftStore.submitOrder(), draftStore.submitOrder()]);
    await phone.waitForSync();

    assert.deepEqual(
        (await adminClient.listOrders()).map(order => order.revision),
        [1],
    );
});

test("ignores an edit that arrives after Submit", async () => {
    const { phone, draftStore, draft, product } = await createDraft();
    await draftStore.submitOrder();

    draftStore.setLine(product.id, { qty_base: 50 });
    await draftStore.saveOrder();

    assert.deepEqual(phone.getOrder(draft).lines, draft.lines);
});

test("opens a draft at the current prices, and says which lines changed", async () => {
    const { adminClient, phone, draftStore, draft, priceList, product } = await createDraft();
    await adminClient.setPrice(priceList, product, 13_000);
    await phone.syncNow();

    await draftStore.openStoredOrder(draft.id);

    const [{ previousLine, line }] = draftStore.getState().priceChanges;
    assert.deepEqual([previousLine.unit_price, line.unit_price], [12_500, 13_000]);
    assert.equal(phone.getOrder(draft).subtotal, 13_000);
});

test("keeps a draft's line when its product is deactivated", async () => {
    const { adminClient, phone, draftStore, draft, product } = await createDraft();
    await adminClient.updateProduct(product, { active: false });
    await phone.syncNow();

    await draftStore.openStoredOrder(draft.id);

    assert.deepEqual(draftStore.getState().order.lines, draft.lines);
});

test("keeps a submitted order's snapshot when master data is renamed", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitAndSync(company);

    await company.adminClient.updateProduct(company.product, { name: "Minyak Baru" });
    await company.adminClient.updateCustomer(company.customer, { name: "Toko Baru" });
    await company.phone.syncNow();

    assert.deepEqual(company.phone.getOrder(order), order);
});

test("removes a discarded draft from storage", async () => {
    const { orderStore, draft } = await createDraft();

    await orderStore.discardOrder(draft);

    assert.deepEqual(await orderStore.readRecords([draft.id]), []);
});

test("refuses a product without a price", async () => {
    const { adminClient, phone, draftStore } = await createDraft();
    const product = await adminClient.createProduct();
    await phone.syncNow();

    assert.throws(
        () => draftStore.setLine(product.id, { qty_base: 1 }),
        /No price for this customer/,
    );
});

test("refuses line 201, and syncs the first 200", async () => {
    const company = await createCompanyWithApp(server);
    const { phone, customer } = company;
    await addPricedProducts(server.database, company, MAX_ORDER_LINES);
    await phone.syncNow();
    const { draftStore, productStore } = phone.getAccount();
    const [lastId, ...ids] = listRecordIds(productStore);
    const draft = await phone.saveDraft({ customer, lines: ids.map(id => ({ product: { id } })) });

    assert.throws(() => draftStore.setLine(lastId, { qty_base: 1 }), /at most 200 products/);

    await draftStore.submitOrder();
    await phone.waitForSync();
    assert.equal((await company.adminClient.getOrder(draft)).line_count, MAX_ORDER_LINES);
});
