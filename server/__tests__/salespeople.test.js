import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_PIN, WRONG_PIN } from "@sambang/dev/logins";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const listSalespeople = async (adminClient, query) =>
    (await adminClient.get("/admin/salespeople", query)).rows;

const setPin = (adminClient, { id }, pin) =>
    adminClient.put(`/admin/salespeople/${id}/pin`, { pin });

test("creates a pending salesperson without a PIN", async () => {
    const { adminClient } = await createCompany(server.url);

    const { status, has_pin } = await adminClient.post("/admin/salespeople", {
        code: "S02",
        name: "Sales 02",
    });

    assert.deepEqual({ status, has_pin }, { status: "pending", has_pin: false });
});

test("refuses a code that differs from another only in letter case", async () => {
    const { adminClient } = await createCompany(server.url);

    await assert.rejects(adminClient.createSalesperson({ code: "s01" }), { status: 409 });
});

test("lists no PIN hash", async () => {
    const { adminClient } = await createCompany(server.url);

    assert.doesNotMatch(JSON.stringify(await listSalespeople(adminClient)), /pin_hash|argon2/);
});

test("refuses a PIN of five digits", async () => {
    const { adminClient, salesperson } = await createCompany(server.url);

    await assert.rejects(setPin(adminClient, salesperson, DEMO_PIN.slice(1)), {
        fields: { pin: "PIN must be 6 digits" },
    });
});

test("refuses the old PIN after a new one is set", async () => {
    const { adminClient, salesperson } = await createCompany(server.url);

    await setPin(adminClient, salesperson, WRONG_PIN);

    await assert.rejects(activatePhoneClient(adminClient, salesperson, { pin: DEMO_PIN }), {
        code: "INVALID_CREDENTIALS",
    });
});

test("returns a salesperson to pending after a device reset", async () => {
    const { adminClient, salesperson } = await createCompanyWithPhone(server.url);

    const { status, device_id } = await adminClient.resetDevice(salesperson);

    assert.deepEqual({ status, device_id }, { status: "pending", device_id: null });
});

test("keeps a salesperson disabled after a device reset", async () => {
    const { adminClient, salesperson } = await createCompanyWithPhone(server.url);
    await adminClient.updateSalesperson(salesperson, { status: "disabled" });

    assert.equal((await adminClient.resetDevice(salesperson)).status, "disabled");
});

for (const [createTestCompany, expectedStatus] of [
    [createCompany, "pending"],
    [createCompanyWithPhone, "active"],
]) {
    test(`restores the ${expectedStatus} status of a salesperson who is enabled again`, async () => {
        const { adminClient, salesperson } = await createTestCompany(server.url);
        await adminClient.updateSalesperson(salesperson, { status: "disabled" });

        const { status } = await adminClient.updateSalesperson(salesperson, { status: "active" });

        assert.equal(status, expectedStatus);
    });
}

test("counts the active customers of each salesperson", async () => {
    const { adminClient, salesperson, priceList } = await createCompany(server.url);
    await adminClient.createSalesperson({ code: "S02" });
    await adminClient.createCustomer({
        price_list_id: priceList.id,
        salesperson_id: salesperson.id,
        active: false,
    });

    const salespeople = await listSalespeople(adminClient);

    assert.deepEqual(
        salespeople.map(row => row.customer_count),
        [1, 0],
    );
});

for (const [query, expectedCodes] of [
    [{ status: "pending" }, ["S02"]],
    [{ search: "s01" }, ["S01"]],
    [{ sort: "last_sync_at" }, ["S02", "S01"]],
    [{ sort: "customer_count" }, ["S02", "S01"]],
]) {
    test(`lists ${expectedCodes} for ${JSON.stringify(query)}`, async () => {
        const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);
        await phoneClient.get("/config");
        await adminClient.createSalesperson({ code: "S02" });

        const salespeople = await listSalespeople(adminClient, query);

        assert.deepEqual(
            salespeople.map(row => row.code),
            expectedCodes,
        );
    });
}

test("gives a new salesperson their own id when they take over a colleague's former code", async () => {
    const adminClient = await registerDistributor(server.url);
    const colleague = await adminClient.createSalesperson({ code: "S01" });
    await adminClient.updateSalesperson(colleague, { code: "S01-OLD" });

    const salesperson = await adminClient.createSalesperson({ code: "S01" });

    assert.notEqual(salesperson.id, colleague.id);
});
