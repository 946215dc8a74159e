import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const listRemainingSteps = async adminClient => {
    const progress = await adminClient.get("/admin/setup-progress");
    return Object.keys(progress).filter(step => !progress[step]);
};

test("leaves every step to a new distributor, whatever others have done", async () => {
    await createCompanyWithPhone(server.url);

    assert.deepEqual(await listRemainingSteps(await registerDistributor(server.url)), [
        "has_products",
        "has_prices",
        "has_salespeople",
        "has_customers",
        "has_phone",
    ]);
});

test("does not count an empty price list as prices", async () => {
    const adminClient = await registerDistributor(server.url);

    await adminClient.createPriceList();

    assert.ok((await listRemainingSteps(adminClient)).includes("has_prices"));
});

test("leaves only the phone when the master data exists", async () => {
    const { adminClient } = await createCompany(server.url);

    assert.deepEqual(await listRemainingSteps(adminClient), ["has_phone"]);
});

test("is complete when the first phone is activated", async () => {
    const { adminClient } = await createCompanyWithPhone(server.url);

    assert.deepEqual(await listRemainingSteps(adminClient), []);
});

test("stays complete after the only synced phone is reset", async () => {
    const { adminClient, phoneClient, salesperson } = await createCompanyWithPhone(server.url);
    await phoneClient.get("/config");

    await adminClient.resetDevice(salesperson);

    assert.deepEqual(await listRemainingSteps(adminClient), []);
});
