import assert from "node:assert/strict";
import { test } from "node:test";
import { read } from "@e965/xlsx";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { buildCsv, importFile } from "@sambang/dev/testing/importFiles";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const downloadLines = async (adminClient, resource, query) => {
    const bytes = await adminClient.get(`/admin/downloads/${resource}`, query);
    return bytes.toString().trim().split("\r\n");
};

const downloadSheet = async (adminClient, resource) => {
    const { Sheets } = read(
        await adminClient.get(`/admin/downloads/${resource}`, { format: "xlsx" }),
    );
    return Object.values(Sheets)[0];
};

test("gives a distributor with no products only the header, as a template", async () => {
    await createCompany(server.url);

    const lines = await downloadLines(await registerDistributor(server.url), "products");

    assert.deepEqual(lines, [
        "sku,name,category,base_unit,large_unit,units_per_large,tax_rate,active",
    ]);
});

test("writes a customer's price list, day and salesperson as people read them", async () => {
    const { adminClient, customer } = await createCompany(server.url);
    await adminClient.updateCustomer(customer, { visit_day: 0, credit_limit: 5_000_000 });

    assert.deepEqual(await downloadLines(adminClient, "customers", { delimiter: "semicolon" }), [
        "code;name;address;phone;price_list;credit_limit;visit_day;salesperson_code;active",
        "C-0142;Toko Sumber Rejeki;Jl. Kenanga 14, Bandung;022 555 0142;Wholesale;5000000;Sunday;S01;yes",
    ]);
});

test("keeps the SKU 0017 as text through an import and a download", async () => {
    const adminClient = await registerDistributor(server.url);
    await importFile(adminClient, "products", buildCsv("sku,name,base_unit", "0017,Kopi,pcs"));

    assert.equal((await downloadSheet(adminClient, "products")).A2.v, "0017");
    assert.match((await downloadLines(adminClient, "products"))[1], /^0017,/);
});

test("writes a customer named =1+1 as text", async () => {
    const { adminClient, customer } = await createCompany(server.url);
    await adminClient.updateCustomer(customer, { name: "=1+1" });

    const { v: value, f: formula } = (await downloadSheet(adminClient, "customers")).B2;

    assert.deepEqual([value, formula], ["=1+1", undefined]);
    assert.match((await downloadLines(adminClient, "customers"))[1], /^C-0142,"?'=1\+1/);
});

test("lists the active products that one price list lacks, with a dash", async () => {
    const { adminClient, priceList } = await createCompany(server.url);
    await adminClient.createProduct({ sku: "SB-800" });
    await adminClient.createProduct({ sku: "OLD-1", active: false });

    assert.deepEqual(
        await downloadLines(adminClient, "price-items", { price_list_id: priceList.id }),
        [
            "price_list,sku,unit_price,product_name",
            "Wholesale,MG-1000,12500,Minyak Goreng 1 L",
            "Wholesale,SB-800,'-,Sabun Cuci 800 g",
        ],
    );
});

test("treats another distributor's price list as unknown", async () => {
    const { priceList } = await createCompany(server.url);
    const otherClient = await registerDistributor(server.url);

    await assert.rejects(
        downloadLines(otherClient, "price-items", { price_list_id: priceList.id }),
        { status: 404 },
    );
});
