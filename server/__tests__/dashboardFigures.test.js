import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { buildVisit } from "@sambang/dev/testing/builders";
import {
    postNoOrderVisit,
    postOrderedVisit,
    postRejectedOrder,
} from "@sambang/dev/testing/fieldActivity";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const MONDAY = 1;
const WEDNESDAY = 3;
const FRIDAY = 5;
const WEDNESDAY_DATE = "2025-01-15";

/**
 * One unit of the product costs 13,875 with tax.
 *
 * | Customer | Route         | Activity in January 2025                                  |
 * | A        | S01 Wednesday | Wed 15: 2 units. Thu 2: 8 units. 31 December: 1 unit      |
 * | B        | S01 Wednesday | Wed 15: closed, then a second visit whose order is voided |
 * | C        | S01 Wednesday | Wed 15: a rejected order, without a visit                 |
 * | D        | S02 Wednesday | Wed 15: 2 lines of 1 unit. Thu 16: 1 unit                 |
 * | E        | S02 Monday    | Tue 14: 4 units                                           |
 * | F        | S02 Friday    | Wed 15: an open visit. Sun 12: owner absent               |
 * | G        | Wednesday     | Unassigned                                                |
 * | H        | S01 Wednesday | Inactive                                                  |
 */
const createKnownDataSet = async () => {
    const first = await createCompanyWithPhone(server.url);
    const { adminClient, priceList, product } = first;
    const otherProduct = await adminClient.createProduct();
    const salesperson = await adminClient.createSalesperson({ code: "S02" });
    const phoneClient = await activatePhoneClient(adminClient, salesperson);
    const second = { ...first, salesperson, phoneClient };

    const addCustomer = async (company, visit_day, values) => ({
        ...company,
        customer: await adminClient.createCustomer({
            price_list_id: priceList.id,
            salesperson_id: company.salesperson.id,
            visit_day,
            ...values,
        }),
    });
    const shopA = await addCustomer(first, WEDNESDAY);
    const shopB = await addCustomer(first, WEDNESDAY);
    const shopC = await addCustomer(first, WEDNESDAY);
    const shopD = await addCustomer(second, WEDNESDAY);
    const shopE = await addCustomer(second, MONDAY);
    const shopF = await addCustomer(second, FRIDAY);
    await addCustomer(first, WEDNESDAY, { salesperson_id: null });
    await addCustomer(first, WEDNESDAY, { active: false });

    const orderUnits = (shop, date, qty_base) =>
        postOrderedVisit(shop, { time: `${date}T03:00:00Z`, lines: [{ product, qty_base }] });
    const time = `${WEDNESDAY_DATE}T03:00:00Z`;
    await orderUnits(shopA, WEDNESDAY_DATE, 2);
    await orderUnits(shopA, "2025-01-02", 8);
    await orderUnits(shopA, "2024-12-31", 1);
    await postNoOrderVisit(shopB, { check_in_at: time, no_order_reason: "Closed" });
    const { order } = await orderUnits(shopB, WEDNESDAY_DATE, 50);
    await adminClient.voidOrder(order, "Entered twice");
    await postRejectedOrder(shopC, { submitted_at: time });
    await postOrderedVisit(shopD, { time, lines: [{ product }, { product: otherProduct }] });
    await orderUnits(shopD, "2025-01-16", 1);
    await orderUnits(shopE, "2025-01-14", 4);
    await phoneClient.postVisit(buildVisit({ customer: shopF.customer, check_in_at: time }));
    await postNoOrderVisit(shopF, {
        check_in_at: "2025-01-12T03:00:00Z",
        no_order_reason: "Owner absent",
    });
    return adminClient;
};

const officeClient = await createKnownDataSet();

const getDashboard = period =>
    officeClient.get("/admin/dashboard", { period, date: WEDNESDAY_DATE });

const EXPECTED_BY_PERIOD = {
    today: {
        from: "2025-01-15",
        orders: { order_count: 2, grand_total: 55_500 },
        route: { route_count: 5, route_visited_count: 3 },
        result_counts: { ordered: 2, no_order: 1, open: 1, order_not_counted: 1 },
        reason_counts: { Closed: 1, "Stock sufficient": 0, "Owner absent": 0, Other: 0 },
    },
    week: {
        from: "2025-01-13",
        orders: { order_count: 3, grand_total: 111_000 },
        route: { route_count: 6, route_visited_count: 4 },
        result_counts: { ordered: 3, no_order: 1, open: 1, order_not_counted: 1 },
        reason_counts: { Closed: 1, "Stock sufficient": 0, "Owner absent": 0, Other: 0 },
    },
    month: {
        from: "2025-01-01",
        orders: { order_count: 4, grand_total: 222_000 },
        route: { route_count: 7, route_visited_count: 5 },
        result_counts: { ordered: 4, no_order: 2, open: 1, order_not_counted: 1 },
        reason_counts: { Closed: 1, "Stock sufficient": 0, "Owner absent": 1, Other: 0 },
    },
};

