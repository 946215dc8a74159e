import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { buildVisit } from "@sambang/dev/testing/builders";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const getLastOutcome = async (phoneClient, customer) => {
    const { last_visits } = await phoneClient.get("/customer-history", {
        customer_ids: customer.id,
    });
    return last_visits[0].outcome;
};

test("ends an open visit", async () => {
    const { phoneClient, customer } = await createCompanyWithPhone(server.url);
    const { id } = await phoneClient.postVisit(buildVisit({ customer }));

    await phoneClient.postVisit(buildVisit({ id, customer, outcome: "no_order" }));

    assert.equal(await getLastOutcome(phoneClient, customer), "no_order");
});

test("never reopens an ended visit", async () => {
    const { phoneClient, customer } = await createCompanyWithPhone(server.url);
    const { id } = await phoneClient.postVisit(buildVisit({ customer, outcome: "ordered" }));

    await phoneClient.postVisit(buildVisit({ id, customer }));

    assert.equal(await getLastOutcome(phoneClient, customer), "ordered");
});

test("refuses a no-order visit without a reason", async () => {
    const { phoneClient, customer } = await createCompanyWithPhone(server.url);

    const visit = buildVisit({ customer, outcome: "no_order", no_order_reason: null });

    await assert.rejects(phoneClient.postVisit(visit), {
        status: 422,
        message: /^Reason must be one of/,
    });
});

test("refuses a visit to an unknown customer", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    const visit = buildVisit({ customer: { id: randomUUID() } });

    await assert.rejects(phoneClient.postVisit(visit), { code: "VALIDATION_FAILED" });
});

test("refuses to end another salesperson's visit", async () => {
    const { adminClient, phoneClient, customer } = await createCompanyWithPhone(server.url);
    const { id } = await phoneClient.postVisit(buildVisit({ customer }));
    const otherPhoneClient = await activatePhoneClient(
        adminClient,
        await adminClient.createSalesperson(),
    );

    await assert.rejects(
        otherPhoneClient.postVisit(buildVisit({ id, customer, outcome: "ordered" })),
        { status: 422 },
    );

    assert.equal(await getLastOutcome(phoneClient, customer), "open");
});
