import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { listUnitPrices } from "@sambang/dev/testing/prices";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_UNIT_PRICE } from "@sambang/domain/limits";

const server = await startTestServer();

const buildPath = priceList => `/admin/price-lists/${priceList.id}`;

const copyPriceList = ({ adminClient, priceList }, change_pct) =>
    adminClient.post(`${buildPath(priceList)}/copy`, { name: "Retail", change_pct });

test("refuses a name that differs from another only in letter case", async () => {
    const { adminClient } = await createCompany(server.url);

    await assert.rejects(adminClient.createPriceList({ name: "WHOLESALE" }), { status: 409 });
});

test("refuses to deactivate a list in use, and counts its active customers", async () => {
    const { adminClient, priceList } = await createCompany(server.url);
    await adminClient.createCustomer({ price_list_id: priceList.id });

    await assert.rejects(adminClient.patch(buildPath(priceList), { active: false }), {
        code: "PRICE_LIST_IN_USE",
        message: /used by 2 active customers/,
    });
});

test("deactivates a list that only inactive customers use", async () => {
    const { adminClient, priceList, customer } = await createCompany(server.url);
    await adminClient.updateCustomer(customer, { active: false });

    const { active } = await adminClient.patch(buildPath(priceList), { active: false });

    assert.equal(active, false);
});

test("counts only active products and their prices", async () => {
    const { adminClient, priceList } = await createCompany(server.url);
    await adminClient.createProduct();
    await adminClient.setPrice(priceList, await adminClient.createProduct({ active: false }), 900);

    const { price_count, product_count } = await adminClient.get(buildPath(priceList));

    assert.deepEqual({ price_count, product_count }, { price_count: 1, product_count: 2 });
});

describe("items", () => {
    for (const [query, expectedPrices] of [
        [{}, [12_500, null]],
        [{ has_price: true }, [12_500]],
        [{ has_price: false }, [null]],
        [{ sort: "unit_price", direction: "desc" }, [12_500, null]],
    ]) {
        test(`lists ${JSON.stringify(expectedPrices)} for ${JSON.stringify(query)}`, async () => {
            const { adminClient, priceList } = await createCompany(server.url);
            await adminClient.createProduct({ name: "Teh Melati" });

            assert.deepEqual(await listUnitPrices(adminClient, priceList, query), expectedPrices);
        });
    }

    for (const unit_price of [13_000, 0, null]) {
        test(`replaces a price with ${unit_price}`, async () => {
            const { adminClient, priceList, product } = await createCompany(server.url);

            await adminClient.setPrice(priceList, product, unit_price);

            assert.deepEqual(await listUnitPrices(adminClient, priceList), [unit_price]);
        });
    }

    test("restores a removed price at its old amount", async () => {
        const { adminClient, priceList, product } = await createCompany(server.url);
        await adminClient.setPrice(priceList, product, null);

        await adminClient.setPrice(priceList, product, 12_500);

        assert.deepEqual(await listUnitPrices(adminClient, priceList), [12_500]);
    });

    test("does not rewrite an unchanged price", async () => {
        const { adminClient, priceList, product } = await createCompany(server.url);

        assert.deepEqual(await adminClient.setPrice(priceList, product, 12_500), {
            updated_count: 0,
        });
    });

    test("saves no price when one product belongs to another distributor", async () => {
        const { adminClient, priceList, product } = await createCompany(server.url);
        const otherCompany = await createCompany(server.url);
        const items = [product, otherCompany.product].map(({ id }) => ({
            product_id: id,
            unit_price: 1,
        }));

        await assert.rejects(adminClient.patch(`${buildPath(priceList)}/items`, { items }), {
            status: 422,
        });

        assert.deepEqual(await listUnitPrices(adminClient, priceList), [12_500]);
    });
});

describe("copy", () => {
    for (const [sourcePrice, change_pct, expectedPrice] of [
        [12_500, undefined, 12_500],
        [12_500, 2.5, 12_813],
        [1050, -7, 977],
        [null, 5, null],
    ]) {
        test(`turns ${sourcePrice} into ${expectedPrice} with change_pct ${change_pct}`, async () => {
            const company = await createCompany(server.url);
            await company.adminClient.setPrice(company.priceList, company.product, sourcePrice);

            const copy = await copyPriceList(company, change_pct);

            assert.deepEqual(await listUnitPrices(company.adminClient, copy), [expectedPrice]);
        });
    }

    test("leaves the source list unchanged", async () => {
        const company = await createCompany(server.url);

        await copyPriceList(company, 10);

        assert.deepEqual(await listUnitPrices(company.adminClient, company.priceList), [12_500]);
    });

    test("refuses a change that raises a price above the maximum", async () => {
        const company = await createCompany(server.url);
        await company.adminClient.setPrice(company.priceList, company.product, MAX_UNIT_PRICE);

        await assert.rejects(copyPriceList(company, 1), {
            status: 422,
            message: /raise a price above/,
        });
    });
});