for (const [period, expected] of Object.entries(EXPECTED_BY_PERIOD)) {
    test(`${period}: runs from the start of the period to the date`, async () => {
        const { from, to } = await getDashboard(period);

        assert.deepEqual({ from, to }, { from: expected.from, to: WEDNESDAY_DATE });
    });

    test(`${period}: totals the synced orders that are not voided`, async () => {
        const { order_count, grand_total } = await getDashboard(period);

        assert.deepEqual({ order_count, grand_total }, expected.orders);
    });

    test(`${period}: counts each active route customer once`, async () => {
        const { route_count, route_visited_count } = await getDashboard(period);

        assert.deepEqual({ route_count, route_visited_count }, expected.route);
    });

    test(`${period}: counts a visit as ordered only when its order counts`, async () => {
        assert.deepEqual((await getDashboard(period)).result_counts, expected.result_counts);
    });

    test(`${period}: counts the reasons for no order`, async () => {
        assert.deepEqual((await getDashboard(period)).reason_counts, expected.reason_counts);
    });

    test(`${period}: each figure equals the row count of its list`, async () => {
        const { from, to, ...dashboard } = await getDashboard(period);
        const countRows = async (path, filters) =>
            (await officeClient.get(`/admin/${path}`, { from, to, ...filters })).total_count;

        assert.equal(await countRows("orders", { status: "synced" }), dashboard.order_count);
        assert.equal(await countRows("route-customers"), dashboard.route_count);
        assert.equal(
            await countRows("route-customers", { is_visited: true }),
            dashboard.route_visited_count,
        );
        assert.equal(await countRows("visits"), dashboard.visit_count);
        assert.equal(
            await countRows("visits", { result: "ordered" }),
            dashboard.result_counts.ordered,
        );
        assert.equal(
            await countRows("visits", { result: "no_order", no_order_reason: "Closed" }),
            dashboard.reason_counts.Closed,
        );
    });
}

test("splits the orders by salesperson", async () => {
    const { salespeople } = await getDashboard("week");

    assert.deepEqual(
        salespeople.map(row => [row.code, row.order_count, row.line_count, row.grand_total]),
        [
            ["S01", 1, 1, 27_750],
            ["S02", 2, 3, 83_250],
        ],
    );
});

test("splits the route by the customers' salesperson", async () => {
    const { salespeople } = await getDashboard("week");

    assert.deepEqual(
        salespeople.map(row => [row.code, row.route_visited_count, row.route_count]),
        [
            ["S01", 2, 3],
            ["S02", 2, 2],
        ],
    );
});

test("totals each of the last 14 days, including days without an order", async () => {
    const { daily_totals } = await getDashboard("today");

    assert.equal(daily_totals.length, 14);
    assert.deepEqual(
        daily_totals.filter(day => day.grand_total !== 0),
        [
            { date: "2025-01-02", order_count: 1, grand_total: 111_000 },
            { date: "2025-01-14", order_count: 1, grand_total: 55_500 },
            { date: "2025-01-15", order_count: 2, grand_total: 55_500 },
        ],
    );
});

test("counts nothing of another distributor", async () => {
    const otherClient = await registerDistributor(server.url);

    const dashboard = await otherClient.get("/admin/dashboard", { date: WEDNESDAY_DATE });

    assert.equal(dashboard.order_count, 0);
    assert.equal(dashboard.visit_count, 0);
    assert.equal(dashboard.route_count, 0);
    assert.equal(dashboard.daily_totals.at(-1).grand_total, 0);
    assert.equal(dashboard.attention.order_count, 0);
    assert.deepEqual(dashboard.salespeople, []);
});

for (const query of [{ period: "year" }, { date: "2025-02-30" }]) {
    test(`refuses the query ${JSON.stringify(query)}`, async () => {
        await assert.rejects(officeClient.get("/admin/dashboard", query), { status: 422 });
    });
}
