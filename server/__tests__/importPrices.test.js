import assert from "node:assert/strict";
import { test } from "node:test";
import {
    buildCsv,
    buildNumberCell,
    buildWorkbookFile,
    importFile,
    listFields,
} from "@sambang/dev/testing/importFiles";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const HEADER = "price_list;sku;unit_price";

/** Imports at a new company with an empty list "Retail". MG-1000 has 12 per carton and 11% tax. */
const importRetailPrices = async (content, options) => {
    const { adminClient } = await createCompany(server.url);
    const { id } = await adminClient.createPriceList({ name: "Retail" });
    const report = await importFile(adminClient, "price-items", content, {
        price_list_id: id,
        ...options,
    });
    const { rows } = await adminClient.get(`/admin/price-lists/${id}/items`);
    return { report, storedPrice: rows[0].unit_price };
};

const buildPriceCsv = (price, priceHeader = "Harga") =>
    buildCsv(`Kode Barang;${priceHeader}`, `MG-1000;${price}`);

const buildPriceWorkbook = (price, format = '"Rp"#,##0') =>
    buildWorkbookFile({
        Harga: [
            ["Kode Barang", "Harga"],
            ["MG-1000", buildNumberCell(price, format)],
        ],
    });

const listPriceLists = adminClient =>
    listFields(adminClient, "price-lists", ["name", "price_count"]);

for (const text of ["12.500", "12,500", "Rp 12.500,00", "Rp12.500,-"]) {
    test(`reads the price "${text}" as 12500`, async () => {
        assert.equal((await importRetailPrices(buildPriceCsv(text))).storedPrice, 12_500);
    });
}

test("reads a price with a non-breaking space in a Windows-1252 file", async () => {
    const content = Buffer.from(buildPriceCsv("Rp\u00a012.500"), "latin1");

    assert.equal((await importRetailPrices(content)).storedPrice, 12_500);
});

test("refuses the price 12,5 because rupiah amounts are whole numbers", async () => {
    const { report } = await importRetailPrices(buildPriceCsv("12,5"));

    assert.deepEqual(report.errors, [
        {
            row: 2,
            column: "Harga",
            message: "“12,5” is not valid: rupiah amounts are whole numbers, such as 12.500",
        },
    ]);
});

test("reads a formula's result of 12500.000000001 as 12500", async () => {
    assert.equal(
        (await importRetailPrices(buildPriceWorkbook(12500.000000001))).storedPrice,
        12_500,
    );
});

const INVALID_FILES = [
    ["a fraction that the cell's format hides", buildPriceWorkbook(12_500.4), /whole numbers/],
    [
        "the number 12 shown as 12.000",
        buildPriceWorkbook(12, "0.000"),
        /shows “12.000” but holds 12/,
    ],
    ["a negative price", buildPriceWorkbook(-1), /at least 0/],
    ["a price above the form's limit", buildPriceCsv("100.000.001"), /can be at most/],
    ["an empty price", buildPriceCsv(""), /^Price is required/],
    ["an unknown SKU", buildCsv("sku;Harga", "X-1;500"), /^No product has the SKU “X-1”/],
    ["a SKU priced twice", buildCsv("sku;Harga", "MG-1000;1", "mg-1000;2"), /is also in row 2/],
    [
        "a unit that the product lacks",
        buildCsv("sku;Satuan;Harga", "MG-1000;bal;1"),
        /\(pcs or ctn\)/,
    ],
    ["a second spelling of a list", buildCsv(HEADER, "Retail.;MG-1000;1"), /also spelled “Retail”/],
];

for (const [description, content, expectedMessage] of INVALID_FILES) {
    test(`refuses ${description}`, async () => {
        assert.match((await importRetailPrices(content)).report.errors[0].message, expectedMessage);
    });
}

const CONVERSIONS = [
    ["per carton", "150.000", { price_unit: "large" }, 12_500],
    ["per carton, rounding a half up", "150.006", { price_unit: "large" }, 12_501],
    ["that includes tax", "13.875", { includes_tax: true }, 12_500],
    [
        "per carton that includes tax, rounding once",
        "100.006",
        { price_unit: "large", includes_tax: true },
        7508,
    ],
];

for (const [description, price, options, expectedPrice] of CONVERSIONS) {
    test(`converts a price ${description}`, async () => {
        assert.equal(
            (await importRetailPrices(buildPriceCsv(price), options)).storedPrice,
            expectedPrice,
        );
    });
}

test("converts by the unit that the row names", async () => {
    const { storedPrice } = await importRetailPrices(
        buildCsv("sku;Satuan;Harga", "MG-1000;CTN;150.000"),
    );

    assert.equal(storedPrice, 12_500);
});

