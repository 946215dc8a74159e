import assert from "node:assert/strict";
import { test } from "node:test";
import { buildOrder, buildVisit } from "@sambang/dev/testing/builders";
import { postNoOrderVisit, postOrderedVisit } from "@sambang/dev/testing/fieldActivity";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const MONDAY_RANGE = { from: "2025-01-13", to: "2025-01-13" };
const MONDAY_TIME = "2025-01-13T03:00:00.000Z";
const PREVIOUS_MONDAY_TIME = "2025-01-06T03:00:00.000Z";

const getIds = rows => rows.map(row => row.id);

const listVisits = async ({ adminClient }, query) =>
    (await adminClient.get("/admin/visits", query)).rows;

const listUnvisitedCustomers = async ({ adminClient }, filters) => {
    const query = { ...MONDAY_RANGE, is_visited: false, ...filters };
    return (await adminClient.get("/admin/route-customers", query)).rows;
};

const createMondayRoute = async () => {
    const company = await createCompanyWithPhone(server.url);
    await company.adminClient.updateCustomer(company.customer, { visit_day: 1 });
    return company;
};

/** Returns `company` with the salesperson and phone of a new colleague. */
const addColleague = async company => {
    const salesperson = await company.adminClient.createSalesperson();
    const phoneClient = await activatePhoneClient(company.adminClient, salesperson);
    return { ...company, salesperson, phoneClient };
};

test("lists a visit with its times, reason, note, customer and salesperson", async () => {
    const company = await createCompanyWithPhone(server.url);

    const visit = await postNoOrderVisit(company, { note: "Back at 3" });

    assert.deepEqual(await listVisits(company), [
        {
            ...visit,
            result: "no_order",
            orders: [],
            customer_code: "C-0142",
            customer_name: "Toko Sumber Rejeki",
            salesperson_id: company.salesperson.id,
            salesperson_code: "S01",
            salesperson_name: "Sales 01",
        },
    ]);
});

test("lists the latest visit first", async () => {
    const company = await createCompanyWithPhone(server.url);
    const earlier = await postNoOrderVisit(company, { check_in_at: PREVIOUS_MONDAY_TIME });
    const later = await postNoOrderVisit(company, { check_in_at: MONDAY_TIME });

    assert.deepEqual(getIds(await listVisits(company)), [later.id, earlier.id]);
});

test("keeps a voided order on its visit without counting it", async () => {
    const company = await createCompanyWithPhone(server.url);
    const { order } = await postOrderedVisit(company);

    await company.adminClient.voidOrder(order, "Entered twice");

    const [visit] = await listVisits(company);
    assert.equal(visit.result, "order_not_counted");
    assert.deepEqual(getIds(visit.orders), [order.id]);
});

test("counts an open visit as ordered once its order arrives", async () => {
    const company = await createCompanyWithPhone(server.url);
    const { phoneClient, customer, product } = company;
    const visit = buildVisit({ customer });
    await phoneClient.postVisit(visit);

    await phoneClient.postOrder(buildOrder({ customer, product, visit_id: visit.id }));

    assert.equal((await listVisits(company))[0].result, "ordered");
});

test("lists a visit with two orders once", async () => {
    const company = await createCompanyWithPhone(server.url);
    const { phoneClient, customer, product } = company;
    const { visit } = await postOrderedVisit(company);

    await phoneClient.postOrder(buildOrder({ customer, product, visit_id: visit.id }));

    assert.deepEqual(getIds(await listVisits(company, { result: "ordered" })), [visit.id]);
});

test("shows neither the visits nor the orders of another distributor", async () => {
    const company = await createCompanyWithPhone(server.url);
    const visit = await postNoOrderVisit(company);

    await postOrderedVisit(await createCompanyWithPhone(server.url), { visit_id: visit.id });

    const visits = await listVisits(company);
    assert.deepEqual(getIds(visits), [visit.id]);
    assert.deepEqual(visits[0].orders, []);
});

test("filters visits by salesperson", async () => {
    const company = await createCompanyWithPhone(server.url);
    const visit = await postNoOrderVisit(company);
    await postNoOrderVisit(await addColleague(company));

    const visits = await listVisits(company, { salesperson_id: company.salesperson.id });

    assert.deepEqual(getIds(visits), [visit.id]);
});

test("searches visits by customer", async () => {
    const company = await createCompanyWithPhone(server.url);
    const { adminClient, priceList } = company;
    const visit = await postNoOrderVisit(company);
    const customer = await adminClient.createCustomer({ price_list_id: priceList.id });
    await postNoOrderVisit({ ...company, customer });

    assert.deepEqual(getIds(await listVisits(company, { search: "rejeki toko" })), [visit.id]);
});

test("lists an unvisited route customer with the time of its last visit", async () => {
    const company = await createMondayRoute();
    await postNoOrderVisit(company, { check_in_at: PREVIOUS_MONDAY_TIME });

    const [customer] = await listUnvisitedCustomers(company);

    assert.equal(customer.id, company.customer.id);
    assert.equal(customer.last_visit_at, PREVIOUS_MONDAY_TIME);
});

test("counts a route customer as visited when a colleague visits it", async () => {
    const company = await createMondayRoute();

    await postNoOrderVisit(await addColleague(company), { check_in_at: MONDAY_TIME });

    const salesperson_id = company.salesperson.id;
    assert.deepEqual(await listUnvisitedCustomers(company, { salesperson_id }), []);
});

test("filters route customers by their salesperson", async () => {
    const company = await createMondayRoute();
    const { id } = await company.adminClient.createSalesperson();

    assert.deepEqual(await listUnvisitedCustomers(company, { salesperson_id: id }), []);
});

test("counts visited route customers while it lists the others", async () => {
    const company = await createMondayRoute();
    await postNoOrderVisit(company, { check_in_at: MONDAY_TIME });

    const query = { ...MONDAY_RANGE, is_visited: false };

    assert.deepEqual(await company.adminClient.get("/admin/route-customers", query), {
        rows: [],
        total_count: 0,
        visited_count: 1,
        unvisited_count: 0,
    });
});

test("includes every visit day in a route query without dates", async () => {
    const { adminClient, customer } = await createMondayRoute();

    const { rows } = await adminClient.get("/admin/route-customers");

    assert.deepEqual(getIds(rows), [customer.id]);
});
