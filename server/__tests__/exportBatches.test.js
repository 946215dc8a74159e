import assert from "node:assert/strict";
import { test } from "node:test";
import { copyStoredOrder } from "@sambang/dev/testing/bulkOrders";
import { listReferences, parseCsvRows } from "@sambang/dev/testing/exportFiles";
import { createOrderCompany } from "@sambang/dev/testing/orderCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import waitUntil from "p-wait-for";
import { runTransaction } from "../src/database/transactions.js";

const server = await startTestServer();

const listBatches = async ({ adminClient }, query) =>
    (await adminClient.get("/admin/export-batches", query)).rows;

const downloadReferences = async ({ adminClient }, batch) =>
    listReferences(parseCsvRows(await adminClient.get(`/admin/export-batches/${batch.id}/file`)));

const countBlockedQueries = async () => {
    const { rowCount } = await server.database.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
};

const waitForBlockedQueries = expectedCount =>
    waitUntil(async () => (await countBlockedQueries()) === expectedCount, { timeout: 30_000 });

/** Queues `requests` behind a lock on `order`, releases it, and returns their promises. */
const raceForOrder = (order, requests) =>
    runTransaction(server.database, async transaction => {
        await transaction.query("SELECT FROM orders WHERE id = $1 FOR UPDATE", [order.id]);
        const responses = [];
        for (const sendRequest of requests) {
            responses.push(sendRequest().catch(error => error));
            await waitForBlockedQueries(responses.length);
        }
        return responses;
    });

test("puts only synced orders that are not voided into a batch", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder();
    await company.postRejectedOrder();
    await company.postCancelledOrder();
    await company.postVoidedOrder();

    const batch = await company.createExportBatch();

    assert.deepEqual([batch.order_count, batch.grand_total], [1, 13_875]);
});

test("puts an old order that syncs late into the next batch", async () => {
    const company = await createOrderCompany(server.url);
    const firstOrder = await company.postOrder();
    const firstBatch = await company.createExportBatch();
    const lateOrder = await company.postOrder({ submitted_at: "2025-01-08T03:00:00.000Z" });

    const secondBatch = await company.createExportBatch();

    assert.deepEqual(await downloadReferences(company, firstBatch), [firstOrder.order_reference]);
    assert.deepEqual(await downloadReferences(company, secondBatch), [lateOrder.order_reference]);
});

test("creates no batch when only another distributor has new orders", async () => {
    await (await createOrderCompany(server.url)).postOrder();
    const company = await createOrderCompany(server.url);

    await assert.rejects(company.createExportBatch(), { status: 409, code: "NO_NEW_ORDERS" });

    assert.deepEqual(await listBatches(company), []);
});

test("exports each order once when two clerks click at once", async () => {
    const { postOrder, createExportBatch } = await createOrderCompany(server.url);
    const order = await postOrder();
    await copyStoredOrder(server.database, order, 19);

    const [first, second] = await raceForOrder(order, [createExportBatch, createExportBatch]);

    assert.equal((await first).order_count, 20);
    assert.equal((await second).code, "NO_NEW_ORDERS");
});

test("skips an order whose void commits while the batch waits", async () => {
    const { adminClient, postOrder, createExportBatch } = await createOrderCompany(server.url);
    const [order] = await Promise.all([postOrder(), postOrder()]);
    const voidOrder = () => adminClient.voidOrder(order, "Mistake");

    const [, batch] = await raceForOrder(order, [voidOrder, createExportBatch]);

    assert.equal((await batch).order_count, 1);
});

test("reports the export to a void that waited for the batch", async () => {
    const { adminClient, postOrder, createExportBatch } = await createOrderCompany(server.url);
    const order = await postOrder();
    const voidOrder = () => adminClient.voidOrder(order, "Mistake");

    const [batch, voidedOrder] = await raceForOrder(order, [createExportBatch, voidOrder]);

    assert.equal((await voidedOrder).export_batch_id, (await batch).id);
});

test("omits an order voided later from its batch's file, and counts it", async () => {
    const company = await createOrderCompany(server.url);
    const [order, voidedOrder] = await Promise.all([company.postOrder(), company.postOrder()]);
    await company.createExportBatch();

    await company.adminClient.voidOrder(voidedOrder, "Mistake");

    const [batch] = await listBatches(company);
    assert.deepEqual([batch.order_count, batch.voided_count], [2, 1]);
    assert.deepEqual(await downloadReferences(company, batch), [order.order_reference]);
});

test("summarizes the next batch with its flagged orders", async () => {
    const company = await createOrderCompany(server.url);
    await company.postFlaggedOrder();
    await company.createExportBatch();
    await company.postOrder();
    const flaggedOrder = await company.postFlaggedOrder();

    const summary = await company.adminClient.get("/admin/export-batches/next");

    assert.deepEqual([summary.order_count, summary.grand_total], [2, 26_085]);
    assert.deepEqual(listReferences(summary.flagged_orders), [flaggedOrder.order_reference]);
});

test("exports nothing when a flag arrived after the review", async () => {
    const company = await createOrderCompany(server.url);
    const order = await company.postFlaggedOrder();
    const { flag_count } = await company.adminClient.get("/admin/export-batches/next");

    await company.phoneClient.postOrder({ ...order, revision: 2, status: "cancelled" });

    await assert.rejects(company.createExportBatch({ max_flag_count: flag_count }), {
        status: 422,
    });
    assert.deepEqual(await listBatches(company), []);
});

test("lists a batch as not downloaded until a client confirms the download", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder();
    const batch = await company.createExportBatch();
    await downloadReferences(company, batch);
    assert.deepEqual(await listBatches(company, { is_downloaded: false }), [batch]);

    await company.adminClient.put(`/admin/export-batches/${batch.id}/downloaded`);

    assert.deepEqual(await listBatches(company, { is_downloaded: false }), []);
});

test("treats another distributor's batch as unknown", async () => {
    const owningCompany = await createOrderCompany(server.url);
    await owningCompany.postOrder();
    const batchPath = `/admin/export-batches/${(await owningCompany.createExportBatch()).id}`;
    const { adminClient } = await createOrderCompany(server.url);

    await assert.rejects(adminClient.get(`${batchPath}/file`), { code: "NOT_FOUND" });
    await assert.rejects(adminClient.put(`${batchPath}/downloaded`), { code: "NOT_FOUND" });
});
