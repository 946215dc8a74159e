import assert from "node:assert/strict";
import { test } from "node:test";
import { createServices } from "@sambang/mobile/src/createServices.js";
import {
    createFakeApiWithApp,
    DAY_MS,
    listRecordIds,
    reconnectPhone,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const TRUNCATED_JSON = '[{"id":';
const OVERSIZED_JSON = JSON.stringify("x".repeat(3 * 1024 * 1024));

const listKeys = (phone, pattern) =>
    [...phone.storage.values.keys()].filter(key => key.match(pattern));

/** Replaces each value whose key matches `pattern` with `text`, and restarts the app. */
const restartWithCorruption = (phone, pattern, text = TRUNCATED_JSON) => {
    const keys = listKeys(phone, pattern);
    assert.notEqual(keys.length, 0);
    keys.forEach(key => phone.storage.values.set(key, text));
    return phone.restartApp();
};

for (const [name, pattern, text] of [
    ["truncated", /\/products\/\d+$/, TRUNCATED_JSON],
    ["too large to read", /\/products\/\d+$/, OVERSIZED_JSON],
    ["missing", /\/products\/\d+$/, null],
]) {
    test(`pulls master data again when its stored values are ${name}`, async () => {
        const api = await createFakeApiWithApp();

        const phone = await restartWithCorruption(api.phone, pattern, text);
        await phone.waitForSync();

        assert.deepEqual(listRecordIds(phone.getAccount().productStore), [api.product.id]);
    });
}

test("keeps and reports an unreadable order", async () => {
    const api = await createFakeApiWithApp();
    const order = await submitOffline(api);

    const phone = await restartWithCorruption(api.phone, order.id);
    phone.clock.advanceTime(400 * DAY_MS);
    await reconnectPhone(phone);

    assert.equal(phone.getAccount().orderStore.getState().unreadableCount, 1);
    assert.equal(listKeys(phone, order.id).length, 1);
});

test("syncs the order behind an unreadable one", async () => {
    const api = await createFakeApiWithApp();
    const corruptOrder = await submitOffline(api);
    const order = await submitOffline(api);

    const phone = await restartWithCorruption(api.phone, corruptOrder.id);
    await reconnectPhone(phone);

    assert.equal(phone.getOrder(order).status, "synced");
});

for (const key of ["orders-manifest", "sync-state", "last-order-numbers"]) {
    test(`syncs an old and a new order when ${key} is unreadable`, async () => {
        const api = await createFakeApiWithApp();
        await submitOffline(api);

        const phone = await restartWithCorruption(api.phone, key);
        await phone.submitOrder(api);
        await reconnectPhone(phone);

        const orders = phone.getAccount().orderStore.listRecords();
        assert.deepEqual(
            orders.map(order => order.status),
            ["synced", "synced"],
        );
    });
}

test("asks for activation, and keeps its orders, when the session is unreadable", async () => {
    const api = await createFakeApiWithApp();
    await submitOffline(api);

    const phone = await restartWithCorruption(api.phone, "device/session");

    assert.equal(phone.getAccount(), null);
    assert.equal(await phone.services.sessionStore.countUnsentOrders(), 1);
});

test("refuses to open storage of a newer format", async () => {
    const api = await createFakeApiWithApp();

    const phone = await restartWithCorruption(api.phone, "format-version", "2");

    assert.match(phone.services.appStore.getState().startError.message, /format version is 2/);
});

test("opens one account when the app is started twice at once", async () => {
    const { phone } = await createFakeApiWithApp();
    phone.networkStatus.setConnected(false);
    const { appStore, startApp } = createServices(phone);
    const accounts = new Set();
    appStore.subscribe(({ account }) => account && accounts.add(account));

    await Promise.all([startApp(), startApp()]);

    assert.equal(accounts.size, 1);
});

test("reads no product, price or old order before Home has its data", async () => {
    const api = await createFakeApiWithApp();
    await submitAndSync(api);
    api.phone.clock.advanceTime(DAY_MS);
    await api.phone.syncNow();
    api.phone.networkStatus.setConnected(false);
    const { appStore, startApp } = createServices(api.phone);
    let homeKeys;

    await api.phone.storage.recordAccess(({ reads }) => {
        appStore.subscribe(({ account }) => {
            homeKeys ??= account && reads.map(({ key }) => key);
        });
        return startApp();
    });

    assert.deepEqual(
        homeKeys.filter(key => /\/(products|prices|orders)\//.test(key)),
        [],
    );
});
