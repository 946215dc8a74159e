import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import {
    DATABASE_FIXTURE_PATH,
    FIXTURE_START_TIME,
    PHONE_FIXTURE_PATH,
} from "@sambang/dev/fixtures/fixtureFiles";
import { DEMO_OWNER_EMAIL } from "@sambang/dev/logins";
import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { createMemoryStorage } from "@sambang/dev/standIns/memoryStorage";
import { createPhoneDependencies } from "@sambang/dev/standIns/phoneDependencies";
import { signInAdmin } from "@sambang/dev/testing/adminClient";
import { startRestoredServer } from "@sambang/dev/testing/backups";
import { buildCredentials, startHeadlessPhone } from "@sambang/dev/testing/headlessPhone";
import { reconnectPhone } from "./testPhones.js";

/** Starts the app, without a network, on the stored snapshot. */
const openPhoneFixture = async serverUrl => {
    const dependencies = createPhoneDependencies(serverUrl, {
        storage: createMemoryStorage(JSON.parse(await readFile(PHONE_FIXTURE_PATH, "utf8"))),
        clock: createManualClock(FIXTURE_START_TIME),
    });
    dependencies.networkStatus.setConnected(false);
    return startHeadlessPhone(dependencies);
};

/** Restores and migrates the stored dump, and returns a client of its console. */
const openDatabaseFixture = async () => {
    const { url } = await startRestoredServer(DATABASE_FIXTURE_PATH);
    return signInAdmin(url, { email: DEMO_OWNER_EMAIL });
};

const describeOrders = orders => orders.map(order => `${order.status} ${order.grand_total}`).sort();

test("opens the draft, queued and rejected orders of version 1 phone storage", async () => {
    const { orderStore } = (await openPhoneFixture()).getAccount();

    assert.deepEqual(describeOrders(orderStore.listRecords()), [
        "draft 333000",
        "queued 37463",
        "rejected 13875",
    ]);
});

test("repeats an archived order of version 1 phone storage at its stored prices", async () => {
    const { customerStore, historyStore, orderStore, draftStore } = (
        await openPhoneFixture()
    ).getAccount();
    await historyStore.loadRecords();
    const [customer] = customerStore.getState().records.values();
    const [header] = historyStore.getState().records.get(customer.id).orders;
    const [{ lines }] = await orderStore.readRecords([header.id]);

    await draftStore.openNewOrder({ customer, sourceLines: lines });

    assert.equal((await draftStore.submitOrder()).grand_total, 13_875);
});

test("serves the orders of a version 1 database", async () => {
    const adminClient = await openDatabaseFixture();

    assert.deepEqual(describeOrders(await adminClient.listOrders()), [
        "rejected 13875",
        "synced 13875",
    ]);
});

test("syncs every order of a version 1 phone to a version 1 database", async () => {
    const adminClient = await openDatabaseFixture();
    const phone = await openPhoneFixture(adminClient.serverUrl);
    const { salesperson } = phone.services.sessionStore.getState().session;
    const { orderStore, draftStore } = phone.getAccount();
    for (const { id } of orderStore.listRecords().filter(order => order.status !== "queued")) {
        await draftStore.openStoredOrder(id);
        await draftStore.submitOrder();
    }

    await reconnectPhone(phone);
    // The snapshot's refresh token expires 90 days after it was written.
    await phone.activate(buildCredentials({ adminClient, salesperson }));

    assert.deepEqual(describeOrders(await adminClient.listOrders()), [
        "synced 13875",
        "synced 13875",
        "synced 333000",
        "synced 37463",
    ]);
});
