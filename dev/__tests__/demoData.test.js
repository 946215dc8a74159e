import assert from "node:assert/strict";
import { test } from "node:test";
import { loadDemoData } from "../demo/loadDemoData.js";
import { DEMO_DISTRIBUTOR_CODE, DEMO_OWNER_EMAIL, DEMO_SALESPERSON_CODE } from "../logins.js";
import { signInAdmin } from "../testing/adminClient.js";
import { activatePhoneClient } from "../testing/phoneClient.js";
import { startTestServer } from "../testing/testServer.js";

// A Sunday, which has the shortest routes, five minutes after midnight in the demo's time zone.
const TODAY = "2026-03-01";
const TODAY_VISIT_DAY = 0;
const START_OF_TODAY = new Date(`${TODAY}T00:00:00+07:00`);
const NOW = new Date(`${TODAY}T00:05:00+07:00`);

const server = await startTestServer();
await loadDemoData(server, { now: NOW });
const ownerClient = await signInAdmin(server.url, { email: DEMO_OWNER_EMAIL });
const { rows: salespeople } = await ownerClient.get("/admin/salespeople");
const phoneClient = await activatePhoneClient(ownerClient, { code: DEMO_SALESPERSON_CODE });

const queryValue = async statement => {
    const { rows } = await server.database.query({ text: statement, rowMode: "array" });
    return rows[0][0];
};

const countOrders = async filters => (await ownerClient.get("/admin/orders", filters)).total_count;

const pullTodayRoute = async () => {
    const { rows } = await phoneClient.pullEntity("customers");
    const customerIds = rows
        .filter(customer => customer.active && customer.visit_day === TODAY_VISIT_DAY)
        .map(customer => customer.id);
    const history = await phoneClient.get("/customer-history", { customer_ids: customerIds });
    return { customerIds, ...history };
};

test("gives the distributor the code in logins.js", () => {
    assert.equal(ownerClient.distributor.code, DEMO_DISTRIBUTOR_CODE);
});

test("leaves only the demo salesperson pending", () => {
    const pendingCodes = salespeople
        .filter(({ status }) => status === "pending")
        .map(({ code }) => code);

    assert.deepEqual(pendingCodes, [DEMO_SALESPERSON_CODE]);
});

test("gives each of the 5 salespeople orders on each of the 36 days", async () => {
    const routeCount = await queryValue(`
        SELECT count(DISTINCT (salesperson_id, (ordered_at AT TIME ZONE 'Asia/Jakarta')::date))
        FROM orders`);

    assert.equal(routeCount, 5 * 36);
});

test("dates nothing after now", async () => {
    const latestTime = await queryValue(`
        SELECT greatest(
            (SELECT max(greatest(submitted_at, received_at, voided_at)) FROM orders),
            (SELECT max(check_out_at) FROM visits),
            (SELECT max(created_at) FROM export_batches),
            (SELECT max(last_sync_at) FROM salespeople)
        )`);

    assert.ok(latestTime <= NOW, `The latest time is ${latestTime.toISOString()}`);
});

test("leaves most of the demo salesperson's route to visit", async () => {
    const { customerIds, last_visits } = await pullTodayRoute();

    const todayVisits = last_visits.filter(visit => new Date(visit.check_in_at) >= START_OF_TODAY);

    assert.ok(todayVisits.length < customerIds.length / 2);
});

test("gives every shop on the demo salesperson's route an order to repeat", async () => {
    const { customerIds, orders } = await pullTodayRoute();

    assert.deepEqual(new Set(orders.map(order => order.customer_id)), new Set(customerIds));
});

for (const status of ["rejected", "cancelled", "voided"]) {
    test(`includes two ${status} orders`, async () => {
        assert.equal(await countOrders({ status }), 2);
    });
}

test("flags two of today's orders", async () => {
    assert.equal(await countOrders({ from: TODAY, is_flagged: true }), 2);
});

test("leaves only orders of today to export", async () => {
    const newOrders = await ownerClient.listOrders({ status: "synced", is_exported: false });

    assert.ok(new Date(newOrders.at(-1).ordered_at) >= START_OF_TODAY);
});
