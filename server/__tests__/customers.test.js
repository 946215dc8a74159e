import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

/** Adds Apotek 100%: inactive, unassigned, visited on Sunday, and on another price list. */
const createTwoCustomers = async () => {
    const company = await createCompany(server.url);
    const otherPriceList = await company.adminClient.createPriceList({ name: "Retail" });
    const otherCustomer = await company.adminClient.createCustomer({
        code: "Z-1",
        name: "Apotek 100%",
        price_list_id: otherPriceList.id,
        visit_day: 0,
        credit_limit: 500_000,
        active: false,
    });
    return { ...company, otherPriceList, otherCustomer };
};

const listCustomers = async (adminClient, query) =>
    (await adminClient.get("/admin/customers", query)).rows;

const listCodes = async (adminClient, query) =>
    (await listCustomers(adminClient, query)).map(customer => customer.code);

test("creates an active customer with no credit limit, visit day or salesperson", async () => {
    const { adminClient, priceList } = await createCompany(server.url);

    const { active, credit_limit, visit_day, salesperson_id } = await adminClient.createCustomer({
        price_list_id: priceList.id,
    });

    assert.deepEqual(
        { active, credit_limit, visit_day, salesperson_id },
        { active: true, credit_limit: null, visit_day: null, salesperson_id: null },
    );
});

test("changes only the fields that were sent", async () => {
    const { adminClient, customer } = await createCompany(server.url);

    const updated = await adminClient.updateCustomer(customer, { phone: null });

    assert.deepEqual(updated, { ...customer, phone: null, updated_at: updated.updated_at });
});

test("refuses a code that differs from another only in letter case", async () => {
    const { adminClient, priceList } = await createCompany(server.url);

    await assert.rejects(
        adminClient.createCustomer({ code: "c-0142", price_list_id: priceList.id }),
        { status: 409, fields: { code: "Another customer has this code" } },
    );
});

for (const [values, message] of [
    [{ name: "  " }, "Name is required"],
    [{ visit_day: 7 }, "Visit day can be at most 6"],
    [{ credit_limit: 12.5 }, "Credit limit must be a whole number"],
    [{ credit_limit: "12.500" }, "Credit limit must be a number"],
]) {
    test(`refuses the update ${JSON.stringify(values)}`, async () => {
        const { adminClient, customer } = await createCompany(server.url);

        await assert.rejects(adminClient.updateCustomer(customer, values), {
            status: 422,
            message,
        });
    });
}

test("refuses to reactivate a customer whose price list is deactivated", async () => {
    const { adminClient, otherCustomer, otherPriceList } = await createTwoCustomers();
    await adminClient.patch(`/admin/price-lists/${otherPriceList.id}`, { active: false });

    await assert.rejects(adminClient.updateCustomer(otherCustomer, { active: true }), {
        fields: { price_list_id: "Price list Retail is deactivated. Choose another." },
    });
});

describe("list", () => {
    for (const [query, expectedCodes] of [
        [{}, ["Z-1", "C-0142"]],
        [{ sort: "code" }, ["C-0142", "Z-1"]],
        [{ sort: "credit_limit", direction: "desc" }, ["C-0142", "Z-1"]],
        [{ page: 2, page_size: 1 }, ["C-0142"]],
        [{ search: "kenanga SUMBER" }, ["C-0142"]],
        [{ search: "%" }, ["Z-1"]],
        [{ active: false }, ["Z-1"]],
        [{ visit_day: 0 }, ["Z-1"]],
        [{ visit_day: "none" }, ["C-0142"]],
        [{ salesperson_id: "none" }, ["Z-1"]],
    ]) {
        test(`returns ${expectedCodes} for ${JSON.stringify(query)}`, async () => {
            const { adminClient } = await createTwoCustomers();

            assert.deepEqual(await listCodes(adminClient, query), expectedCodes);
        });
    }

    test("filters by price list", async () => {
        const { adminClient, otherPriceList } = await createTwoCustomers();

        assert.deepEqual(await listCodes(adminClient, { price_list_id: otherPriceList.id }), [
            "Z-1",
        ]);
    });

    test("refuses an unknown sort key", async () => {
        const { adminClient } = await createCompany(server.url);

        await assert.rejects(listCustomers(adminClient, { sort: "phone" }), { status: 422 });
    });
});

describe("bulk update", () => {
    test("changes every listed customer", async () => {
        const { adminClient, customer, otherCustomer } = await createTwoCustomers();

        await adminClient.patch("/admin/customers", {
            ids: [customer.id, otherCustomer.id],
            visit_day: 3,
        });

        assert.deepEqual(await listCodes(adminClient, { visit_day: 3 }), ["Z-1", "C-0142"]);
    });

    test("reaches a phone that has already pulled the customer", async () => {
        const { adminClient, phoneClient, customer } = await createCompanyWithPhone(server.url);
        const { next_since } = await phoneClient.pullEntity("customers");

        await adminClient.patch("/admin/customers", { ids: [customer.id], visit_day: 3 });

        const { rows } = await phoneClient.pullEntity("customers", { since: next_since });
        assert.equal(rows[0].visit_day, 3);
    });

    test("changes nothing when one id belongs to another distributor", async () => {
        const { adminClient, customer } = await createCompany(server.url);
        const otherCompany = await createCompany(server.url);
        const ids = [customer.id, otherCompany.customer.id];

        await assert.rejects(adminClient.patch("/admin/customers", { ids, visit_day: 3 }), {
            status: 422,
        });

        assert.deepEqual(await listCustomers(adminClient), [customer]);
    });

    test("refuses a deactivated price list", async () => {
        const { adminClient, customer } = await createCompany(server.url);
        const { id } = await adminClient.createPriceList({ active: false });

        await assert.rejects(
            adminClient.patch("/admin/customers", { ids: [customer.id], price_list_id: id }),
            { message: /is deactivated/ },
        );
    });
});
