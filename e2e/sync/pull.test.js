import assert from "node:assert/strict";
import { test } from "node:test";
import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { addPricedProducts, changePriceInTransaction } from "@sambang/dev/testing/directChanges";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_SYNC_PAGE_SIZE } from "@sambang/domain/limits";
import {
    activateNewPhone,
    createCompanyWithApp,
    createFakeApiWithApp,
    DAY_MS,
    getPhonePrice,
    listRecordIds,
    reconnectPhone,
    submitOffline,
} from "./testPhones.js";

const server = await startTestServer();

/** Moves the company's customer to a new salesperson, and returns that salesperson's phone. */
const moveCustomer = async ({ adminClient, customer }) => {
    const salesperson = await adminClient.createSalesperson();
    const phone = await activateNewPhone({ adminClient, salesperson });
    await adminClient.updateCustomer(customer, { salesperson_id: salesperson.id });
    return phone;
};

test("gets a changed price when the phone's clock is a day ahead", async () => {
    const company = await createCompany(server.url);
    const phone = await activateNewPhone(company, {
        clock: createManualClock(Date.now() + DAY_MS),
    });

    await company.adminClient.setPrice(company.priceList, company.product, 13_000);
    await phone.syncNow();

    assert.equal(getPhonePrice({ ...company, phone }), 13_000);
});

test("gets a price whose transaction commits after a pull", async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone, priceList } = company;
    await adminClient.setPrice(priceList, await adminClient.createProduct(), 500);

    await changePriceInTransaction(server.database, company, {
        unit_price: 13_000,
        beforeCommit: phone.syncNow,
    });
    await phone.syncNow();

    assert.equal(getPhonePrice(company), 13_000);
});

test("drops a moved customer from the first phone, whose queued order still syncs", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitOffline(company);
    await moveCustomer(company);

    await reconnectPhone(company.phone);

    assert.deepEqual(listRecordIds(company.phone.getAccount().customerStore), []);
    assert.equal(company.phone.getOrder(order).status, "synced");
});

test("brings a moved customer to the second phone with its prices", async () => {
    const company = await createCompany(server.url);
    const phone = await moveCustomer(company);

    await phone.syncNow();

    assert.deepEqual(listRecordIds(phone.getAccount().customerStore), [company.customer.id]);
    assert.equal(getPhonePrice({ ...company, phone }), 12_500);
});

test("gets an unassigned customer", async () => {
    const { adminClient, phone, priceList } = await createCompanyWithApp(server);
    const customer = await adminClient.createCustomer({ price_list_id: priceList.id });

    await phone.syncNow();

    assert.ok(listRecordIds(phone.getAccount().customerStore).includes(customer.id));
});

test("pulls prices only for its customers' price lists", async () => {
    const company = await createCompany(server.url);
    await company.adminClient.setPrice(
        await company.adminClient.createPriceList(),
        company.product,
        900,
    );

    const phone = await activateNewPhone(company);

    const priceRequests = phone.requests.filter(({ params }) => params?.entity === "price_items");
    assert.deepEqual(
        priceRequests.map(({ params }) => params.price_list_id),
        [company.priceList.id],
    );
});

test("drops a deactivated product", async () => {
    const { adminClient, phone, product } = await createCompanyWithApp(server);

    await adminClient.updateProduct(product, { active: false });
    await phone.syncNow();

    assert.deepEqual(listRecordIds(phone.getAccount().productStore), []);
});

test("drops a removed price", async () => {
    const company = await createCompanyWithApp(server);

    await company.adminClient.setPrice(company.priceList, company.product, null);
    await company.phone.syncNow();

    assert.equal(getPhonePrice(company), undefined);
});

test("reads 15,000 prices of one timestamp after a restart, within the 2 MB value limit", async () => {
    const company = await createCompany(server.url);
    await addPricedProducts(server.database, company, 14_999);
    const phone = await activateNewPhone(company);
    phone.networkStatus.setConnected(false);

    const { productStore, getPriceStore } = (await phone.restartApp()).getAccount();

    for (const store of [productStore, getPriceStore(company.priceList.id)]) {
        await store.loadRecords();
        assert.equal(store.getState().records.size, 15_000);
    }
});

test("continues an interrupted pull behind the pages that arrived", async () => {
    const api = await createFakeApiWithApp();
    const { id, ...productValues } = api.product;
    const products = Array.from({ length: MAX_SYNC_PAGE_SIZE + 1 }, () =>
        api.saveRow("products", productValues),
    );
    api.dropRequests(({ query }) => query.after_id);
    await api.phone.syncNow();
    api.clearFault();
    api.requests.length = 0;

    const phone = await api.phone.restartApp();
    await phone.waitForSync();

    assert.equal(api.requests.filter(({ query }) => query.entity === "products").length, 1);
    assert.deepEqual(
        listRecordIds(phone.getAccount().productStore).sort(),
        [id, ...products.map(product => product.id)].sort(),
    );
});

test("stores nothing from a page with a malformed row", async () => {
    const api = await createFakeApiWithApp();
    const { id, ...productValues } = api.product;
    api.saveRow("products", productValues);
    api.saveRow("products", { ...productValues, tax_rate: "0.11" });

    await api.phone.syncNow();

    assert.deepEqual(listRecordIds(api.phone.getAccount().productStore), [id]);
});

test("pulls a change again when its write to storage failed", async () => {
    const company = await createCompanyWithApp(server);
    await company.adminClient.setPrice(company.priceList, company.product, 13_000);
    company.phone.storage.isFull = true;
    await company.phone.syncNow();

    company.phone.storage.isFull = false;
    await company.phone.syncNow();

    assert.equal(getPhonePrice(company), 13_000);
});
