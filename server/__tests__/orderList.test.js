import assert from "node:assert/strict";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { copyStoredOrder } from "@sambang/dev/testing/bulkOrders";
import { listReferences } from "@sambang/dev/testing/exportFiles";
import { createOrderCompany } from "@sambang/dev/testing/orderCompany";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_PRINTED_ORDERS } from "@sambang/domain/downloadLimits";

const server = await startTestServer();

const assertListed = async ({ adminClient }, filters, expectedOrders) =>
    assert.deepEqual(
        listReferences(await adminClient.listOrders(filters)),
        listReferences(expectedOrders),
    );

const createOrderInEachStatus = async () => {
    const company = await createOrderCompany(server.url);
    const ordersByStatus = {
        synced: await company.postOrder(),
        rejected: await company.postRejectedOrder(),
        cancelled: await company.postCancelledOrder(),
        voided: await company.postVoidedOrder(),
    };
    return { ...company, ordersByStatus };
};

test("lists the newest order first", async () => {
    const company = await createOrderCompany(server.url);
    const newerOrder = await company.postOrder({ submitted_at: "2025-03-02T03:00:00.000Z" });
    const olderOrder = await company.postOrder({ submitted_at: "2025-03-01T03:00:00.000Z" });

    await assertListed(company, {}, [newerOrder, olderOrder]);
});

test("lists no order of another distributor", async () => {
    await (await createOrderCompany(server.url)).postOrder();

    await assertListed(await createOrderCompany(server.url), {}, []);
});

for (const status of ["synced", "rejected", "cancelled", "voided"]) {
    test(`filters by status ${status}`, async () => {
        const company = await createOrderInEachStatus();

        await assertListed(company, { status }, [company.ordersByStatus[status]]);
    });
}

test("counts every status while one status is selected", async () => {
    const { adminClient } = await createOrderInEachStatus();

    const list = await adminClient.get("/admin/orders", { status: "rejected" });

    assert.deepEqual(list.status_counts, { synced: 1, rejected: 1, cancelled: 1, voided: 1 });
    assert.equal(list.total_count, 1);
});

test("leaves rejected, cancelled and voided orders out of grand_total", async () => {
    const { adminClient } = await createOrderInEachStatus();

    assert.equal((await adminClient.get("/admin/orders")).grand_total, 13_875);
});

test("totals the orders of every page", async () => {
    const { adminClient, postOrder } = await createOrderCompany(server.url);
    await Promise.all([postOrder(), postOrder(), postOrder()]);

    const list = await adminClient.get("/admin/orders", { page: 2, page_size: 2 });

    assert.deepEqual([list.rows.length, list.total_count, list.grand_total], [1, 3, 41_625]);
});

for (const [time_zone, date] of [
    ["Asia/Jakarta", "2025-01-11"],
    ["America/New_York", "2025-01-10"],
]) {
    test(`lists an order of 10 January 23:30 UTC under ${date} in ${time_zone}`, async () => {
        const company = await createOrderCompany(server.url, { time_zone });
        const order = await company.postOrder({ submitted_at: "2025-01-10T23:30:00.000Z" });
        await company.postOrder({ submitted_at: "2025-01-09T23:30:00.000Z" });
        await company.postOrder({ submitted_at: "2025-01-11T23:30:00.000Z" });

        await assertListed(company, { from: date, to: date }, [order]);
    });
}

test("filters by salesperson", async () => {
    const company = await createOrderCompany(server.url);
    const { adminClient, customer, product } = company;
    await company.postOrder();
    const salesperson = await adminClient.createSalesperson();
    const phoneClient = await activatePhoneClient(adminClient, salesperson);
    const order = await phoneClient.postOrder(buildOrder({ customer, product }));

    await assertListed(company, { salesperson_id: salesperson.id }, [order]);
});

for (const filters of [{ is_flagged: true }, { flag: "price_mismatch" }]) {
    test(`finds a flagged order by ${new URLSearchParams(filters)}`, async () => {
        const company = await createOrderCompany(server.url);
        await company.postOrder();
        const flaggedOrder = await company.postFlaggedOrder();

        await assertListed(company, filters, [flaggedOrder]);
    });
}

test("separates exported orders from new ones", async () => {
    const company = await createOrderCompany(server.url);
    const exportedOrder = await company.postOrder();
    await company.createExportBatch();
    const newOrder = await company.postOrder();

    await assertListed(company, { is_exported: true }, [exportedOrder]);
    await assertListed(company, { is_exported: false }, [newOrder]);
});

for (const search of ["20270108-002", "c-0900", "berkah warung", "100%"]) {
    test(`finds an order by the search "${search}"`, async () => {
        const company = await createOrderCompany(server.url);
        const customer = await company.adminClient.createCustomer({
            code: "C-0900",
            name: "Warung Berkah 100%",
            price_list_id: company.priceList.id,
        });
        await company.postOrder();
        const order = await company.postOrder({ customer });

        await assertListed(company, { search }, [order]);
    });
}

for (const filters of [{ from: "2027-02-30" }, { status: "paid" }, { salesperson_id: "S01" }]) {
    test(`refuses the filter ${new URLSearchParams(filters)}`, async () => {
        const { adminClient } = await createOrderCompany(server.url);

        await assert.rejects(adminClient.listOrders(filters), { code: "VALIDATION_FAILED" });
    });
}

test("returns the filtered orders with their lines for printing", async () => {
    const { adminClient, ordersByStatus } = await createOrderInEachStatus();

    const { rows } = await adminClient.get("/admin/orders/print", { status: "synced" });

    assert.deepEqual(rows, [await adminClient.getOrder(ordersByStatus.synced)]);
});

test("refuses to print more orders than the limit", async () => {
    const { adminClient, postOrder } = await createOrderCompany(server.url);
    await copyStoredOrder(server.database, await postOrder(), MAX_PRINTED_ORDERS);

    await assert.rejects(adminClient.get("/admin/orders/print"), {
        status: 422,
        message: /orders can be printed at once/,
    });
});
