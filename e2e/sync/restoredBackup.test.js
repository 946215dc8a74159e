import assert from "node:assert/strict";
import { test } from "node:test";
import { signInAdmin } from "@sambang/dev/testing/adminClient";
import { createBackup, startRestoredServer } from "@sambang/dev/testing/backups";
import { buildCredentials } from "@sambang/dev/testing/headlessPhone";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import {
    activateNewPhone,
    createCompanyWithApp,
    DAY_MS,
    getPhonePrice,
    listRecordIds,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const server = await startTestServer();

/** Restores `backupPath`, and returns `company` with its console and its synced phone on the result. */
const restoreCompany = async (company, backupPath) => {
    const { url, database } = await startRestoredServer(backupPath);
    const adminClient = await signInAdmin(url, company.adminClient.admin);
    const phone = await company.phone.restartApp({ serverUrl: url });
    phone.networkStatus.setConnected(true);
    await phone.waitForSync();
    return { ...company, adminClient, phone, database };
};

/** Maps each order's id to its `fields` on the server. */
const mapServerOrders = async ({ adminClient }, ...fields) =>
    Object.fromEntries(
        (await adminClient.listOrders()).map(order => [
            order.id,
            fields.map(field => order[field]),
        ]),
    );

test("loses no order that the phone still holds, and keeps each reference", async () => {
    const company = await createCompanyWithApp(server);
    const { phone } = company;
    await submitAndSync(company);
    const backupPath = await createBackup(server);
    await submitAndSync(company);
    await phone.getAccount().orderStore.cancelOrder((await submitOffline(company)).id);
    phone.networkStatus.setConnected(true);
    phone.clock.advanceTime(30 * DAY_MS);
    await submitAndSync(company);
    const fields = ["order_reference", "status", "grand_total"];
    const expectedOrders = await mapServerOrders(company, ...fields);

    const restoredCompany = await restoreCompany(company, backupPath);

    assert.equal(Object.keys(expectedOrders).length, 4);
    assert.deepEqual(await mapServerOrders(restoredCompany, ...fields), expectedOrders);
});

test("gets back a visit that was made after the backup", async () => {
    const company = await createCompanyWithApp(server);
    const backupPath = await createBackup(server);
    const { visitStore } = company.phone.getAccount();
    const { id } = await visitStore.startVisit(company.customer);
    await visitStore.endVisit(id, "Closed");
    company.phone.clock.advanceTime(DAY_MS);
    await company.phone.syncNow();

    const { database } = await restoreCompany(company, backupPath);

    const { rows } = await database.query("SELECT no_order_reason FROM visits WHERE id = $1", [id]);
    assert.deepEqual(rows, [{ no_order_reason: "Closed" }]);
});

test("replaces the phone's master data with the backup's", async () => {
    const company = await createCompanyWithApp(server);
    const backupPath = await createBackup(server);
    await company.adminClient.setPrice(company.priceList, company.product, 13_000);
    await company.adminClient.createProduct();
    await company.phone.syncNow();

    const restoredCompany = await restoreCompany(company, backupPath);

    assert.equal(getPhonePrice(restoredCompany), 12_500);
    assert.deepEqual(listRecordIds(restoredCompany.phone.getAccount().productStore), [
        company.product.id,
    ]);
});

test("flags exactly the orders that the office may have exported after the backup", async () => {
    const company = await createCompanyWithApp(server);
    const exportedOrder = await submitAndSync(company);
    await company.adminClient.post("/admin/export-batches", {});
    const unexportedOrder = await submitAndSync(company);
    const backupPath = await createBackup(server);
    const laterOrder = await submitAndSync(company);
    const unsentOrder = await submitOffline(company);

    const restoredCompany = await restoreCompany(company, backupPath);

    assert.deepEqual(await mapServerOrders(restoredCompany, "flags"), {
        [exportedOrder.id]: [[]],
        [unexportedOrder.id]: [["restored"]],
        [laterOrder.id]: [["restored"]],
        [unsentOrder.id]: [[]],
    });
});

test("cancels or flags each order that the office voided after the backup", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone } = company;
    const voidedOrder = await submitAndSync(company);
    await adminClient.voidOrder(voidedOrder, "Duplicate");
    const earlierOrder = await submitAndSync(company);
    const backupPath = await createBackup(server);
    const laterOrder = await submitAndSync(company);
    await adminClient.voidOrder(earlierOrder, "Out of stock");
    await adminClient.voidOrder(laterOrder, "Out of stock");
    await phone.syncNow();

    const restoredCompany = await restoreCompany(company, backupPath);

    assert.deepEqual(await mapServerOrders(restoredCompany, "status", "void_reason", "flags"), {
        [voidedOrder.id]: ["synced", "Duplicate", []],
        [earlierOrder.id]: ["synced", null, ["restored", "cancel_requested"]],
        [laterOrder.id]: ["cancelled", null, []],
    });
});

test("resubmits an order whose customer and product the office has entered again", async () => {
    const company = await createCompanyWithApp(server);
    const backupPath = await createBackup(server);
    const enterRecords = async ({ adminClient, priceList, phone }) => {
        const customer = await adminClient.createCustomer({
            code: "C-NEW",
            price_list_id: priceList.id,
        });
        const product = await adminClient.createProduct({ sku: "P-NEW" });
        await adminClient.setPrice(priceList, product, 500);
        await phone.syncNow();
        return { customer, product };
    };
    const order = await submitAndSync({ ...company, ...(await enterRecords(company)) });
    const restoredCompany = await restoreCompany(company, backupPath);
    const { phone } = restoredCompany;
    assert.equal(phone.getOrder(order).status, "rejected");

    await enterRecords(restoredCompany);
    await phone.getAccount().draftStore.openStoredOrder(order.id);
    await phone.getAccount().draftStore.submitOrder();
    await phone.waitForSync();

    assert.deepEqual(await mapServerOrders(restoredCompany, "status", "grand_total", "flags"), {
        [order.id]: ["synced", order.grand_total, ["restored"]],
    });
});

test("gets the orders of a phone that was activated after the backup, once it activates again", async () => {
    const company = await createCompany(server.url);
    const backupPath = await createBackup(server);
    const activatedCompany = { ...company, phone: await activateNewPhone(company) };
    const order = await submitAndSync(activatedCompany);
    const restoredCompany = await restoreCompany(activatedCompany, backupPath);

    await restoredCompany.phone.activate(buildCredentials(company));

    assert.deepEqual(await mapServerOrders(restoredCompany, "status"), { [order.id]: ["synced"] });
});

test("gets the orders of a salesperson who was added after the backup and is entered again", async () => {
    const company = await createCompany(server.url);
    await company.adminClient.updateCustomer(company.customer, { salesperson_id: null });
    const backupPath = await createBackup(server);
    const salesperson = await company.adminClient.createSalesperson({ code: "S-NEW" });
    const phone = await activateNewPhone({ ...company, salesperson });
    const order = await submitAndSync({ ...company, phone });
    const restoredCompany = await restoreCompany({ ...company, phone }, backupPath);

    await restoredCompany.adminClient.createSalesperson({ code: "s-new" });
    await restoredCompany.phone.activate(buildCredentials({ ...company, salesperson }));

    assert.deepEqual(await mapServerOrders(restoredCompany, "status"), { [order.id]: ["synced"] });
});
