import assert from "node:assert/strict";
import { test } from "node:test";
import { backdateLastSync } from "@sambang/dev/testing/backdateLastSync";
import {
    postCancellation,
    postOrderedVisit,
    postRejectedOrder,
} from "@sambang/dev/testing/fieldActivity";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const ORDER_DATE = "2025-01-15";
const ORDER_TIME = `${ORDER_DATE}T03:00:00Z`;

/** Returns the counts under "Needs attention" that are not zero. */
const getAttentionCounts = async ({ adminClient }, date = ORDER_DATE) => {
    const { attention } = await adminClient.get("/admin/dashboard", { date });
    const { from, to, ...counts } = attention;
    return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
};

const createRejectedOrder = async () => {
    const company = await createCompanyWithPhone(server.url);
    return { ...company, order: await postRejectedOrder(company, { submitted_at: ORDER_TIME }) };
};

const createFlaggedOrder = async () => {
    const company = await createCompanyWithPhone(server.url);
    const lines = [{ product: company.product, discount_pct: 50 }];
    return { ...company, ...(await postOrderedVisit(company, { time: ORDER_TIME, lines })) };
};

const createExportedCancelRequest = async () => {
    const company = await createCompanyWithPhone(server.url);
    const { order } = await postOrderedVisit(company, { time: ORDER_TIME });
    await company.adminClient.post("/admin/export-batches");
    await postCancellation(company, order);
    return { ...company, order };
};

const createIdlePhone = async idleInterval => {
    const company = await createCompanyWithPhone(server.url);
    await backdateLastSync(server.database, company.salesperson, idleInterval);
    return company;
};

test("lists a rejected order for 7 days", async () => {
    const company = await createRejectedOrder();

    assert.deepEqual(await getAttentionCounts(company, "2025-01-21"), {
        rejected_count: 1,
        order_count: 1,
    });
    assert.deepEqual(await getAttentionCounts(company, "2025-01-22"), {});
});

test("drops a rejected order that the salesperson discards", async () => {
    const company = await createRejectedOrder();

    await postCancellation(company, company.order);

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("lists an unexported flagged order of any age", async () => {
    const company = await createFlaggedOrder();

    assert.deepEqual(await getAttentionCounts(company, "2025-12-31"), {
        flagged_count: 1,
        order_count: 1,
    });
});

test("drops a flagged order when it is exported", async () => {
    const company = await createFlaggedOrder();

    await company.adminClient.post("/admin/export-batches");

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("drops a flagged order when it is voided", async () => {
    const company = await createFlaggedOrder();

    await company.adminClient.voidOrder(company.order, "Discount not approved");

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("lists a request to cancel an exported order for 7 days", async () => {
    const company = await createExportedCancelRequest();

    assert.deepEqual(await getAttentionCounts(company, "2025-01-21"), {
        cancel_request_count: 1,
        order_count: 1,
    });
    assert.deepEqual(await getAttentionCounts(company, "2025-01-22"), {});
});

test("drops a request to cancel when the order is voided", async () => {
    const company = await createExportedCancelRequest();

    await company.adminClient.voidOrder(company.order, "The shop cancelled");

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("counts a flagged order with a request to cancel once in order_count", async () => {
    const company = await createFlaggedOrder();

    await postCancellation(company, company.order);

    assert.deepEqual(await getAttentionCounts(company), {
        flagged_count: 1,
        cancel_request_count: 1,
        order_count: 1,
    });
});

test("lists a phone whose last sync is over 2 hours old", async () => {
    const company = await createIdlePhone("121 minutes");

    assert.deepEqual(await getAttentionCounts(company), { phone_count: 1 });
});

test("omits a phone whose last sync is under 2 hours old", async () => {
    assert.deepEqual(await getAttentionCounts(await createIdlePhone("110 minutes")), {});
});

test("drops a phone when it syncs", async () => {
    const company = await createIdlePhone("3 hours");

    await company.phoneClient.get("/config");

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("drops a phone when its device is reset", async () => {
    const company = await createIdlePhone("3 hours");

    await company.adminClient.resetDevice(company.salesperson);

    assert.deepEqual(await getAttentionCounts(company), {});
});

test("drops a phone when its salesperson is disabled", async () => {
    const company = await createIdlePhone("3 hours");

    await company.adminClient.updateSalesperson(company.salesperson, { status: "disabled" });

    assert.deepEqual(await getAttentionCounts(company), {});
});
