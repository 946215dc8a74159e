import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { buildCsv, importFile, listFields } from "@sambang/dev/testing/importFiles";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const HEADER = "sku,name,base_unit";
const COFFEE_LINE = '0017,"Kopi Café, 20 g",pcs';
const TEA_LINE = "TM-350,Teh Melati,btl";
const PLAIN_CSV = buildCsv(HEADER, COFFEE_LINE, TEA_LINE);
const SEMICOLON_CSV = buildCsv(
    "sku;name;base_unit",
    "0017;Kopi Café, 20 g;pcs",
    "TM-350;Teh Melati;btl",
);
const TAB_CSV = SEMICOLON_CSV.replaceAll(";", "\t");

const EXPECTED_PRODUCTS = [
    { sku: "0017", name: "Kopi Café, 20 g", base_unit: "pcs" },
    { sku: "TM-350", name: "Teh Melati", base_unit: "btl" },
];

const EQUIVALENT_FILES = {
    commas: PLAIN_CSV,
    "a BOM, semicolons and CRLF": `\ufeff${SEMICOLON_CSV.replaceAll("\n", "\r\n")}`,
    tabs: TAB_CSV,
    "UTF-16 text": Buffer.from(`\ufeff${TAB_CSV}`, "utf16le"),
    "big-endian UTF-16 text": Buffer.from(`\ufeff${TAB_CSV}`, "utf16le").swap16(),
    "Windows-1252 text": Buffer.from(SEMICOLON_CSV, "latin1"),
    "decomposed accents": PLAIN_CSV.normalize("NFD"),
    "mixed line ends": `${HEADER}\r\n${COFFEE_LINE}\n${TEA_LINE}\r`,
    "a sep= line": `sep=;\n${SEMICOLON_CSV}`,
    "a title that has commas": `Daftar Barang, Januari, 2027\n\n${SEMICOLON_CSV}`,
    "a title in angle brackets": `<< Daftar Barang >>\n${PLAIN_CSV}`,
    "a header that has commas": SEMICOLON_CSV.replace("\n", ";Ukuran (p, l, t, berat, isi)\n"),
    "empty rows": buildCsv(HEADER, "", COFFEE_LINE, ",,", "   ", TEA_LINE),
    "a separator after each data row": buildCsv(HEADER, `${COFFEE_LINE},`, `${TEA_LINE},`),
    "stray spaces": buildCsv("sku , name , base_unit", '0017, "Kopi Café, 20 g" , pcs ', TEA_LINE),
    "non-breaking spaces": PLAIN_CSV.replaceAll(" ", "\u00a0"),
    "a code written as a formula": PLAIN_CSV.replace("0017", '="0017"'),
    "a code with a leading apostrophe": PLAIN_CSV.replace("0017", "'0017"),
    "Indonesian headers in upper case": buildCsv(
        "KODE BARANG,NAMA BARANG,SATUAN",
        COFFEE_LINE,
        TEA_LINE,
    ),
    "extra and reordered columns": buildCsv(
        "No,base_unit,name,Stok,sku",
        '1,pcs,"Kopi Café, 20 g",40,0017',
        "2,btl,Teh Melati,7,TM-350",
    ),
    "a heading repeated on each page": buildCsv(
        "PT Maju",
        HEADER,
        COFFEE_LINE,
        "Halaman 1",
        "PT Maju",
        HEADER,
        TEA_LINE,
    ),
    "a totals row": `${PLAIN_CSV}Jumlah barang,2,\n`,
    "a note under the table": `${PLAIN_CSV}\nHarga dapat berubah sewaktu-waktu\n`,
};

const importProducts = async (content, options) => {
    const adminClient = await registerDistributor(server.url);
    const report = await importFile(adminClient, "products", content, options);
    return {
        report,
        products: await listFields(adminClient, "products", ["sku", "name", "base_unit"]),
    };
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
    test(`stores the same products from a file with ${description}`, async () => {
        const { products } = await importProducts(content);

        assert.deepEqual(products, EXPECTED_PRODUCTS);
    });
}

