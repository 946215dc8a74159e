import assert from "node:assert/strict";
import { test } from "node:test";
import { copyStoredOrder } from "@sambang/dev/testing/bulkOrders";
import { listReferences, parseCsvRows } from "@sambang/dev/testing/exportFiles";
import { createOrderCompany } from "@sambang/dev/testing/orderCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_XLSX_ROWS } from "@sambang/domain/downloadLimits";
import { MAX_NOTE_LENGTH } from "@sambang/domain/limits";
import waitUntil from "p-wait-for";

const LINES_PER_ORDER = 10;

const server = await startTestServer({ LOG_LEVEL: "silent" });

/** Its CSV is about 30 MB, which is more than the socket buffers hold. */
const createCompanyAboveXlsxLimit = async () => {
    const company = await createOrderCompany(server.url);
    const products = await Promise.all(
        Array.from({ length: LINES_PER_ORDER }, () => company.createPricedProduct()),
    );
    const order = await company.postOrderWithNote("x".repeat(MAX_NOTE_LENGTH), {
        lines: products.map(product => ({ product })),
    });
    await copyStoredOrder(server.database, order, MAX_XLSX_ROWS / LINES_PER_ORDER);
    return company;
};

const largeCompany = await createCompanyAboveXlsxLimit();

/** Returns the response with its body unread. */
const startLargeDownload = (encoding = "identity") =>
    fetch(`${server.url}/admin/orders/export`, {
        headers: { ...largeCompany.adminClient.headers, "accept-encoding": encoding },
    });

const waitForIdlePool = () =>
    waitUntil(() => server.database.idleCount === server.database.totalCount, { timeout: 30_000 });

/** Makes every export query fail until the end of `testContext`. */
const hideOrderLinesTable = async testContext => {
    await server.database.query("ALTER TABLE order_lines RENAME TO hidden_lines");
    testContext.after(() =>
        server.database.query("ALTER TABLE hidden_lines RENAME TO order_lines"),
    );
};

test("exports each of 600 orders with the same time exactly once", async () => {
    const { adminClient, postOrder } = await createOrderCompany(server.url);
    await copyStoredOrder(server.database, await postOrder(), 599);

    const references = listReferences(parseCsvRows(await adminClient.get("/admin/orders/export")));

    assert.deepEqual([references.length, new Set(references).size], [600, 600]);
});

test("refuses XLSX above its row limit", async () => {
    await assert.rejects(largeCompany.adminClient.get("/admin/orders/export", { format: "xlsx" }), {
        status: 422,
        message: /Choose CSV/,
    });
});

test("holds no database connection while a client stalls, and then completes the file", async () => {
    const response = await startLargeDownload();

    await waitForIdlePool();

    assert.equal(parseCsvRows(await response.text()).length, MAX_XLSX_ROWS + LINES_PER_ORDER);
});

test("holds no database connection after a client disconnects", async () => {
    const response = await startLargeDownload();

    await response.body.cancel();

    await assert.doesNotReject(waitForIdlePool());
});

for (const encoding of ["identity", "gzip"]) {
    test(`aborts a download in ${encoding} encoding when a later query fails`, async testContext => {
        const response = await startLargeDownload(encoding);

        await hideOrderLinesTable(testContext);

        await assert.rejects(response.text(), { message: "terminated" });
    });
}

test("sends an error instead of a file when the first query fails", async testContext => {
    await hideOrderLinesTable(testContext);

    const { headers, body } = await largeCompany.adminClient.send("GET", "/admin/orders/export");

    assert.equal(body.code, "INTERNAL_ERROR");
    assert.equal(headers.get("content-disposition"), null);
});