test("previews a conversion's result before rounding", async () => {
    const { report } = await importRetailPrices(buildPriceCsv("150.006"), {
        price_unit: "large",
        preview: true,
    });

    assert.deepEqual(report.rows[0].conversion, {
        file_price: 150_006,
        unit_count: 12,
        tax_rate: 0,
        exact_price: 12_500.5,
    });
});

test("refuses a carton price for a product that has no carton", async () => {
    const { adminClient } = await createCompany(server.url);
    await adminClient.createProduct({ sku: "GL-1" });

    const { errors } = await importFile(
        adminClient,
        "price-items",
        buildCsv(HEADER, "Wholesale;GL-1;90000"),
        { price_unit: "large" },
    );

    assert.match(errors[0].message, /^GL-1 has no units per large/);
});

const HEADERS_THAT_NEED_AN_ANSWER = [
    ["Harga/Karton", /per base unit or per large unit/],
    ["Harga (inc. PPN)", /include tax/],
    ["Harga Grosir;Harga Eceran", /“Harga Grosir” or “Harga Eceran”/],
];

for (const [header, message] of HEADERS_THAT_NEED_AN_ANSWER) {
    test(`asks before reading prices under "${header}"`, async () => {
        await assert.rejects(importRetailPrices(buildPriceCsv("1", header)), {
            status: 422,
            message,
        });
    });
}

test("asks about the unit when the title says per carton", async () => {
    await assert.rejects(
        importRetailPrices(`Daftar Harga per Karton\n${buildPriceCsv("150.000")}`),
        { status: 422, message: /per base unit or per large unit/ },
    );
});

test("asks about tax when a footnote says that prices include it", async () => {
    await assert.rejects(
        importRetailPrices(`${buildPriceCsv("13.875")}* Harga sudah termasuk PPN\n`),
        { status: 422, message: /include tax/ },
    );
});

test("asks nothing when a footnote says that prices exclude tax", async () => {
    const content = `${buildPriceCsv("12.500")}* Harga belum termasuk PPN\n`;

    assert.equal((await importRetailPrices(content)).storedPrice, 12_500);
});

test("reads the chosen one of several price columns", async () => {
    const content = buildPriceCsv("12.000;13.000", "Harga Grosir;Harga Eceran");

    assert.equal((await importRetailPrices(content, { column_unit_price: 2 })).storedPrice, 13_000);
});

test("never takes the purchase price for the selling price", async () => {
    const content = buildPriceCsv("9.000;12.000", "Harga Beli;Harga Jual");

    assert.equal((await importRetailPrices(content)).storedPrice, 12_000);
});

test("leaves out a currency row and a totals row", async () => {
    const { report } = await importRetailPrices(
        buildCsv("Kode;Harga", ";(Rp)", "MG-1000;12.000", "TOTAL;12.000"),
    );

    assert.deepEqual([report.is_committed, report.ignored_count], [true, 2]);
});

test("creates one price list for a missing name in any letter case", async () => {
    const { adminClient } = await createCompany(server.url);
    await adminClient.createProduct({ sku: "GL-1" });

    await importFile(
        adminClient,
        "price-items",
        buildCsv(HEADER, "Grosir;MG-1000;1", "GROSIR;GL-1;2"),
    );

    assert.deepEqual(await listPriceLists(adminClient), [
        { name: "Grosir", price_count: 2 },
        { name: "Wholesale", price_count: 1 },
    ]);
});

test("creates no price list for a skipped row", async () => {
    const { adminClient } = await createCompany(server.url);

    await importFile(
        adminClient,
        "price-items",
        buildCsv(HEADER, "Grosir;X-1;1", "Wholesale;MG-1000;2"),
        { skip_invalid: true },
    );

    assert.deepEqual(await listPriceLists(adminClient), [{ name: "Wholesale", price_count: 1 }]);
});

test("removes a price from the phones for a dash", async () => {
    const { adminClient, phoneClient, priceList } = await createCompanyWithPhone(server.url);
    const query = { price_list_id: priceList.id };
    const { next_since } = await phoneClient.pullEntity("price_items", query);

    await importFile(adminClient, "price-items", buildPriceCsv("-"), query);

    const { rows } = await phoneClient.pullEntity("price_items", { ...query, since: next_since });
    assert.equal(rows[0].active, false);
});

test("asks for the price list when the file names none", async () => {
    const { adminClient } = await createCompany(server.url);

    await assert.rejects(importFile(adminClient, "price-items", buildPriceCsv("1")), {
        status: 422,
        message: /^Choose the price list/,
    });
});

test("treats another distributor's price list as unknown", async () => {
    const { priceList } = await createCompany(server.url);

    await assert.rejects(importRetailPrices(buildPriceCsv("1"), { price_list_id: priceList.id }), {
        status: 422,
        message: "Price list does not exist",
    });
});
