import assert from "node:assert/strict";
import { test } from "node:test";
import { buildCsv, importFile, listFields } from "@sambang/dev/testing/importFiles";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const HEADER = "sku,name,base_unit";
const STORED_LINE = "MG-1000,Minyak Goreng 1 L,pcs";
const NEW_LINE = "TM-350,Teh Melati,btl";
const INVALID_LINE = "KP-020,,pcs";

/** Imports `lines` at a new company, which already has the product MG-1000. */
const importLines = async (lines, options) => {
    const { adminClient, product } = await createCompany(server.url);
    const report = await importFile(adminClient, "products", buildCsv(...lines), options);
    const { rows } = await adminClient.get("/admin/products");
    return { adminClient, report, originalProduct: product, products: rows };
};

test("counts new, changed and unchanged rows", async () => {
    const { adminClient } = await importLines([HEADER, NEW_LINE]);

    const report = await importFile(
        adminClient,
        "products",
        buildCsv(HEADER, STORED_LINE, "TM-350,Teh Hijau,btl", "A,Gula,kg", "B,Garam,kg"),
    );

    assert.deepEqual(report, {
        is_committed: true,
        created_count: 2,
        updated_count: 1,
        unchanged_count: 1,
        invalid_count: 0,
        ignored_count: 0,
        errors: [],
        warnings: [],
    });
});

test("gives a new product the defaults of the form", async () => {
    const { adminClient } = await importLines([HEADER, NEW_LINE]);

    const [, product] = await listFields(adminClient, "products", [
        "category",
        "large_unit",
        "units_per_large",
        "tax_rate",
        "active",
    ]);

    assert.deepEqual(product, {
        category: "",
        large_unit: null,
        units_per_large: 1,
        tax_rate: 0.11,
        active: true,
    });
});

test("matches a SKU in any letter case, and changes only the file's columns", async () => {
    const { products, originalProduct } = await importLines(["sku,Isi", "mg-1000,24"]);

    assert.deepEqual(products, [
        { ...originalProduct, units_per_large: 24, updated_at: products[0].updated_at },
    ]);
});

test("sends phones only the rows that changed", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);
    const { next_since } = await phoneClient.pullEntity("products");

    await importFile(adminClient, "products", buildCsv(HEADER, STORED_LINE, NEW_LINE));

    const { rows } = await phoneClient.pullEntity("products", { since: next_since });
    assert.deepEqual(
        rows.map(product => product.sku),
        ["TM-350"],
    );
});

test("saves nothing when a row is invalid", async () => {
    const { report, products, originalProduct } = await importLines([
        HEADER,
        NEW_LINE,
        INVALID_LINE,
    ]);

    assert.equal(report.is_committed, false);
    assert.deepEqual(products, [originalProduct]);
});

test("saves the valid rows with skip_invalid", async () => {
    const { report, products } = await importLines([HEADER, NEW_LINE, INVALID_LINE], {
        skip_invalid: true,
    });

    assert.equal(report.is_committed, true);
    assert.deepEqual(
        products.map(product => product.sku),
        ["MG-1000", "TM-350"],
    );
});

test("counts but saves nothing with dry_run", async () => {
    const { report, products } = await importLines([HEADER, NEW_LINE], { dry_run: true });

    assert.deepEqual([report.is_committed, report.created_count, products.length], [false, 1, 1]);
});

const IMPORTS_THAT_SAVE_NOTHING = [
    ["a dry run", [NEW_LINE], { dry_run: true }],
    ["a preview", [NEW_LINE], { preview: true }],
    ["an import of unchanged rows", [STORED_LINE]],
    ["a refused import", [NEW_LINE, INVALID_LINE]],
    ["an import that skips every row", [INVALID_LINE], { skip_invalid: true }],
];

for (const [description, lines, options] of IMPORTS_THAT_SAVE_NOTHING) {
    test(`keeps data_version after ${description}`, async () => {
        const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);
        const { data_version } = await phoneClient.get("/config");

        await importFile(adminClient, "products", buildCsv(HEADER, ...lines), options);

        assert.equal((await phoneClient.get("/config")).data_version, data_version);
    });
}

test("previews the old and new value of each change", async () => {
    const { report } = await importLines(["sku,Isi,Satuan", "MG-1000,24,pcs"], { preview: true });

    assert.deepEqual(report.rows[0].changes, [{ field: "units_per_large", from: 12, to: 24 }]);
});

test("names the earlier row of a duplicate SKU", async () => {
    const { report } = await importLines([HEADER, NEW_LINE, "tm-350,Teh Hijau,btl"]);

    assert.deepEqual(report.errors, [
        { row: 3, column: "sku", message: "tm-350 is also in row 2" },
    ]);
});

const INVALID_ROWS = [
    ["the SKU 8,99E+12", '"8,99E+12",Teh,btl', /spreadsheet shortened this code/],
    ["no SKU", ",Teh,btl", /^SKU is required$/],
    ["a name that the form would refuse", `A,${"x".repeat(121)},btl`, /at most 120 characters/],
    ["a NUL character", "A,Te\0h,btl", /cannot be saved/],
    ["a formula error", "A,#REF!,btl", /is a spreadsheet error/],
];

for (const [description, line, expectedMessage] of INVALID_ROWS) {
    test(`refuses a row with ${description}`, async () => {
        const { report } = await importLines([HEADER, line]);

        assert.match(report.errors[0].message, expectedMessage);
    });
}

test("refuses 17 when the stored SKU is 0017, instead of adding a second product", async () => {
    const { adminClient } = await importLines([HEADER, "0017,Kopi,pcs"]);

    const report = await importFile(adminClient, "products", buildCsv(HEADER, "17,Kopi,pcs"));

    assert.match(report.errors[0].message, /^17 looks like 0017 without its leading zeros/);
});

test("refuses a new product with a large unit and an empty count", async () => {
    const { report } = await importLines([`${HEADER},large_unit,Isi`, `${NEW_LINE},ctn,`]);

    assert.match(report.errors[0].message, /^Units per large is required/);
});

test("warns that a count without a large unit cannot be ordered", async () => {
    const { report } = await importLines([`${HEADER},Isi`, `${NEW_LINE},24`]);

    assert.match(report.warnings[0].message, /^Add a large unit/);
});

test("says which rate an empty tax cell gives a new product", async () => {
    const { report } = await importLines([`${HEADER},PPN`, `${NEW_LINE},`]);

    assert.match(report.warnings[0].message, /^Empty, so 11% applies/);
});

test("reads a dash as none", async () => {
    const { adminClient } = await importLines(["sku,Kategori,Satuan 2,Isi,PPN", "MG-1000,-,-,-,-"]);

    assert.deepEqual(
        await listFields(adminClient, "products", [
            "category",
            "large_unit",
            "units_per_large",
            "tax_rate",
        ]),
        [{ category: "", large_unit: null, units_per_large: 1, tax_rate: 0 }],
    );
});

test("creates each product once when two clerks import one file at the same time", async () => {
    const { adminClient } = await createCompany(server.url);
    const importTea = () => importFile(adminClient, "products", buildCsv(HEADER, NEW_LINE));

    const reports = await Promise.all([importTea(), importTea()]);

    assert.deepEqual(reports.map(report => report.created_count).sort(), [0, 1]);
});

test("leaves another distributor's product with the same SKU alone", async () => {
    const otherCompany = await createCompany(server.url);

    await importLines([HEADER, "MG-1000,Renamed,pcs"]);

    assert.deepEqual((await otherCompany.adminClient.get("/admin/products")).rows, [
        otherCompany.product,
    ]);
});
