import assert from "node:assert/strict";
import { test } from "node:test";
import { matchPath } from "@sambang/dev/fakeApi/fakeFaults";
import { buildErrorResponse } from "@sambang/dev/standIns/cannedResponses";
import { buildOrder, buildVisit } from "@sambang/dev/testing/builders";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import {
    activateNewPhone,
    createCompanyWithApp,
    createFakeApiWithApp,
    DAY_MS,
    submitAndSync,
} from "./testPhones.js";

const server = await startTestServer();

const listIds = records => records.map(record => record.id);

const advanceDays = (phone, dayCount) => {
    phone.clock.advanceTime(dayCount * DAY_MS);
    return phone.syncNow();
};

/** Returns the ids of `orderCount` synced orders, oldest first. */
const submitOrders = async (api, orderCount) => {
    const orders = [];
    while (orders.length < orderCount) {
        api.phone.clock.advanceTime(1000);
        orders.push(await submitAndSync(api));
    }
    return listIds(orders);
};

const readOrders = (phone, ids) => phone.getAccount().orderStore.readRecords(ids);

const getHistory = ({ phone, customer }) =>
    phone.getAccount().historyStore.getState().records.get(customer.id);

const assignCustomer = async ({ adminClient, phone, customer }, salesperson) => {
    await adminClient.updateCustomer(customer, { salesperson_id: salesperson.id });
    await phone.syncNow();
};

/** Takes the customer off the phone, awaits `onReassigned`, and gives the customer back. */
const reassignTemporarily = async (company, onReassigned) => {
    await assignCustomer(company, await company.adminClient.createSalesperson());
    await onReassigned?.();
    await assignCustomer(company, company.salesperson);
};

/** Returns a phone whose customer has an `order` and a `visit` of its previous salesperson. */
const createInheritedCustomer = async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    const order = await phoneClient.postOrder(buildOrder({ customer, product }));
    const visit = await phoneClient.postVisit(buildVisit({ customer, outcome: "ordered" }));
    const salesperson = await adminClient.createSalesperson();
    const phone = await activateNewPhone({ adminClient, salesperson });
    const company = { adminClient, salesperson, phone, customer, order, visit };
    await assignCustomer(company, salesperson);
    return company;
};

test("keeps every synced order for 35 days", async () => {
    const api = await createFakeApiWithApp();
    const ids = await submitOrders(api, 7);

    await advanceDays(api.phone, 35);

    assert.deepEqual(listIds(await readOrders(api.phone, ids)), ids);
});

test("keeps only a customer's last 5 orders after 35 days", async () => {
    const api = await createFakeApiWithApp();
    const ids = await submitOrders(api, 7);

    await advanceDays(api.phone, 36);

    assert.deepEqual(listIds(await readOrders(api.phone, ids)), ids.slice(-5));
});

test("never deletes a draft, a queued or a rejected order", async () => {
    const api = await createFakeApiWithApp();
    const draft = await api.phone.saveDraft(api);
    api.refuseRequests(matchPath("/orders"), buildErrorResponse("VALIDATION_FAILED"));
    const rejectedOrder = await submitAndSync(api);
    api.refuseRequests(matchPath("/orders"), buildErrorResponse("INTERNAL_ERROR"));
    const queuedOrder = await submitAndSync(api);
    api.saveRow("customers", { ...api.customer, active: false });

    await advanceDays(api.phone, 400);

    const { orderStore } = (await api.phone.restartApp()).getAccount();
    assert.deepEqual(orderStore.listRecords(), [draft, rejectedOrder, queuedOrder]);
});

test("gets the last orders and the last visit of a customer that is new to the phone", async () => {
    const company = await createInheritedCustomer();

    assert.deepEqual(listIds(getHistory(company).orders), [company.order.id]);
    assert.deepEqual(listIds(getHistory(company).visits), [company.visit.id]);
});

test("drops an order that was voided while its customer was on another phone", async () => {
    const company = await createInheritedCustomer();

    await reassignTemporarily(company, () =>
        company.adminClient.voidOrder(company.order, "Duplicate"),
    );

    assert.deepEqual(getHistory(company).orders, []);
});

test("keeps its own copy of an order when the customer's history arrives again", async () => {
    const company = await createCompanyWithApp(server);
    const order = await submitAndSync(company);
    await advanceDays(company.phone, 1);

    await reassignTemporarily(company);

    assert.deepEqual(await readOrders(company.phone, [order.id]), [order]);
});

test("keeps its own copy of a visit when the customer's history arrives again", async () => {
    const company = await createCompanyWithApp(server);
    const { visitStore } = company.phone.getAccount();
    const { id } = await visitStore.startVisit(company.customer);
    await visitStore.saveNote(id, "Back on Friday");
    await visitStore.endVisit(id, "Closed");
    await advanceDays(company.phone, 1);

    await reassignTemporarily(company);

    assert.equal(getHistory(company).visits[0].note, "Back on Friday");
});
