import assert from "node:assert/strict";
import { test } from "node:test";
import { WRONG_PIN } from "@sambang/dev/logins";
import { createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { activateClient, describeContract, listFields } from "./describeContract.js";

describeContract(await startTestServer(), createSession => {
    test("answers an activation with tokens, the salesperson and the distributor", async () => {
        const { client } = await createSession();
        const { device_id, ...response } = client.session;

        assert.equal(
            listFields(response),
            "distributor last_order_number refresh_token salesperson session_token",
        );
    });

    for (const [code, status, prepareApi, overrides] of [
        ["INVALID_CREDENTIALS", 401, () => {}, { pin: WRONG_PIN }],
        ["DEVICE_ALREADY_BOUND", 409, () => {}, { device_id: "second-device" }],
        ["SALESPERSON_DISABLED", 403, api => api.disableSalesperson()],
        ["TOO_MANY_ATTEMPTS", 429, api => api.lockLogin()],
        ["VALIDATION_FAILED", 422, () => {}, { device_id: "" }],
    ]) {
        test(`refuses an activation with ${code}`, async () => {
            const { api } = await createSession();

            await prepareApi(api);

            await assert.rejects(activateClient(api, overrides), { code, status });
        });
    }

    for (const [code, status, endSession] of [
        ["DEVICE_MISMATCH", 403, ({ api }) => api.resetDevice()],
        ["SALESPERSON_DISABLED", 403, ({ api }) => api.disableSalesperson()],
        ["SESSION_EXPIRED", 401, ({ client }) => client.post("/auth/sign-out", {})],
    ]) {
        test(`refuses a request and its refresh with ${code}`, async () => {
            const session = await createSession();

            await endSession(session);

            await assert.rejects(session.client.get("/config"), { code, status });
            await assert.rejects(session.client.refreshSession(), { code, status });
        });
    }

    test("binds another device after a reset", async () => {
        const { api } = await createSession();

        await api.resetDevice();

        await assert.doesNotReject(activateClient(api, { device_id: "second-device" }));
    });

    test("replaces an expired session token at a refresh", async () => {
        const { api, client } = await createSession();
        await api.expireSessionTokens();
        await assert.rejects(client.get("/config"), { code: "SESSION_EXPIRED" });

        const session = { ...client.session, ...(await client.refreshSession()) };

        await assert.doesNotReject(createPhoneClient(api.url, session).get("/config"));
    });
});
