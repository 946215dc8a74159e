import assert from "node:assert/strict";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const listHistoryOrders = async (phoneClient, customer) =>
    (await phoneClient.get("/customer-history", { customer_ids: customer.id })).orders;

test("returns a customer's last 5 orders with their lines", async () => {
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);
    for (const day of [1, 2, 3, 4, 5, 6]) {
        const lines = [{ product, qty_base: day }];
        await phoneClient.postOrder(
            buildOrder({ customer, lines, submitted_at: `2020-01-0${day}T03:00:00Z` }),
        );
    }

    const orders = await listHistoryOrders(phoneClient, customer);

    assert.deepEqual(
        orders.map(order => order.lines[0].qty_base),
        [6, 5, 4, 3, 2],
    );
});

test("leaves out cancelled and voided orders", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    await phoneClient.postOrder(buildOrder({ customer, product, status: "cancelled" }));
    await adminClient.voidOrder(
        await phoneClient.postOrder(buildOrder({ customer, product })),
        "Keyed twice",
    );

    assert.deepEqual(await listHistoryOrders(phoneClient, customer), []);
});

test("hides the history of another salesperson's customer", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    await phoneClient.postOrder(buildOrder({ customer, product }));

    const otherPhoneClient = await activatePhoneClient(
        adminClient,
        await adminClient.createSalesperson(),
    );

    assert.deepEqual(await listHistoryOrders(otherPhoneClient, customer), []);
});

test("refuses more than 50 customer ids", async () => {
    const { phoneClient, customer } = await createCompanyWithPhone(server.url);

    const customer_ids = Array(51).fill(customer.id).join(",");

    await assert.rejects(phoneClient.get("/customer-history", { customer_ids }), { status: 422 });
});
