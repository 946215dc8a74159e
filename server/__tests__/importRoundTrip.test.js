import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { importFile } from "@sambang/dev/testing/importFiles";
import { startTestServer } from "@sambang/dev/testing/testServer";
import {
    MAX_CREDIT_LIMIT,
    MAX_QTY_BASE,
    MAX_UNIT_LENGTH,
    MAX_UNIT_PRICE,
} from "@sambang/domain/limits";
import fc from "fast-check";
import { normalizeKey } from "../src/imports/cells/cells.js";

const server = await startTestServer();

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 4, endOnFailure: true };
const RECORD_COUNT = 30;

const FILE_FORMATS = {
    "CSV with commas": { format: "csv", delimiter: "comma" },
    "CSV with semicolons": { format: "csv", delimiter: "semicolon" },
    XLSX: { format: "xlsx" },
};

// Fragments that mean something to CSV, to XML, to a spreadsheet or to the import.
const SPECIAL_FRAGMENTS = [
    ..."\"',;|\t\n\r =+-@<&é\u00a0\u0301\u200b😀",
    ...'0017 17 8,99E+12 12.500 #N/A Total sku sep=; ="7" _x000D_ &amp;'.split(" "),
];

const textArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ maxLength: 4 })), {
        minLength: 1,
        maxLength: 4,
    })
    .map(fragments => fragments.join("").trim())
    .filter(text => normalizeKey(text) !== "" && text.length <= MAX_UNIT_LENGTH);

const createRecordsArbitrary = (keyField, fields) =>
    fc.uniqueArray(fc.record({ [keyField]: textArbitrary, ...fields }), {
        selector: record => normalizeKey(record[keyField]),
        minLength: RECORD_COUNT,
        maxLength: RECORD_COUNT,
    });

const masterDataArbitrary = fc.record({
    priceListName: textArbitrary,
    products: createRecordsArbitrary("sku", {
        name: textArbitrary,
        category: fc.option(textArbitrary, { nil: "" }),
        base_unit: textArbitrary,
        large_unit: fc.option(textArbitrary),
        units_per_large: fc.integer({ min: 1, max: MAX_QTY_BASE }),
        tax_rate: fc.nat(10_000).map(basisPoints => basisPoints / 10_000),
        active: fc.boolean(),
        unit_price: fc.option(fc.nat(MAX_UNIT_PRICE)),
    }),
    customers: createRecordsArbitrary("code", {
        name: textArbitrary,
        address: fc.option(textArbitrary, { nil: "" }),
        phone: fc.option(textArbitrary),
        credit_limit: fc.option(fc.integer({ min: 0, max: MAX_CREDIT_LIMIT })),
        visit_day: fc.option(fc.nat(6)),
        active: fc.boolean(),
        hasSalesperson: fc.boolean(),
    }),
});

const createMasterData = async ({ priceListName, products, customers }) => {
    const adminClient = await registerDistributor(server.url);
    const priceList = await adminClient.createPriceList({ name: priceListName });
    const salesperson = await adminClient.createSalesperson();
    for (const { unit_price, ...values } of products) {
        await adminClient.setPrice(priceList, await adminClient.createProduct(values), unit_price);
    }
    for (const { hasSalesperson, ...values } of customers) {
        await adminClient.createCustomer({
            ...values,
            price_list_id: priceList.id,
            salesperson_id: hasSalesperson ? salesperson.id : null,
        });
    }
    return { adminClient, priceList };
};

const assertRoundTrip = async (adminClient, resource, query, expectedRowCount) => {
    const download = await adminClient.get(`/admin/downloads/${resource}`, query);

    const { rows } = await importFile(adminClient, resource, download, { preview: true });

    assert.deepEqual(
        rows.filter(row => row.result !== "unchanged"),
        [],
    );
    assert.equal(rows.length, expectedRowCount);
};

for (const [description, format] of Object.entries(FILE_FORMATS)) {
    test(`finds every row of any download in ${description} unchanged`, async () => {
        const property = fc.asyncProperty(masterDataArbitrary, async masterData => {
            const { adminClient, priceList } = await createMasterData(masterData);
            const pricedProducts = masterData.products.filter(
                product => product.unit_price !== null,
            );
            const templateProducts = masterData.products.filter(
                product => product.active || product.unit_price !== null,
            );

            await assertRoundTrip(adminClient, "products", format, RECORD_COUNT);
            await assertRoundTrip(adminClient, "customers", format, RECORD_COUNT);
            await assertRoundTrip(adminClient, "price-items", format, pricedProducts.length);
            await assertRoundTrip(
                adminClient,
                "price-items",
                { ...format, price_list_id: priceList.id },
                templateProducts.length,
            );
        });

        await fc.assert(property, PROPERTY_OPTIONS);
    });
}
