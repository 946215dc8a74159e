import assert from "node:assert/strict";
import { test } from "node:test";
import { searchProducts } from "@sambang/mobile/src/Stores/searchIndex.js";

const PRODUCTS = new Map(
    [
        { sku: "MG-85", name: "Mi Goreng Ayam 85 g" },
        { sku: "KP-20", name: "Café Latte 20 g" },
        { sku: "MG-120", name: "Mi Goreng Ayam 120 g" },
    ].map(product => [product.sku, product]),
);

for (const [behaviour, query, expectedSkus] of [
    ["returns every product by name for a blank query", " ", ["KP-20", "MG-120", "MG-85"]],
    ["ignores case and word order", "85 GORENG", ["MG-85"]],
    ["ignores accents", "cafe", ["KP-20"]],
    ["matches a SKU", "kp-2", ["KP-20"]],
    ["needs every word to match", "goreng latte", []],
]) {
    test(behaviour, () => {
        assert.deepEqual(
            searchProducts(PRODUCTS, query).map(product => product.sku),
            expectedSkus,
        );
    });
}
