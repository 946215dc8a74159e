import assert from "node:assert/strict";
import { test } from "node:test";
import { activatePhoneClient, createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const ageSessionTokens = interval =>
    server.database.query("UPDATE session_tokens SET expires_at = expires_at - $1::interval", [
        interval,
    ]);

const ageRefreshTokens = interval =>
    server.database.query("UPDATE device_sessions SET expires_at = expires_at - $1::interval", [
        interval,
    ]);

const getConfigStatus = async phoneClient => (await phoneClient.send("GET", "/config")).status;

test("expires a session token after an hour", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    await ageSessionTokens("1 hour");

    await assert.rejects(phoneClient.get("/config"), { status: 401, code: "SESSION_EXPIRED" });
});

test("keeps a refreshed token valid when the refresh request is repeated", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);
    await ageSessionTokens("1 hour");
    const refreshedClient = createPhoneClient(server.url, {
        ...phoneClient.session,
        ...(await phoneClient.refreshSession()),
    });

    await phoneClient.refreshSession();

    assert.equal(await getConfigStatus(refreshedClient), 200);
});

test("expires a refresh token after 90 days without use", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    await ageRefreshTokens("90 days 1 hour");

    await assert.rejects(phoneClient.refreshSession(), { code: "SESSION_EXPIRED" });
});

test("extends a refresh token each time it is used", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);
    await ageRefreshTokens("89 days");
    await phoneClient.refreshSession();

    await ageRefreshTokens("89 days");

    assert.equal(typeof (await phoneClient.refreshSession()).session_token, "string");
});

test("refuses both tokens from another device", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    const otherClient = createPhoneClient(server.url, {
        ...phoneClient.session,
        device_id: "other",
    });

    await assert.rejects(otherClient.get("/config"), { status: 403, code: "DEVICE_MISMATCH" });
    await assert.rejects(otherClient.refreshSession(), { status: 403, code: "DEVICE_MISMATCH" });
});

test("refuses tokens from before a device reset, even when that device activates again", async () => {
    const { adminClient, phoneClient, salesperson } = await createCompanyWithPhone(server.url);

    await adminClient.resetDevice(salesperson);
    await activatePhoneClient(adminClient, salesperson, {
        device_id: phoneClient.session.device_id,
    });

    await assert.rejects(phoneClient.get("/config"), { code: "DEVICE_MISMATCH" });
});

test("refuses the tokens of a disabled salesperson", async () => {
    const { adminClient, phoneClient, salesperson } = await createCompanyWithPhone(server.url);

    await adminClient.updateSalesperson(salesperson, { status: "disabled" });

    await assert.rejects(phoneClient.get("/config"), { code: "SALESPERSON_DISABLED" });
    await assert.rejects(phoneClient.refreshSession(), { code: "SALESPERSON_DISABLED" });
});

test("revokes both tokens at sign-out", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    await phoneClient.post("/auth/sign-out");

    await assert.rejects(phoneClient.get("/config"), { code: "SESSION_EXPIRED" });
    await assert.rejects(phoneClient.refreshSession(), { code: "SESSION_EXPIRED" });
});

test("keeps the binding at sign-out", async () => {
    const { adminClient, phoneClient, salesperson } = await createCompanyWithPhone(server.url);

    await phoneClient.post("/auth/sign-out");

    await assert.rejects(activatePhoneClient(adminClient, salesperson), {
        code: "DEVICE_ALREADY_BOUND",
    });
});
