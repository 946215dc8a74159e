import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_BULK_CUSTOMER_IDS } from "@sambang/domain/schemas/customer";
import { MAX_PRICE_ITEMS_PER_UPDATE } from "@sambang/domain/schemas/priceList";
import { MAX_BODY_BYTES } from "../src/http/bodyLimits.js";

const server = await startTestServer();
const { adminClient, phoneClient, priceList, customer, product } = await createCompanyWithPhone(
    server.url,
);

const sendPriceItems = items =>
    adminClient.send("PATCH", `/admin/price-lists/${priceList.id}/items`, { items });

const sendCustomerIds = ids => adminClient.send("PATCH", "/admin/customers", { ids, visit_day: 1 });

const sendOrderLines = lines =>
    phoneClient.send("POST", "/orders", { ...buildOrder({ customer, product }), lines });

const buildUnknownKeys = keyCount => ({ ...Array(keyCount).fill(0) });

const assertRefusedAtField = ({ status, body }, expectedField) => {
    assert.equal(status, 422);
    assert.deepEqual(Object.keys(body.fields), [expectedField]);
};

for (const [field, sendArray, itemCount] of [
    ["items", sendPriceItems, 300_000],
    ["ids", sendCustomerIds, 300_000],
    ["lines", sendOrderLines, 80_000],
]) {
    test(`refuses ${itemCount} empty ${field} by their number alone`, async () => {
        assertRefusedAtField(await sendArray(Array(itemCount).fill({})), field);
    });
}

test("stops at the first of many invalid customer ids", async () => {
    const ids = Array.from({ length: MAX_BULK_CUSTOMER_IDS }, (_, index) => ({ index }));

    assertRefusedAtField(await sendCustomerIds(ids), "ids.0");
});

test("stops at the first error of a price item with 90,000 unknown keys", async () => {
    assertRefusedAtField(await sendPriceItems([buildUnknownKeys(90_000)]), "items.0.product_id");
});

test("refuses a JSON body above 256 KB", async () => {
    await assert.rejects(adminClient.createProduct({ name: "x".repeat(MAX_BODY_BYTES) }), {
        code: "PAYLOAD_TOO_LARGE",
    });
});

test("accepts 10,000 price items, which are above that size", async () => {
    const items = Array.from({ length: MAX_PRICE_ITEMS_PER_UPDATE }, () => ({
        product_id: randomUUID(),
        unit_price: null,
    }));

    assert.equal((await sendPriceItems(items)).status, 200);
});
