import assert from "node:assert/strict";
import { test } from "node:test";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

test("creates an active product with 11% tax and one unit per large", async () => {
    const { adminClient } = await createCompany(server.url);

    const { active, tax_rate, units_per_large } = await adminClient.createProduct();

    assert.deepEqual(
        { active, tax_rate, units_per_large },
        { active: true, tax_rate: 0.11, units_per_large: 1 },
    );
});

test("keeps the units and tax rate of a renamed product", async () => {
    const { adminClient } = await createCompany(server.url);
    const product = await adminClient.createProduct({
        large_unit: "box",
        units_per_large: 6,
        tax_rate: 0,
    });

    const updated = await adminClient.updateProduct(product, { name: "Gula 1 kg" });

    assert.deepEqual(updated, { ...product, name: "Gula 1 kg", updated_at: updated.updated_at });
});

for (const [values, status, message] of [
    [{ sku: " mg-1000 " }, 409, "Another product has this SKU"],
    [{ base_unit: undefined }, 422, "Base unit is required"],
    [{ units_per_large: 0 }, 422, "Units per large must be at least 1"],
    [{ tax_rate: 11 }, 422, "Tax rate can be at most 1"],
    [{ tax_rate: 0.11111 }, 422, "Tax rate can have at most 4 decimals"],
]) {
    test(`refuses a new product with "${message}"`, async () => {
        const { adminClient } = await createCompany(server.url);

        await assert.rejects(adminClient.createProduct(values), { status, message });
    });
}

for (const [query, expectedSkus] of [
    [{}, ["MG-1000", "0017"]],
    [{ sort: "category" }, ["0017", "MG-1000"]],
    [{ search: "mg-10" }, ["MG-1000"]],
    [{ category: "Beverages" }, ["0017"]],
    [{ active: true }, ["MG-1000"]],
]) {
    test(`lists ${expectedSkus} for ${JSON.stringify(query)}`, async () => {
        const { adminClient } = await createCompany(server.url);
        await adminClient.createProduct({
            sku: "0017",
            name: "Teh Melati",
            category: "Beverages",
            active: false,
        });

        const { rows } = await adminClient.get("/admin/products", query);

        assert.deepEqual(
            rows.map(product => product.sku),
            expectedSkus,
        );
    });
}

test("lists each non-empty category once", async () => {
    const { adminClient } = await createCompany(server.url);
    for (const category of ["Cooking", "Beverages", ""]) {
        await adminClient.createProduct({ category });
    }

    const { categories } = await adminClient.get("/admin/product-categories");

    assert.deepEqual(categories, ["Beverages", "Cooking"]);
});