for (const encoding of ["utf8", "latin1"]) {
    test(`reads an accent that only the last row of a long ${encoding} file has`, async () => {
        const text = buildCsv(HEADER, ",,\n".repeat(100_000), "A,Crème,pcs");

        const { products } = await importProducts(Buffer.from(text, encoding));

        assert.equal(products[0].name, "Crème");
    });
}

test("reads the typographic apostrophe of Windows-1252", async () => {
    const { products } = await importProducts(
        Buffer.from(buildCsv(HEADER, "A,Kue Jum\x92at,pcs"), "latin1"),
    );

    assert.equal(products[0].name, "Kue Jum’at");
});

test("numbers a row as a spreadsheet does, after a title, an empty row and a two-line cell", async () => {
    const { report } = await importProducts(
        buildCsv(
            "sep=,",
            "Daftar Barang",
            "",
            "Kode,Nama,Satuan,Isi",
            'A,"Kopi\nSusu",pcs,12',
            "B,Teh,btl,12x10",
        ),
    );

    assert.deepEqual(report.errors, [
        { row: 5, column: "Isi", message: "“12x10” is not a whole number" },
    ]);
});

test("reports each row that it leaves out", async () => {
    const { report } = await importProducts(`${PLAIN_CSV}Total,2,\n`);

    assert.deepEqual(report.warnings, [
        { row: 4, column: null, message: "A total, so the row is left out" },
    ]);
});

test("imports a product whose name starts with Total", async () => {
    const { report } = await importProducts(buildCsv(HEADER, "TOTAL,Total Care 250 ml,btl"));

    assert.equal(report.created_count, 1);
});

test("treats a last row with only a SKU as an error, not as a note", async () => {
    const { report } = await importProducts(`${PLAIN_CSV}\nBK-120\n`);

    assert.deepEqual(report.errors[0], { row: 5, column: "name", message: "Name is required" });
});

for (const line of ["B,Kopi, 20 g,pcs,Drinks", "B,Kopi, 20 g,pcs,"]) {
    test(`refuses the row "${line}", which has more cells than the header`, async () => {
        const { report } = await importProducts(buildCsv(`${HEADER},category`, "A,Teh,btl,", line));

        assert.equal(report.errors[0].row, 3);
        assert.match(report.errors[0].message, /more cells than the header/);
    });
}

test("refuses a second table whose columns are in another order", async () => {
    const { report } = await importProducts(`${PLAIN_CSV}name,sku,base_unit\nGula,GL-1,kg\n`);

    assert.equal(report.invalid_count, 2);
    assert.match(report.errors[1].message, /^Row 4 starts a table with other columns/);
});

test("names the row of a quotation mark that is never closed", async () => {
    await assert.rejects(importProducts(buildCsv(HEADER, TEA_LINE, 'B,"Kopi,pcs', "C,Gula,kg")), {
        status: 422,
        message: /^Row 3 has a quotation mark/,
    });
});

test("refuses a file with no known header", async () => {
    await assert.rejects(importProducts(buildCsv("KD,NM,ST", TEA_LINE)), {
        status: 422,
        message: /No column is named SKU/,
    });
});

test("reads unknown headers through the column options", async () => {
    const { products } = await importProducts(
        buildCsv("Stok Gudang", "KD,NM,ST", COFFEE_LINE, TEA_LINE),
        { column_sku: 0, column_name: 1, column_base_unit: 2 },
    );

    assert.deepEqual(products, EXPECTED_PRODUCTS);
});

test("reads the first row as data with header_row=0", async () => {
    const { products } = await importProducts(buildCsv(COFFEE_LINE, TEA_LINE), {
        header_row: 0,
        column_sku: 0,
        column_name: 1,
        column_base_unit: 2,
    });

    assert.deepEqual(products, EXPECTED_PRODUCTS);
});

test("does not read a column that its option sets to none", async () => {
    const { report } = await importProducts(buildCsv(`${HEADER},PPN`, `${TEA_LINE},ya`), {
        column_tax_rate: "none",
    });

    assert.equal(report.is_committed, true);
});

test("asks which of two columns with the same name to read", async () => {
    await assert.rejects(importProducts(buildCsv(`${HEADER},Name`, `${TEA_LINE},Tea`)), {
        status: 422,
        fields: { column_name: "Choose the column for Name: “name” or “Name”" },
    });
});
