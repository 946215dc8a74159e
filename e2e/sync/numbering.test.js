import assert from "node:assert/strict";
import { test } from "node:test";
import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { buildOrder } from "@sambang/dev/testing/builders";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { activateNewPhone, createCompanyWithApp, DAY_MS, submitAndSync } from "./testPhones.js";

// A number has the phone's local date.
process.env.TZ = "Asia/Jakarta";

const server = await startTestServer();

const submitNumber = async company => (await submitAndSync(company)).number;

const reinstallApp = async company => {
    await company.adminClient.resetDevice(company.salesperson);
    return { ...company, phone: await activateNewPhone(company) };
};

test("numbers an order with the phone's local date", async () => {
    const company = await createCompany(server.url);
    const phone = await activateNewPhone(company, {
        clock: createManualClock("2027-01-10T23:30Z"),
    });

    assert.equal(await submitNumber({ ...company, phone }), "SP-20270111-001");
});

test("continues the day's counter after a restart", async () => {
    const company = await createCompanyWithApp(server);
    await submitNumber(company);

    const phone = await company.phone.restartApp();

    assert.equal(await submitNumber({ ...company, phone }), "SP-20250108-002");
});

test("starts the counter again on the next day", async () => {
    const company = await createCompanyWithApp(server);
    await submitNumber(company);

    company.phone.clock.advanceTime(DAY_MS);

    assert.equal(await submitNumber(company), "SP-20250109-001");
});

test("repeats no number when the clock is set back a day", async () => {
    const company = await createCompanyWithApp(server);
    await submitNumber(company);
    company.phone.clock.advanceTime(DAY_MS);
    await submitNumber(company);

    company.phone.clock.advanceTime(-DAY_MS);

    assert.equal(await submitNumber(company), "SP-20250108-002");
});

test("continues after the server's last number on a new phone, past three digits", async () => {
    const company = await createCompanyWithPhone(server.url);
    const { phoneClient, customer, product } = company;
    await phoneClient.postOrder(buildOrder({ customer, product, number: "SP-20250108-999" }));

    assert.equal(await submitNumber(await reinstallApp(company)), "SP-20250108-1000");
});

test("keeps both orders, with different references, when a reinstall repeats a number", async () => {
    const company = await createCompanyWithApp(server);
    const firstOrder = await submitAndSync(company);
    // The server's last number is then of another day, so the new phone counts from 001.
    company.phone.clock.advanceTime(DAY_MS);
    await submitNumber(company);

    const secondOrder = await submitAndSync(await reinstallApp(company));

    assert.equal(
        (await company.adminClient.getOrder(firstOrder)).order_reference,
        "S01-SP-20250108-001",
    );
    assert.equal(secondOrder.order_reference, "S01-SP-20250108-001-2");
});
