import assert from "node:assert/strict";
import { test } from "node:test";
import { matchPath } from "@sambang/dev/fakeApi/fakeFaults";
import { WRONG_PIN } from "@sambang/dev/logins";
import {
    buildErrorResponse,
    buildProxyResponse,
    LOGIN_PAGE_RESPONSE,
} from "@sambang/dev/standIns/cannedResponses";
import { expireSessionTokens } from "@sambang/dev/testing/expireSessionTokens";
import { buildCredentials } from "@sambang/dev/testing/headlessPhone";
import { createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { getConfig } from "@sambang/mobile/src/Api/masterData.js";
import { createSessionHttpClient } from "@sambang/mobile/src/Api/sessionHttpClient.js";
import {
    createCompanyWithApp,
    createFakeApiWithApp,
    installPhone,
    reconnectPhone,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const server = await startTestServer();

const getSessionState = phone => phone.services.sessionStore.getState();

const countRefreshes = phone => phone.requests.filter(({ url }) => url === "/auth/refresh").length;

/** Sends five parallel requests with the phone's session, and returns how many succeeded. */
const sendParallelRequests = async phone => {
    const { sessionStore } = phone.services;
    const http = createSessionHttpClient(phone, {
        deviceId: getSessionState(phone).deviceId,
        getSession: () => getSessionState(phone).session,
        onTokenRefreshed: sessionStore.saveSessionToken,
        onSessionRefused: sessionStore.endSession,
    });
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => getConfig(http)));
    return results.filter(({ status }) => status === "fulfilled").length;
};

/** Returns a company whose phone holds an unsent `order`, and now belongs to another salesperson. */
const createSharedPhone = async () => {
    const company = await createCompanyWithApp(server);
    const { adminClient, phone } = company;
    const order = await submitOffline(company);
    await adminClient.resetDevice(company.salesperson);
    await reconnectPhone(phone);
    await phone.activate(
        buildCredentials({ adminClient, salesperson: await adminClient.createSalesperson() }),
    );
    return { ...company, order };
};

test("stores nothing after a wrong PIN", async () => {
    const credentials = buildCredentials(await createCompany(server.url));
    const phone = await installPhone(server.url);

    const { writes } = await phone.storage.recordAccess(() =>
        assert.rejects(phone.activate({ ...credentials, pin: WRONG_PIN }), /Wrong code or PIN/),
    );

    assert.deepEqual(writes, []);
});

test("reports No connection for an activation without a network", async () => {
    const credentials = buildCredentials(await createCompany(server.url));
    const phone = await installPhone(server.url);
    phone.networkStatus.setConnected(false);

    await assert.rejects(phone.activate(credentials), /No connection/);
});

test("refreshes an expired token without the salesperson noticing", async () => {
    const company = await createCompanyWithApp(server);
    await expireSessionTokens(server.database, company.salesperson);

    assert.equal((await submitAndSync(company)).status, "synced");
});

test("shares one refresh among five requests that get 401 at once", async () => {
    const { phone, salesperson } = await createCompanyWithApp(server);
    await expireSessionTokens(server.database, salesperson);

    assert.equal(await sendParallelRequests(phone), 5);
    assert.equal(countRefreshes(phone), 1);
});

test("stays signed in when five requests get 401 and the refresh's response is lost", async () => {
    const company = await createCompanyWithApp(server);
    await expireSessionTokens(server.database, company.salesperson);
    company.phone.loseNextResponse("/auth/refresh");

    await sendParallelRequests(company.phone);

    assert.equal((await submitAndSync(company)).status, "synced");
});

for (const [name, response] of [
    ["a 500", buildErrorResponse("INTERNAL_ERROR")],
    ["a proxy's 401 page", buildProxyResponse(401)],
    ["a Wi-Fi login page", LOGIN_PAGE_RESPONSE],
]) {
    test(`stays signed in when the refresh gets ${name}`, async () => {
        const api = await createFakeApiWithApp();
        api.expireSessionTokens();
        api.refuseRequests(matchPath("/auth/refresh"), response);

        await api.phone.syncNow();

        assert.notEqual(getSessionState(api.phone).session, null);
    });
}

for (const [code, endSession] of [
    ["DEVICE_MISMATCH", api => api.resetDevice()],
    ["SALESPERSON_DISABLED", api => api.disableSalesperson()],
    ["SESSION_EXPIRED", api => api.expireRefreshTokens()],
]) {
    test(`signs out and keeps the queued order after ${code}`, async () => {
        const api = await createFakeApiWithApp();
        await submitOffline(api);
        api.expireSessionTokens();
        endSession(api);

        await reconnectPhone(api.phone);

        assert.equal(api.phone.getAccount(), null);
        assert.equal(getSessionState(api.phone).signOutCode, code);
        assert.equal(await api.phone.services.sessionStore.countUnsentOrders(), 1);
    });
}

test("neither shows nor sends the first salesperson's order for a second one", async () => {
    const { adminClient, phone } = await createSharedPhone();

    assert.deepEqual(phone.getAccount().orderStore.listRecords(), []);
    assert.deepEqual(await adminClient.listOrders(), []);
});

test("sends the kept order when its own salesperson activates again", async () => {
    const company = await createSharedPhone();
    const { adminClient, phone, order, salesperson } = company;
    await phone.getAccount().signOut();

    await phone.activate(buildCredentials(company));

    assert.equal((await adminClient.getOrder(order)).salesperson_id, salesperson.id);
});

test("refuses to sign out while an order is queued", async () => {
    const company = await createCompanyWithApp(server);
    await submitOffline(company);

    await assert.rejects(company.phone.getAccount().signOut(), /1 order not yet synced/);
});

test("revokes its tokens at sign-out", async () => {
    const { phone } = await createCompanyWithApp(server);
    const { session, deviceId } = getSessionState(phone);

    await phone.getAccount().signOut();

    const phoneClient = createPhoneClient(server.url, { ...session, device_id: deviceId });
    await assert.rejects(phoneClient.refreshSession(), { code: "SESSION_EXPIRED" });
});
