import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

test("accepts a valid order and gives it a reference", async () => {
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);

    const result = await phoneClient.postOrder(buildOrder({ customer, product }));

    assert.equal(result.status, "synced");
    assert.equal(result.order_reference, "S01-SP-20270108-001");
});

test("gives parallel orders with one number different references", async () => {
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);
    const orders = Array.from({ length: 3 }, () => buildOrder({ customer, product }));

    const results = await Promise.all(orders.map(phoneClient.postOrder));

    assert.deepEqual(results.map(result => result.order_reference).sort(), [
        "S01-SP-20270108-001",
        "S01-SP-20270108-001-2",
        "S01-SP-20270108-001-3",
    ]);
});

test("accepts an order whose visit has not synced", async () => {
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);

    const result = await phoneClient.postOrder(
        buildOrder({ customer, product, visit_id: randomUUID() }),
    );

    assert.equal(result.status, "synced");
});

test("names every inactive record in the reject reason", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    await adminClient.updateCustomer(customer, { active: false });
    await adminClient.updateProduct(product, { active: false });

    const result = await phoneClient.postOrder(buildOrder({ customer, product }));

    assert.equal(result.status, "rejected");
    assert.equal(
        result.reject_reason,
        "Toko Sumber Rejeki is no longer an active customer. Minyak Goreng 1 L is no longer sold.",
    );
});

test("keeps the names that an order was stored with", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    const result = await phoneClient.postOrder(buildOrder({ customer, product }));

    await adminClient.updateCustomer(customer, { name: "Renamed" });
    await adminClient.updateProduct(product, { name: "Renamed" });

    const storedOrder = await adminClient.getOrder(result);
    assert.equal(storedOrder.customer_name, customer.name);
    assert.equal(storedOrder.lines[0].product_name, product.name);
});

for (const [field, overrides] of [
    ["grand_total", { grand_total: 1 }],
    ["number", { number: "17" }],
    ["submitted_at", { created_at: "2027-01-08T00:00:00Z", submitted_at: "2027-02-30T00:00:00Z" }],
    ["customer_id", { customer_id: randomUUID() }],
    ["lines", { lines: [] }],
]) {
    test(`refuses an order with an invalid ${field}`, async () => {
        const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
            server.url,
        );

        const response = await phoneClient.send(
            "POST",
            "/orders",
            buildOrder({ customer, product, ...overrides }),
        );

        assert.equal(response.status, 422);
        assert.deepEqual(Object.keys(response.body.fields), [field]);
        assert.deepEqual(await adminClient.listOrders(), []);
    });
}

test("refuses an order that has one product twice", async () => {
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);

    const order = buildOrder({ customer, lines: [{ product }, { product }] });

    await assert.rejects(phoneClient.postOrder(order), {
        message: "Two lines have the same product_id",
    });
});

test("refuses an order for another distributor's product", async () => {
    const { phoneClient, customer } = await createCompanyWithPhone(server.url);
    const { product } = await createCompany(server.url);

    await assert.rejects(phoneClient.postOrder(buildOrder({ customer, product })), {
        code: "VALIDATION_FAILED",
    });
});

for (const [line, expectedFlags] of [
    [{ discount_pct: 20 }, []],
    [{ discount_pct: 20.01 }, ["discount_exceeds_limit"]],
    [{ unit_price: 12_000 }, ["price_mismatch"]],
    [{ tax_rate: 0.12 }, ["tax_rate_mismatch"]],
]) {
    test(`flags a line with ${JSON.stringify(line)} as [${expectedFlags}]`, async () => {
        const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
            server.url,
        );

        const result = await phoneClient.postOrder(
            buildOrder({ customer, lines: [{ product, ...line }] }),
        );

        assert.deepEqual((await adminClient.getOrder(result)).flags, expectedFlags);
    });
}

test("flags an order whose price was removed", async () => {
    const { adminClient, phoneClient, customer, product, priceList } = await createCompanyWithPhone(
        server.url,
    );
    await adminClient.setPrice(priceList, product, null);

    const result = await phoneClient.postOrder(buildOrder({ customer, product }));

    assert.deepEqual((await adminClient.getOrder(result)).flags, ["price_mismatch"]);
});

test("flags an order above the credit limit", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    await adminClient.updateCustomer(customer, { credit_limit: 13_874 });

    const result = await phoneClient.postOrder(buildOrder({ customer, product }));

    assert.deepEqual((await adminClient.getOrder(result)).flags, ["over_credit_limit"]);
});
