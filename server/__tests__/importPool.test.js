import assert from "node:assert/strict";
import { after, test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { buildCsv, listFields } from "@sambang/dev/testing/importFiles";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_IMPORT_ROWS } from "@sambang/domain/imports";
import { runTransaction } from "../src/database/transactions.js";
import { createImportPool, IMPORT_POOL_LIMITS } from "../src/imports/createImportPool.js";

const server = await startTestServer();

const HEADER = "sku,name,base_unit";
const TEA_CSV = buildCsv(HEADER, "TM-350,Teh Melati,btl");
const WIDE_CSV = buildCsv(HEADER, `${"a,".repeat(40)}\n`.repeat(MAX_IMPORT_ROWS));
const SMALL_HEAP = { maxHeapMb: 96 };

/** Returns a new distributor's `importProducts`, which runs in a one-thread pool with `limits`. */
const createImporter = async limits => {
    const adminClient = await registerDistributor(server.url);
    const pool = createImportPool(server.databaseUrl, {
        ...IMPORT_POOL_LIMITS,
        maxThreads: 1,
        ...limits,
    });
    after(pool.close);
    const importProducts = content =>
        pool.runTask({
            distributorId: adminClient.distributor.id,
            resource: "products",
            bytes: Buffer.from(content),
            options: {},
        });
    return { adminClient, importProducts };
};

const runWithProductWritesBlocked = work =>
    runTransaction(server.database, async transaction => {
        await transaction.query("LOCK TABLE products IN SHARE MODE");
        return work();
    });

test("stops an import at its timeout", async () => {
    const { importProducts } = await createImporter({ taskTimeoutMs: 1 });

    await assert.rejects(importProducts(TEA_CSV), { status: 422, message: /took too long/ });
});

test("rolls back an import that times out while it saves", async () => {
    const { adminClient, importProducts } = await createImporter({ taskTimeoutMs: 5000 });
    await assert.rejects(runWithProductWritesBlocked(() => importProducts(TEA_CSV)));

    // This change waits until the import's transaction has ended.
    await adminClient.createProduct({ sku: "KP-020" });

    assert.deepEqual(await listFields(adminClient, "products", ["sku"]), [{ sku: "KP-020" }]);
});

test("refuses a file that exhausts the worker's heap", async () => {
    const { importProducts } = await createImporter(SMALL_HEAP);

    await assert.rejects(importProducts(WIDE_CSV), { status: 422, message: /too much data/ });
});

test("runs the import that waits behind one that exhausts the heap", async () => {
    const { importProducts } = await createImporter(SMALL_HEAP);

    const results = await Promise.allSettled([importProducts(WIDE_CSV), importProducts(TEA_CSV)]);

    assert.deepEqual(
        results.map(result => result.status),
        ["rejected", "fulfilled"],
    );
});

test("refuses only the import that finds the queue full", async () => {
    const { importProducts } = await createImporter({ maxQueueSize: 1 });

    const results = await Promise.allSettled([TEA_CSV, TEA_CSV, TEA_CSV].map(importProducts));

    assert.deepEqual(
        results.map(result => result.reason?.status ?? 200),
        [200, 200, 429],
    );
});
