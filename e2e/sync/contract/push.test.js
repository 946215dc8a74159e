import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { buildVisit } from "@sambang/dev/testing/builders";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { describeContract, listFields } from "./describeContract.js";

describeContract(await startTestServer(), createSession => {
    test("accepts an order, and repeats the result for a retry", async () => {
        const { client, order } = await createSession();

        const result = await client.postOrder(order);

        assert.equal(
            listFields(result),
            "id order_reference reject_reason revision status synced_at",
        );
        assert.equal(result.status, "synced");
        assert.deepEqual(await client.postOrder(order), result);
    });

    test("adds a suffix to the reference of a repeated number", async () => {
        const { client, order } = await createSession();
        await client.postOrder(order);

        const result = await client.postOrder({ ...order, id: randomUUID() });

        assert.equal(result.order_reference, `S01-${order.number}-2`);
    });

    test("rejects an order with an inactive product, and names it", async () => {
        const { api, client, order } = await createSession();
        await api.deactivateProduct();

        const result = await client.postOrder(order);

        assert.equal(result.status, "rejected");
        assert.equal(result.reject_reason, "Minyak Goreng 1 L is no longer sold.");
    });

    for (const [storedStatus, expectedStatus, prepareApi] of [
        ["synced", "synced", () => {}],
        ["rejected", "cancelled", api => api.deactivateProduct()],
    ]) {
        test(`answers ${expectedStatus} to the cancellation of a ${storedStatus} order`, async () => {
            const { api, client, order } = await createSession();
            await prepareApi(api);
            await client.postOrder(order);

            const result = await client.postOrder({ ...order, revision: 2, status: "cancelled" });

            assert.equal(result.status, expectedStatus);
        });
    }

    for (const [name, sendRequest] of [
        [
            "an order with a wrong total",
            ({ client, order }) => client.postOrder({ ...order, grand_total: 1 }),
        ],
        [
            "an order of an unknown customer",
            ({ client, order }) => client.postOrder({ ...order, customer_id: randomUUID() }),
        ],
        [
            "a visit to an unknown customer",
            ({ client }) => client.postVisit(buildVisit({ customer: { id: randomUUID() } })),
        ],
    ]) {
        test(`refuses ${name}`, async () => {
            await assert.rejects(sendRequest(await createSession()), {
                status: 422,
                code: "VALIDATION_FAILED",
            });
        });
    }

    test("accepts a visit", async () => {
        const { api, client } = await createSession();
        const visit = buildVisit({ customer: api.customer });

        assert.deepEqual(await client.postVisit(visit), { id: visit.id, status: "synced" });
    });
});
