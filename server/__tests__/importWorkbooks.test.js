import assert from "node:assert/strict";
import { test } from "node:test";
import { utils } from "@e965/xlsx";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import {
    buildNumberCell,
    buildWorkbookFile,
    importFile,
    listFields,
} from "@sambang/dev/testing/importFiles";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const HEADERS = ["Kode Barang", "Nama Barang", "Satuan"];
const TEA_SHEET = [HEADERS, ["TM-350", "Teh Melati", "btl"]];
const COFFEE_SHEET = [HEADERS, ["KP-020", "Kopi Susu", "pcs"]];

const importProducts = async (content, options) => {
    const adminClient = await registerDistributor(server.url);
    const report = await importFile(adminClient, "products", content, options);
    return {
        report,
        products: await listFields(adminClient, "products", ["sku", "category", "tax_rate"]),
    };
};

const importOneProduct = ({ sku = "TM-350", category = "Tea", taxRate = "11%" }) =>
    importProducts(
        buildWorkbookFile({
            Barang: [
                [...HEADERS, "Kategori", "PPN"],
                [sku, "Teh Melati", "btl", category, taxRate],
            ],
        }),
    );

const SKU_CELLS = [
    ["the text 0017", "0017", "0017"],
    ["the number 17 shown as 0017", buildNumberCell(17, "0000"), "0017"],
    ["the number 17 shown as BRG-017", buildNumberCell(17, '"BRG-"000'), "BRG-017"],
    ["a number shown with grouping", buildNumberCell(10017, "#,##0"), "10017"],
    ["a 13-digit number that Excel shows as 8.99E+12", 8992388101012, "8992388101012"],
];

for (const [description, sku, expectedSku] of SKU_CELLS) {
    test(`reads a SKU cell with ${description}`, async () => {
        const { products } = await importOneProduct({ sku });

        assert.equal(products[0].sku, expectedSku);
    });
}

const INVALID_CELLS = [
    ["a 16-digit numeric SKU", { sku: 8992388101012340 }, /spreadsheet shortened this code/],
    ["a SKU that became a date", { sku: buildNumberCell(46_023, "d-mmm") }, /“1-Jan” as a date/],
    ["a category that shows #N/A", { category: { t: "e", v: 0x2a } }, /shows an error/],
    ["a formula with no saved result", { category: { t: "n", f: "A1" } }, /has no result/],
];

for (const [description, cells, expectedMessage] of INVALID_CELLS) {
    test(`refuses ${description}`, async () => {
        const { report } = await importOneProduct(cells);

        assert.match(report.errors[0].message, expectedMessage);
    });
}

for (const rate of [0.11, 0.011, 1]) {
    test(`reads a percent cell that holds ${rate}`, async () => {
        const { products } = await importOneProduct({ taxRate: buildNumberCell(rate, "0%") });

        assert.equal(products[0].tax_rate, rate);
    });
}

test("gives a merged category to each of its rows", async () => {
    const rows = [
        ["Kategori", ...HEADERS],
        ["Minuman", ...TEA_SHEET[1]],
        [null, ...COFFEE_SHEET[1]],
    ];
    const editWorkbook = ({ Sheets }) => {
        Sheets.Barang["!merges"] = [utils.decode_range("A2:A3")];
    };

    const { products } = await importProducts(
        buildWorkbookFile({ Barang: rows }, { editWorkbook }),
    );

    assert.deepEqual(
        products.map(product => product.category),
        ["Minuman", "Minuman"],
    );
});

test("makes no product of the second row of a merged header", async () => {
    const rows = [HEADERS, [null, null, "Kecil"], TEA_SHEET[1]];
    const editWorkbook = ({ Sheets }) => {
        Sheets.Barang["!merges"] = ["A1:A2", "B1:B2"].map(utils.decode_range);
    };

    const { products } = await importProducts(
        buildWorkbookFile({ Barang: rows }, { editWorkbook }),
    );

    assert.deepEqual(
        products.map(product => product.sku),
        ["TM-350"],
    );
});

test("numbers rows from the top of the sheet, empty ones included", async () => {
    const rows = [[], ["Daftar Barang"], [], HEADERS, [], ["TM-350", null, "btl"]];

    const { report } = await importProducts(buildWorkbookFile({ Barang: rows }));

    assert.deepEqual(report.errors, [
        { row: 6, column: "Nama Barang", message: "Name is required" },
    ]);
});

test("reads the only sheet that has product columns", async () => {
    const { products } = await importProducts(
        buildWorkbookFile({ Catatan: [["Diperbarui Januari"]], Barang: TEA_SHEET }),
    );

    assert.equal(products[0].sku, "TM-350");
});

test("asks for the sheet when several have product columns", async () => {
    await assert.rejects(
        importProducts(buildWorkbookFile({ Teh: TEA_SHEET, Kopi: COFFEE_SHEET })),
        { status: 422, fields: { sheet: "Choose a sheet: Teh, Kopi" } },
    );
});

test("reads the sheet that the option names", async () => {
    const { products } = await importProducts(
        buildWorkbookFile({ Teh: TEA_SHEET, Kopi: COFFEE_SHEET }),
        { sheet: "Kopi" },
    );

    assert.deepEqual(
        products.map(product => product.sku),
        ["KP-020"],
    );
});

test("ignores a hidden sheet", async () => {
    const editWorkbook = workbook => {
        workbook.Workbook = { Sheets: [{ Hidden: 1 }, { Hidden: 0 }] };
    };

    const { products } = await importProducts(
        buildWorkbookFile({ Teh: TEA_SHEET, Kopi: COFFEE_SHEET }, { editWorkbook }),
    );

    assert.deepEqual(
        products.map(product => product.sku),
        ["KP-020"],
    );
});

const LEGACY_BOOK_TYPES = {
    "Excel 97–2003": "biff8",
    "XML Spreadsheet 2003": "xlml",
    HTML: "html",
    OpenDocument: "ods",
};

for (const [description, bookType] of Object.entries(LEGACY_BOOK_TYPES)) {
    test(`reads a table saved as ${description}`, async () => {
        const { products } = await importProducts(
            buildWorkbookFile({ Barang: [HEADERS, ["0017", "Kopi", "pcs"]] }, { bookType }),
        );

        assert.equal(products[0].sku, "0017");
    });
}

test("reads an HTML table that follows a heading", async () => {
    const rowsHtml = TEA_SHEET.map(cells => `<tr><td>${cells.join("</td><td>")}</td></tr>`);

    const { products } = await importProducts(`<h2>Barang</h2><table>${rowsHtml.join("")}</table>`);

    assert.equal(products[0].sku, "TM-350");
});
