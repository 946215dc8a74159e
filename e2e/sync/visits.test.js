import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { createCompanyWithApp, DAY_MS, MINUTE_MS, submitOffline } from "./testPhones.js";

const server = await startTestServer();

const getServerVisit = async ({ id }) =>
    (await server.database.query("SELECT outcome, note FROM visits WHERE id = $1", [id])).rows[0];

const createOpenVisit = async () => {
    const company = await createCompanyWithApp(server);
    const account = company.phone.getAccount();
    const visit = await account.visitStore.startVisit(company.customer);
    await company.phone.waitForSync();
    return { ...company, ...account, visit, visitId: visit.id };
};

test("pushes a visit when it opens", async () => {
    const { visit } = await createOpenVisit();

    assert.deepEqual(await getServerVisit(visit), { outcome: "open", note: null });
});

test("pushes a visit again when it ends", async () => {
    const { phone, visitStore, visit } = await createOpenVisit();

    await visitStore.saveNote(visit.id, "Back on Friday");
    await visitStore.endVisit(visit.id, "Closed");
    await phone.waitForSync();

    assert.deepEqual(await getServerVisit(visit), { outcome: "no_order", note: "Back on Friday" });
});

test("pushes the end of a visit that ends while its first push is in flight", async () => {
    const { phone, customer } = await createCompanyWithApp(server);
    const { visitStore } = phone.getAccount();
    const upload = phone.holdNextResponse("/visits");
    const visit = await visitStore.startVisit(customer);
    const deliverResponse = await upload;

    await visitStore.endVisit(visit.id, "Closed");
    deliverResponse();
    await phone.waitForSync();

    assert.equal((await getServerVisit(visit)).outcome, "no_order");
});

test("refuses a second open visit", async () => {
    const { adminClient, priceList, visitStore } = await createOpenVisit();
    const otherCustomer = await adminClient.createCustomer({ price_list_id: priceList.id });

    await assert.rejects(
        visitStore.startVisit(otherCustomer),
        /End your visit to Toko Sumber Rejeki first/,
    );
});

test("resumes the open visit at the same customer", async () => {
    const { customer, visitStore, visit } = await createOpenVisit();

    assert.equal((await visitStore.startVisit(customer)).id, visit.id);
});

test("ends a visit with a queued order as ordered", async () => {
    const context = await createOpenVisit();
    await submitOffline(context);

    await context.visitStore.endVisit(context.visitId);

    assert.equal(context.phone.getVisit(context.visit).outcome, "ordered");
});

for (const [name, prepareVisit] of [
    ["no order", () => {}],
    ["only a draft", context => context.phone.saveDraft(context)],
    [
        "only a cancelled order",
        async context => context.orderStore.cancelOrder((await submitOffline(context)).id),
    ],
]) {
    test(`needs a reason to end a visit with ${name}`, async () => {
        const context = await createOpenVisit();

        await prepareVisit(context);

        await assert.rejects(context.visitStore.endVisit(context.visitId), /Choose a reason/);
    });
}

test("ends an overnight visit at the time of its last activity", async () => {
    const { phone, visitStore, visit } = await createOpenVisit();
    phone.clock.advanceTime(10 * MINUTE_MS);
    const activityTime = phone.clock.now().toISOString();
    await visitStore.saveNote(visit.id, "Owner is at the bank");
    phone.clock.advanceTime(DAY_MS);

    await visitStore.endVisit(visit.id, "Owner absent");

    assert.equal(phone.getVisit(visit).check_out_at, activityTime);
});

test("does not extend an overnight visit to the next day's Submit of its draft", async () => {
    const context = await createOpenVisit();
    const { phone, draftStore, visitStore, visit } = context;
    phone.clock.advanceTime(10 * MINUTE_MS);
    const draft = await phone.saveDraft(context);
    phone.clock.advanceTime(DAY_MS);

    await draftStore.submitOrder();
    await visitStore.endVisit(visit.id);

    assert.equal(phone.getVisit(visit).check_out_at, draft.created_at);
});
