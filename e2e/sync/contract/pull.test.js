import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { describeContract, listFields } from "./describeContract.js";

const ROW_FIELDS = {
    customers:
        "active address code credit_limit id name phone price_list_id salesperson_id updated_at visit_day",
    products:
        "active base_unit category id large_unit name sku tax_rate units_per_large updated_at",
    price_lists: "active id name updated_at",
    price_items: "active id price_list_id product_id unit_price updated_at",
};

describeContract(await startTestServer(), createSession => {
    test("changes only data_version in the config when master data changes", async () => {
        const { api, client } = await createSession();
        const config = await client.get("/config");

        await api.deactivateProduct();

        const { data_version, ...otherFields } = await client.get("/config");
        assert.ok(data_version > config.data_version);
        assert.deepEqual(otherFields, {
            min_version: "1.0.0",
            currency: "IDR",
            data_epoch: config.data_epoch,
        });
    });

    for (const [entity, expectedFields] of Object.entries(ROW_FIELDS)) {
        test(`answers the first page of ${entity}`, async () => {
            const { client } = await createSession();

            const { rows, ...paging } = await client.pullEntity(entity);

            assert.deepEqual(rows.map(listFields), [expectedFields]);
            assert.deepEqual(paging, {
                has_more: false,
                next_since: rows[0].updated_at,
                next_after_id: null,
                total_count: 1,
            });
        });
    }

    test("repeats the cursor on an empty page", async () => {
        const { client } = await createSession();
        const { next_since } = await client.pullEntity("products");

        assert.deepEqual(await client.pullEntity("products", { since: next_since }), {
            rows: [],
            has_more: false,
            next_since,
            next_after_id: null,
        });
    });

    test("sends a deactivated row after the cursor", async () => {
        const { api, client } = await createSession();
        const { next_since } = await client.pullEntity("products");

        await api.deactivateProduct();

        const { rows } = await client.pullEntity("products", { since: next_since });
        assert.deepEqual(
            rows.map(row => row.active),
            [false],
        );
    });
});
