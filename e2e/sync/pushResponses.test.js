import assert from "node:assert/strict";
import { test } from "node:test";
import { matchPath } from "@sambang/dev/fakeApi/fakeFaults";
import {
    buildErrorResponse,
    buildProxyResponse,
    LOGIN_PAGE_RESPONSE,
} from "@sambang/dev/standIns/cannedResponses";
import {
    createFakeApiWithApp,
    listRecordIds,
    listRequestPaths,
    reconnectPhone,
    submitAndSync,
    submitOffline,
} from "./testPhones.js";

const VALIDATION_RESPONSE = buildErrorResponse("VALIDATION_FAILED");

const INCONCLUSIVE_RESPONSES = [
    ...[400, 401, 403, 404, 408, 422, 429, 502].map(status => [
        `a proxy's ${status} page`,
        buildProxyResponse(status),
    ]),
    ...["NOT_FOUND", "TOO_MANY_ATTEMPTS", "INTERNAL_ERROR", "DATABASE_UNAVAILABLE"].map(code => [
        code,
        buildErrorResponse(code),
    ]),
    ["a Wi-Fi login page", LOGIN_PAGE_RESPONSE],
    ["a 200 with other JSON", { status: 200, data: { status: "synced" } }],
    ["a validation error under another status", { ...VALIDATION_RESPONSE, status: 400 }],
];

for (const [name, response] of INCONCLUSIVE_RESPONSES) {
    test(`stays signed in with the order Queued after ${name}`, async () => {
        const api = await createFakeApiWithApp();
        api.refuseRequests(matchPath("/orders"), response);

        assert.equal((await submitAndSync(api)).status, "queued");
    });
}

test("rejects an order, with the reason, after the server's validation error", async () => {
    const api = await createFakeApiWithApp();
    api.refuseRequests(matchPath("/orders"), VALIDATION_RESPONSE);

    const order = await submitAndSync(api);

    assert.equal(order.status, "rejected");
    assert.equal(order.reject_reason, VALIDATION_RESPONSE.data.message);
});

test("keeps an order Queued when the validation error is the refresh's", async () => {
    const api = await createFakeApiWithApp();
    api.expireSessionTokens();
    api.refuseRequests(matchPath("/auth/refresh"), VALIDATION_RESPONSE);

    assert.equal((await submitAndSync(api)).status, "queued");
});

test("keeps an order Cancelled when its cancellation gets a validation error", async () => {
    const api = await createFakeApiWithApp();
    const order = await submitOffline(api);
    await api.phone.getAccount().orderStore.cancelOrder(order.id);
    api.refuseRequests(matchPath("/orders"), VALIDATION_RESPONSE);

    await reconnectPhone(api.phone);

    assert.equal(api.phone.getOrder(order).status, "cancelled");
    assert.equal(api.phone.getOrder(order).is_pending, false);
});

test("pushes later orders, and pulls, when one order gets a 5xx", async () => {
    const api = await createFakeApiWithApp();
    const failingOrder = await submitOffline(api);
    const laterOrder = await submitOffline(api);
    const news = api.saveRow("news", { title: "Promo", body: "", publish_date: "2025-01-08" });
    api.refuseRequests(
        ({ body }) => body?.id === failingOrder.id,
        buildErrorResponse("INTERNAL_ERROR"),
    );

    await reconnectPhone(api.phone);

    assert.equal(api.phone.getOrder(failingOrder).status, "queued");
    assert.equal(api.phone.getOrder(laterOrder).status, "synced");
    assert.deepEqual(listRecordIds(api.phone.getAccount().newsStore), [news.id]);
});

test("syncs an order whose visit cannot be pushed", async () => {
    const api = await createFakeApiWithApp();
    api.refuseRequests(matchPath("/visits"), buildErrorResponse("INTERNAL_ERROR"));
    const visit = await api.phone.getAccount().visitStore.startVisit(api.customer);

    assert.equal((await submitAndSync({ ...api, visitId: visit.id })).status, "synced");
});

test("does not send a visit again after the server's validation error", async () => {
    const api = await createFakeApiWithApp();
    api.refuseRequests(matchPath("/visits"), VALIDATION_RESPONSE);
    await api.phone.getAccount().visitStore.startVisit(api.customer);

    await api.phone.syncNow();

    assert.deepEqual(listRequestPaths(api), ["/visits", "/config", "/config"]);
});
