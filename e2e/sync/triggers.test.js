import assert from "node:assert/strict";
import { test } from "node:test";
import { matchEveryRequest, matchPath } from "@sambang/dev/fakeApi/fakeFaults";
import { createManualNetworkStatus } from "@sambang/dev/standIns/deviceEvents";
import {
    createFakeApiWithApp,
    listRequestPaths,
    MINUTE_MS,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const MAX_WAIT_SECONDS = 3600;

/** Advances the clock until a sync starts, waits for its end, and returns the seconds until then. */
const measureSecondsUntilSync = async phone => {
    let seconds = 0;
    while (!phone.getSyncStatus().isSyncing && seconds < MAX_WAIT_SECONDS) {
        phone.clock.advanceTime(1000);
        seconds += 1;
    }
    await phone.waitForSync();
    return seconds;
};

for (const [name, triggerSync] of [
    ["the network returns", phone => phone.networkStatus.setConnected(true)],
    ["the app enters the foreground", phone => phone.appState.enterForeground()],
    ["15 minutes pass", phone => phone.clock.advanceTime(15 * MINUTE_MS)],
]) {
    test(`syncs with one request when ${name} and nothing is new`, async () => {
        const api = await createFakeApiWithApp();

        triggerSync(api.phone);
        await api.phone.waitForSync();

        assert.deepEqual(listRequestPaths(api), ["/config"]);
    });
}

test("pushes before it pulls", async () => {
    const api = await createFakeApiWithApp();
    api.saveRow("products", { ...api.product, name: "Minyak Goreng 2 L" });

    await submitAndSync(api);

    assert.deepEqual([...new Set(listRequestPaths(api))], ["/orders", "/config", "/sync"]);
});

test("runs once more for any number of triggers during a slow sync", async () => {
    const api = await createFakeApiWithApp();
    const { arrival, release } = api.delayRequests(matchEveryRequest);
    api.phone.appState.enterForeground();
    await arrival;

    api.phone.appState.enterForeground();
    api.phone.networkStatus.setConnected(true);
    release();
    await api.phone.syncNow();

    assert.deepEqual(listRequestPaths(api), ["/config", "/config"]);
});

test("retries a failed push after 15, 30 and 60 seconds, and then every 15 minutes", async () => {
    const api = await createFakeApiWithApp();
    api.dropRequests(matchPath("/orders"));
    await submitAndSync(api);

    for (const expectedSeconds of [15, 30, 60, 900, 900]) {
        assert.equal(await measureSecondsUntilSync(api.phone), expectedSeconds);
    }
});

test("returns to the 15-minute interval after a retry succeeds", async () => {
    const api = await createFakeApiWithApp();
    api.dropRequests(matchPath("/orders"));
    await submitAndSync(api);

    api.clearFault();
    await measureSecondsUntilSync(api.phone);

    assert.equal(await measureSecondsUntilSync(api.phone), 900);
});

test("sends nothing by itself while the phone reports no network", async () => {
    const api = await createFakeApiWithApp();
    api.phone.requests.length = 0;

    await submitOffline(api);
    api.phone.clock.advanceTime(15 * MINUTE_MS);
    await api.phone.waitForSync();

    assert.deepEqual(api.phone.requests, []);
});

test("tries Sync now although the phone reports no network", async () => {
    const api = await createFakeApiWithApp();
    // The adapter still follows the first network status, so the server stays reachable.
    const networkStatus = createManualNetworkStatus();
    networkStatus.setConnected(false);
    const phone = await api.phone.restartApp({ networkStatus });
    const order = await phone.submitOrder(api);

    await phone.syncNow();

    assert.equal(phone.getOrder(order).status, "synced");
});

test("is offline while the phone has signal and the server does not answer", async () => {
    const api = await createFakeApiWithApp();

    api.dropRequests(matchEveryRequest);
    await api.phone.syncNow();
    assert.equal(api.phone.getSyncStatus().isOffline, true);

    api.clearFault();
    await api.phone.syncNow();
    assert.equal(api.phone.getSyncStatus().isOffline, false);
});

test("pushes its orders before it requires an update", async () => {
    const api = await createFakeApiWithApp();
    api.config.min_version = "1.10.0";

    assert.equal((await submitAndSync(api)).status, "synced");
    assert.equal(api.phone.services.sessionStore.getState().isUpdateRequired, true);
});

test("still requires the update after an offline restart", async () => {
    const api = await createFakeApiWithApp();
    api.config.min_version = "1.10.0";
    await api.phone.syncNow();
    api.phone.networkStatus.setConnected(false);

    const phone = await api.phone.restartApp({ appVersion: "1.9.0" });

    assert.equal(phone.services.sessionStore.getState().isUpdateRequired, true);
});
