import assert from "node:assert/strict";
import { test } from "node:test";
import { WRONG_PIN } from "@sambang/dev/logins";
import { buildOrder } from "@sambang/dev/testing/builders";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

test("binds the device and makes the salesperson active", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);

    const [salesperson] = (await adminClient.get("/admin/salespeople")).rows;

    assert.equal(salesperson.status, "active");
    assert.equal(salesperson.device_id, phoneClient.session.device_id);
});

test("ignores the case and outer spaces of both codes", async () => {
    const { adminClient, salesperson } = await createCompany(server.url);

    const { session } = await activatePhoneClient(adminClient, salesperson, {
        distributor_code: ` ${adminClient.distributor.code.toLowerCase()} `,
        salesperson_code: " s01 ",
    });

    assert.equal(session.salesperson.id, salesperson.id);
});

for (const overrides of [
    { pin: WRONG_PIN },
    { salesperson_code: "S99" },
    { distributor_code: "000000" },
]) {
    test(`gives the same refusal for a wrong ${Object.keys(overrides)}`, async () => {
        const { adminClient, salesperson } = await createCompany(server.url);

        await assert.rejects(activatePhoneClient(adminClient, salesperson, overrides), {
            status: 401,
            code: "INVALID_CREDENTIALS",
        });
    });
}

test("refuses a salesperson who has no PIN", async () => {
    const { adminClient } = await createCompany(server.url);
    const salesperson = await adminClient.post("/admin/salespeople", {
        code: "S02",
        name: "Sales 02",
    });

    await assert.rejects(activatePhoneClient(adminClient, salesperson), {
        code: "INVALID_CREDENTIALS",
    });
});

test("refuses a second device", async () => {
    const { adminClient, salesperson } = await createCompanyWithPhone(server.url);

    await assert.rejects(activatePhoneClient(adminClient, salesperson), {
        status: 409,
        code: "DEVICE_ALREADY_BOUND",
    });
});

test("refuses a disabled salesperson", async () => {
    const { adminClient, salesperson } = await createCompany(server.url);
    await adminClient.updateSalesperson(salesperson, { status: "disabled" });

    await assert.rejects(activatePhoneClient(adminClient, salesperson), {
        status: 403,
        code: "SALESPERSON_DISABLED",
    });
});

test("reveals neither the binding nor the disabled status for a wrong PIN", async () => {
    const { adminClient, salesperson } = await createCompanyWithPhone(server.url);
    await adminClient.updateSalesperson(salesperson, { status: "disabled" });

    await assert.rejects(activatePhoneClient(adminClient, salesperson, { pin: WRONG_PIN }), {
        code: "INVALID_CREDENTIALS",
    });
});

test("activates the bound device again", async () => {
    const { adminClient, salesperson, phoneClient } = await createCompanyWithPhone(server.url);
    const { device_id } = phoneClient.session;

    const { session } = await activatePhoneClient(adminClient, salesperson, { device_id });

    assert.equal(session.salesperson.device_id, device_id);
});

test("binds exactly one of several devices that activate in parallel", async () => {
    const { adminClient, salesperson } = await createCompany(server.url);

    const results = await Promise.allSettled(
        Array.from({ length: 8 }, () => activatePhoneClient(adminClient, salesperson)),
    );

    const statuses = results.map(result => result.reason?.status ?? 200).sort();
    assert.deepEqual(statuses, [200, ...Array(7).fill(409)]);
});

test("tells a new device the salesperson's highest order number", async () => {
    const { adminClient, phoneClient, salesperson, customer, product } =
        await createCompanyWithPhone(server.url);
    for (const number of ["SP-20270108-1000", "SP-20270108-999", "SP-20270107-2000"]) {
        await phoneClient.postOrder(buildOrder({ customer, product, number }));
    }
    await adminClient.resetDevice(salesperson);

    const { session } = await activatePhoneClient(adminClient, salesperson);

    assert.equal(session.last_order_number, "SP-20270108-1000");
});
