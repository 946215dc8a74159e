import assert from "node:assert/strict";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { addPricedProducts } from "@sambang/dev/testing/directChanges";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { runMasterDataChange } from "../src/database/transactions.js";
import { updateProduct } from "../src/products/productQueries.js";

const server = await startTestServer();

/** Runs `makeChange`, and returns the rows that a phone which was up to date then pulls. */
const pullChangedRows = async (phoneClient, entity, makeChange) => {
    const { next_since } = await phoneClient.pullEntity(entity);
    await makeChange();
    return (await phoneClient.pullEntity(entity, { since: next_since ?? "" })).rows;
};

test("sends a product with the fields that the console saved", async () => {
    const { phoneClient, product } = await createCompanyWithPhone(server.url);
    const { distributor_id, ...expectedRow } = product;

    assert.deepEqual(await phoneClient.pullEntity("products"), {
        rows: [expectedRow],
        has_more: false,
        next_since: product.updated_at,
        next_after_id: null,
        total_count: 1,
    });
});

test("repeats since on an empty page", async () => {
    const { phoneClient, product } = await createCompanyWithPhone(server.url);

    const page = await phoneClient.pullEntity("products", { since: product.updated_at });

    assert.deepEqual(page, {
        rows: [],
        has_more: false,
        next_since: product.updated_at,
        next_after_id: null,
    });
});

test("pages through rows that share one timestamp", async () => {
    const { phoneClient, ...company } = await createCompanyWithPhone(server.url);
    await addPricedProducts(server.database, company, 2499);

    const firstPage = await phoneClient.pullEntity("products");
    const lastPage = await phoneClient.pullEntity("products", {
        since: firstPage.next_since,
        after_id: firstPage.next_after_id,
    });

    assert.deepEqual([firstPage.rows.length, lastPage.rows.length], [2000, 500]);
    assert.equal(new Set([...firstPage.rows, ...lastPage.rows].map(row => row.id)).size, 2500);
});

test("sends a change that started before a later one and committed after a pull", async () => {
    const { adminClient, phoneClient, product } = await createCompanyWithPhone(server.url);
    let laterChange;

    const { next_since } = await runMasterDataChange(
        server.database,
        adminClient.distributor.id,
        async change => {
            await updateProduct(change, product.id, { name: "Slow change" });
            laterChange = adminClient.createProduct({ name: "Later change" });
            return phoneClient.pullEntity("products");
        },
    );
    await laterChange;

    const { rows } = await phoneClient.pullEntity("products", { since: next_since });
    assert.deepEqual(
        rows.map(row => row.name),
        ["Slow change", "Later change"],
    );
});

test("advances data_version when the database clock is behind it", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);
    await server.database.query(
        "UPDATE distributors SET data_updated_at = '2999-01-01Z' WHERE id = $1",
        [adminClient.distributor.id],
    );

    await adminClient.createProduct();

    assert.equal((await phoneClient.get("/config")).data_version, "2999-01-01T00:00:00.001Z");
});

test("sends own and unassigned customers only", async () => {
    const { adminClient, phoneClient, customer, priceList } = await createCompanyWithPhone(
        server.url,
    );
    const otherSalesperson = await adminClient.createSalesperson();
    const unassignedCustomer = await adminClient.createCustomer({ price_list_id: priceList.id });
    await adminClient.createCustomer({
        price_list_id: priceList.id,
        salesperson_id: otherSalesperson.id,
    });

    const { rows } = await phoneClient.pullEntity("customers");

    assert.deepEqual(
        rows.map(row => row.id),
        [customer.id, unassignedCustomer.id],
    );
});

test("sends only the id of a customer that moved to another salesperson", async () => {
    const { adminClient, phoneClient, customer } = await createCompanyWithPhone(server.url);
    const { id: salesperson_id } = await adminClient.createSalesperson();

    const rows = await pullChangedRows(phoneClient, "customers", () =>
        adminClient.updateCustomer(customer, { salesperson_id }),
    );

    assert.deepEqual(rows, [{ id: customer.id, removed: true }]);
});

test("sends a removed price as inactive", async () => {
    const { adminClient, phoneClient, priceList, product } = await createCompanyWithPhone(
        server.url,
    );

    const [row] = await pullChangedRows(phoneClient, "price_items", () =>
        adminClient.setPrice(priceList, product, null),
    );

    assert.equal(row.active, false);
});

test("sends the prices of one price list", async () => {
    const { adminClient, phoneClient, product } = await createCompanyWithPhone(server.url);
    const retailList = await adminClient.createPriceList();
    await adminClient.setPrice(retailList, product, 14_000);

    const { rows } = await phoneClient.pullEntity("price_items", { price_list_id: retailList.id });

    assert.deepEqual(
        rows.map(row => row.unit_price),
        [14_000],
    );
});

test("sends the reason of a voided order", async () => {
    const { adminClient, phoneClient, customer, product } = await createCompanyWithPhone(
        server.url,
    );
    const order = await phoneClient.postOrder(buildOrder({ customer, product }));

    const [row] = await pullChangedRows(phoneClient, "order_voids", () =>
        adminClient.voidOrder(order, "Shop closed"),
    );

    assert.deepEqual([row.id, row.void_reason], [order.id, "Shop closed"]);
});

test("sends the config as a one-row entity", async () => {
    const { phoneClient } = await createCompanyWithPhone(server.url);

    const { rows } = await phoneClient.pullEntity("config");

    assert.deepEqual(rows, [await phoneClient.get("/config")]);
});

test("records the app version of a phone that gets the config", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);

    await phoneClient.send("GET", "/config", undefined, { "x-app-version": "1.4.0" });

    assert.equal((await adminClient.get("/admin/salespeople")).rows[0].app_version, "1.4.0");
});
