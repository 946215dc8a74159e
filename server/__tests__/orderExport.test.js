import assert from "node:assert/strict";
import { test } from "node:test";
import { listReferences, parseCsvRows } from "@sambang/dev/testing/exportFiles";
import { createOrderCompany } from "@sambang/dev/testing/orderCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { readSheet } from "read-excel-file/node";

const server = await startTestServer();

const downloadFile = ({ adminClient }, query) => adminClient.get("/admin/orders/export", query);

const downloadCsvRows = async (company, query) => parseCsvRows(await downloadFile(company, query));

const downloadFirstXlsxRow = async company => {
    const [header, cells] = await readSheet(await downloadFile(company, { format: "xlsx" }));
    return Object.fromEntries(header.map((name, index) => [name, cells[index]]));
};

const createOrderForCustomer = async name => {
    const company = await createOrderCompany(server.url);
    await company.adminClient.updateCustomer(company.customer, { name });
    await company.postOrder();
    return company;
};

test("writes the header and every column of an order line", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrderWithNote("Back door", {
        submitted_at: "2025-01-08T03:41:00.000Z",
        lines: [{ product: company.product, qty_base: 3, unit_price: 10_000, discount_pct: 25 }],
    });

    assert.deepEqual((await downloadFile(company)).toString().split("\r\n"), [
        "\uFEFForder_reference,order_number,customer_code,sku,qty_base,line_total,order_date," +
            "salesperson_code,customer_name,product_name,base_unit,unit_price,discount_pct," +
            "tax_rate,line_tax,flags,visit_note",
        "S01-SP-20270108-001,SP-20270108-001,C-0142,MG-1000,3,22500,2025-01-08," +
            "S01,Toko Sumber Rejeki,Minyak Goreng 1 L,pcs,10000,25," +
            "0.11,2475,price_mismatch discount_exceeds_limit,Back door",
        "",
    ]);
});

test("exports only synced orders that are not voided", async () => {
    const company = await createOrderCompany(server.url);
    const syncedOrder = await company.postOrder();
    await company.postRejectedOrder();
    await company.postCancelledOrder();
    await company.postVoidedOrder();

    assert.deepEqual(listReferences(await downloadCsvRows(company)), [syncedOrder.order_reference]);
});

test("exports no order of another distributor", async () => {
    await (await createOrderCompany(server.url)).postOrder();

    assert.deepEqual(await downloadCsvRows(await createOrderCompany(server.url)), []);
});

test("leaves the orders of a list export new", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder();

    await downloadFile(company);

    assert.equal((await company.createExportBatch()).order_count, 1);
});

test("exports an order of 10 January 23:30 UTC under 11 January in Jakarta", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder({ submitted_at: "2025-01-10T16:30:00.000Z" });
    await company.postOrder({ submitted_at: "2025-01-10T23:30:00.000Z" });

    const rows = await downloadCsvRows(company, { from: "2025-01-11", to: "2025-01-11" });

    assert.deepEqual(
        rows.map(row => row.order_date),
        ["2025-01-11"],
    );
});

test("names the file after its dates", async () => {
    const { adminClient } = await createOrderCompany(server.url);

    const { headers } = await adminClient.send(
        "GET",
        "/admin/orders/export?from=2025-01-08&to=2025-01-08",
    );

    assert.equal(
        headers.get("content-disposition"),
        'attachment; filename="orders-2025-01-08.csv"',
    );
});

for (const { expectedTotal, ...line } of [
    { qty_base: 3, unit_price: 350, discount_pct: 7, expectedTotal: "977" },
    { qty_base: 24, unit_price: 12_500, discount_pct: 0, expectedTotal: "300000" },
    { qty_base: 3, unit_price: 12_500, discount_pct: 2.5, expectedTotal: "36563" },
]) {
    test(`exports ${line.qty_base} × ${line.unit_price} less ${line.discount_pct}% as ${expectedTotal}`, async () => {
        const company = await createOrderCompany(server.url);
        await company.postOrder({ lines: [{ product: company.product, ...line }] });

        const [row] = await downloadCsvRows(company);

        assert.equal(row.line_total, expectedTotal);
    });
}

for (const { tax_total, expectedLineTaxes } of [
    { tax_total: 1513, expectedLineTaxes: ["1513"] },
    { tax_total: 3025, expectedLineTaxes: ["1513", "1512"] },
]) {
    test(`splits a tax_total of ${tax_total} over lines of 13,750 as ${expectedLineTaxes.join(" + ")}`, async () => {
        const company = await createOrderCompany(server.url);
        const products = await Promise.all(
            expectedLineTaxes.map(() => company.createPricedProduct()),
        );
        const lines = products.map(product => ({ product, unit_price: 13_750 }));
        await company.postOrder({ lines, tax_total });

        const rows = await downloadCsvRows(company);

        assert.deepEqual(
            rows.map(row => row.line_tax),
            expectedLineTaxes,
        );
    });
}

test("writes decimal commas between semicolons", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder({ lines: [{ product: company.product, discount_pct: 2.5 }] });

    const file = await downloadFile(company, { delimiter: "semicolon" });

    assert.match(file.toString(), /;12500;2,5;0,11;/);
});

for (const delimiter of ["comma", "semicolon"]) {
    for (const note of ['Café "Dua", no. 1.5; blok B', "Line 1\nLine 2"]) {
        test(`keeps the note ${JSON.stringify(note)} in a ${delimiter} file`, async () => {
            const company = await createOrderCompany(server.url);
            await company.postOrderWithNote(note);

            const [row] = await downloadCsvRows(company, { delimiter });

            assert.equal(row.visit_note, note);
        });
    }
}

test("keeps the SKU 0017 in both formats", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder({ product: await company.createPricedProduct({ sku: "0017" }) });

    assert.equal((await downloadCsvRows(company))[0].sku, "0017");
    assert.equal((await downloadFirstXlsxRow(company)).sku, "0017");
});

for (const name of ["=1+1", "+62812", "-2+3", "@SUM(A1)"]) {
    test(`escapes the customer name ${name} in CSV`, async () => {
        const [row] = await downloadCsvRows(await createOrderForCustomer(name));

        assert.equal(row.customer_name, `'${name}`);
    });
}

test("quotes a name with a semicolon in a comma file", async () => {
    const file = await downloadFile(await createOrderForCustomer("Toko;=1+1"));

    assert.match(file.toString(), /,"Toko;=1\+1",/);
});

test("writes the customer name =1+1 as text in XLSX", async () => {
    const row = await downloadFirstXlsxRow(await createOrderForCustomer("=1+1"));

    assert.equal(row.customer_name, "=1+1");
});

test("writes amounts and rates as numbers in XLSX", async () => {
    const company = await createOrderCompany(server.url);
    await company.postOrder();

    const row = await downloadFirstXlsxRow(company);

    assert.deepEqual([row.qty_base, row.line_total, row.tax_rate], [1, 12_500, 0.11]);
});

test("refuses an unknown format", async () => {
    const company = await createOrderCompany(server.url);

    await assert.rejects(downloadFile(company, { format: "pdf" }), { code: "VALIDATION_FAILED" });
});
