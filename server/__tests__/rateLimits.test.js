import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { startTestServer } from "@sambang/dev/testing/testServer";

test("limits registrations from one address", async () => {
    const server = await startTestServer({ MAX_REGISTRATIONS_PER_HOUR: "1" });

    await registerDistributor(server.url);

    await assert.rejects(registerDistributor(server.url), {
        status: 429,
        code: "TOO_MANY_ATTEMPTS",
    });
});

test("limits failed sign-ins from one address across login names", async () => {
    const server = await startTestServer({ MAX_FAILED_SIGN_INS_PER_ADDRESS: "2" });
    const adminClient = await registerDistributor(server.url);

    await assert.rejects(activatePhoneClient(adminClient, { code: "A" }), { status: 401 });
    await assert.rejects(activatePhoneClient(adminClient, { code: "B" }), { status: 401 });

    await assert.rejects(activatePhoneClient(adminClient, { code: "C" }), { status: 429 });
});

test("does not count successful sign-ins against an address", async () => {
    const server = await startTestServer({ MAX_FAILED_SIGN_INS_PER_ADDRESS: "2" });
    const adminClient = await registerDistributor(server.url);

    for (let phoneCount = 0; phoneCount < 50; phoneCount += 1) {
        await activatePhoneClient(adminClient, await adminClient.createSalesperson());
    }

    assert.equal(
        (await adminClient.get("/admin/salespeople", { status: "active" })).total_count,
        50,
    );
});
