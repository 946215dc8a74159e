import assert from "node:assert/strict";
import { test } from "node:test";
import { buildCsv, buildWorkbookFile, importFile } from "@sambang/dev/testing/importFiles";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const HEADER = "code,name,price_list";

const importCustomers = (adminClient, lines, options) =>
    importFile(adminClient, "customers", buildCsv(...lines), options);

const getCustomer = async (adminClient, code) =>
    (await adminClient.get("/admin/customers", { search: code })).rows[0];

test("stores every field of a file with Indonesian headers and values", async () => {
    const { adminClient, priceList, salesperson } = await createCompany(server.url);

    await importCustomers(adminClient, [
        "Kode Pelanggan;Nama Toko;Alamat;No. Telp;Daftar Harga;Limit Kredit;Hari Kunjungan;Kode Sales;Aktif",
        "C-7;Warung Berkah;Jl. Mawar 2, Bandung;0812 555 0107;wholesale;Rp 5.000.000;Jum'at;s01;tidak",
    ]);

    const customer = await getCustomer(adminClient, "C-7");
    assert.deepEqual(customer, {
        ...customer,
        name: "Warung Berkah",
        address: "Jl. Mawar 2, Bandung",
        phone: "0812 555 0107",
        price_list_id: priceList.id,
        credit_limit: 5_000_000,
        visit_day: 5,
        salesperson_id: salesperson.id,
        active: false,
    });
});

test("keeps the fields that the file lacks", async () => {
    const { adminClient, customer } = await createCompany(server.url);

    await importCustomers(adminClient, ["code,visit_day", "c-0142,Mon"]);

    const updatedCustomer = await getCustomer(adminClient, "C-0142");
    assert.deepEqual(updatedCustomer, {
        ...customer,
        visit_day: 1,
        updated_at: updatedCustomer.updated_at,
    });
});

test("clears an optional field whose cell is empty or a dash", async () => {
    const { adminClient } = await createCompany(server.url);

    await importCustomers(adminClient, ["code,phone,salesperson_code", "C-0142,,-"]);

    const { phone, salesperson_id } = await getCustomer(adminClient, "C-0142");
    assert.deepEqual([phone, salesperson_id], [null, null]);
});

test("restores the 0 of a mobile number in a numeric cell, and says so", async () => {
    const { adminClient } = await createCompany(server.url);
    const workbook = buildWorkbookFile({
        Toko: [
            ["Kode", "HP"],
            ["C-0142", 81255501420],
        ],
    });

    const report = await importFile(adminClient, "customers", workbook);

    assert.equal((await getCustomer(adminClient, "C-0142")).phone, "081255501420");
    assert.match(report.warnings[0].message, /^Read as 081255501420/);
});

test("keeps a stored phone number from which a spreadsheet dropped the +", async () => {
    const { adminClient, customer } = await createCompany(server.url);
    await adminClient.updateCustomer(customer, { phone: "+62225550142" });

    const report = await importCustomers(adminClient, ["code,phone", "C-0142,62225550142"]);

    assert.equal(report.unchanged_count, 1);
});

const INVALID_CELLS = [
    ["price_list", "Retail", /^No price list is named “Retail”/],
    ["price_list", "", /^Price list is required/],
    ["salesperson_code", "S99", /^No salesperson has the code or name “S99”/],
    ["phone", "6.28126E+12", /spreadsheet shortened this number/],
    ["credit_limit", "5 jt", /rupiah amounts are whole numbers/],
    ["visit_day", "Senin & Kamis", /is not one day/],
];

for (const [column, text, expectedMessage] of INVALID_CELLS) {
    test(`refuses "${text}" as ${column}`, async () => {
        const { adminClient } = await createCompany(server.url);

        const { errors } = await importCustomers(adminClient, [`code,${column}`, `C-0142,${text}`]);

        assert.equal(errors[0].column, column);
        assert.match(errors[0].message, expectedMessage);
    });
}

test("finds a salesperson by name", async () => {
    const { adminClient } = await createCompany(server.url);
    const salesperson = await adminClient.createSalesperson({ name: "Sales 02" });

    await importCustomers(adminClient, ["code,Salesman", "C-0142,SALES 02"]);

    assert.equal((await getCustomer(adminClient, "C-0142")).salesperson_id, salesperson.id);
});

test("refuses a name that two salespeople share", async () => {
    const { adminClient } = await createCompany(server.url);
    await adminClient.createSalesperson({ name: "Sales 01" });

    const { errors } = await importCustomers(adminClient, ["code,Salesman", "C-0142,Sales 01"]);

    assert.match(errors[0].message, /^Several salespeople are named/);
});

test("refuses a new customer when nothing names its price list", async () => {
    const { adminClient } = await createCompany(server.url);

    const { errors } = await importCustomers(adminClient, ["code,name", "C-7,Warung Berkah"]);

    assert.match(errors[0].message, /^A new customer needs a price list/);
});

test("gives price_list_id to new customers only", async () => {
    const { adminClient } = await createCompany(server.url);
    const retailList = await adminClient.createPriceList({ name: "Retail" });

    await importCustomers(adminClient, ["code,name", "C-7,Warung Berkah", "C-0142,Toko Baru"], {
        price_list_id: retailList.id,
    });

    assert.equal((await getCustomer(adminClient, "C-7")).price_list_name, "Retail");
    assert.equal((await getCustomer(adminClient, "C-0142")).price_list_name, "Wholesale");
});

test("refuses an active customer on a deactivated price list", async () => {
    const { adminClient } = await createCompany(server.url);
    await adminClient.createPriceList({ name: "Old", active: false });

    const { errors } = await importCustomers(adminClient, [HEADER, "C-7,Warung Berkah,Old"]);

    assert.equal(errors[0].message, "Price list Old is deactivated. Choose another");
});

test("refuses to reactivate a customer whose price list is deactivated", async () => {
    const { adminClient } = await createCompany(server.url);
    const oldList = await adminClient.createPriceList({ name: "Old", active: false });
    await adminClient.createCustomer({ code: "C-7", price_list_id: oldList.id, active: false });

    const { errors } = await importCustomers(adminClient, ["code,active", "C-7,yes"]);

    assert.equal(errors[0].message, "Price list Old is deactivated. Choose another");
});
