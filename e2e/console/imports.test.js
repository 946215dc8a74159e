import { buildCsv, buildWorkbookFile, listFields } from "@sambang/dev/testing/importFiles";
import { MAX_IMPORT_BYTES } from "@sambang/domain/imports";
import { expectAccessible, expectNoHorizontalScroll } from "./support/accessibility.js";
import {
    chooseOption,
    clickDialogButton,
    failRequests,
    getBodyRows,
    getButton,
    getRow,
} from "./support/actions.js";
import { downloadFromMenu } from "./support/downloads.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const PRODUCT_IMPORT_PATH = "/admin/imports/products";
const TEA_CSV = buildCsv("sku,name,base_unit", "TM-350,Teh Melati,btl");
const MIXED_CSV = buildCsv(
    "Daftar Barang",
    "",
    "Kode Barang;Nama Barang;Satuan;Satuan 2;Isi",
    "MG-1000;Minyak Goreng 1 L;pcs;ctn;24",
    "TM-350;Teh Melati;btl;ctn;12",
    "KP-020;Kopi Susu;pcs;ctn;12x10",
);

const buildFile = (content, name = "data.csv") => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
});

const chooseFile = async (page, buttonName, file) => {
    const chooserPromise = page.waitForEvent("filechooser");
    await getButton(page, buttonName).click();
    await (await chooserPromise).setFiles(file);
};

const openFile = async (page, path, content, name) => {
    await page.goto(path);
    await chooseFile(page, "Choose a file", buildFile(content, name));
};

const importOneRow = async page => {
    await getButton(page, "Import 1 row").click();
    await expect(page.getByText("1 row imported")).toBeVisible();
};

const listSkus = async adminClient =>
    (await listFields(adminClient, "products", ["sku"])).map(product => product.sku);

test.describe("the preview of a file with new, changed and invalid rows", () => {
    test.beforeEach(async ({ page, company }) => {
        await company.adminClient.updateProduct(company.product, { units_per_large: 10 });
        await openFile(page, "products/import", MIXED_CSV);
        await expect(page.getByText("3 rows · headers in row 3")).toBeVisible();
    });

    test("names the row, the column and the reason of an error", async ({ page }) => {
        await expect(getRow(page, "KP-020").getByRole("cell")).toHaveText([
            "6",
            "Error",
            "KP-020",
            "Kopi Susu",
            "Isi: “12x10” is not a whole number",
        ]);
    });

    test("shows only the changed rows, with old and new values, under Changed", async ({
        page,
    }) => {
        await getButton(page, "Changed 1").click();

        await expect(getBodyRows(page)).toHaveText([/Units per large: 10 → 24/]);
    });

    test("saves nothing on Cancel", async ({ page, company }) => {
        await getButton(page, "Cancel").click();

        await expect(getButton(page, "Choose a file")).toBeVisible();
        expect(await listSkus(company.adminClient)).toEqual(["MG-1000"]);
    });

    test("imports the valid rows and lists the skipped one", async ({ page, company }) => {
        await getButton(page, "Import 2 rows, skip 1").click();

        await expect(page.getByRole("table", { name: "Skipped rows" })).toContainText("12x10");
        expect(await listSkus(company.adminClient)).toEqual(["MG-1000", "TM-350"]);
    });

    test("is accessible", async ({ page }) => {
        await expectAccessible(page);
    });

    test("leads to an accessible result", async ({ page }) => {
        await getButton(page, "Import 2 rows, skip 1").click();
        await page.getByText("2 rows imported").waitFor();

        await expectAccessible(page);
    });

    test("leads back to an accessible file chooser after the import", async ({ page }) => {
        await getButton(page, "Import 2 rows, skip 1").click();
        await getButton(page, "Import another file").click();
        await getButton(page, "Choose a file").waitFor();

        await expectAccessible(page);
    });

    test("fits a phone, with the Import button in view", async ({ page }) => {
        await page.setViewportSize(PHONE_VIEWPORT);

        await expect(getButton(page, "Import 2 rows, skip 1")).toBeInViewport();
        await expectNoHorizontalScroll(page);
    });
});

test("imports a dropped file and leads to the list", async ({ page, adminClient }) => {
    await page.goto("products/import");
    const dataTransfer = await page.evaluateHandle(text => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([text], "barang.csv"));
        return transfer;
    }, TEA_CSV);

    await page.getByText("Drop an Excel or CSV file here").dispatchEvent("drop", { dataTransfer });
    await importOneRow(page);
    await page.getByRole("link", { name: "View products" }).click();

    await expect(getRow(page, "Teh Melati")).toBeVisible();
    expect(await listSkus(adminClient)).toEqual(["TM-350"]);
});

test("finds nothing to import in the downloaded template", async ({ page, company }) => {
    await page.goto("customers/import");
    const template = await downloadFromMenu(page, "Download template", "Excel workbook");

    await chooseFile(page, "Choose a file", buildFile(template.bytes, template.name));

    await expect(getRow(page, company.customer.code)).toContainText("Unchanged");
    await expect(getButton(page, "Import")).toBeDisabled();
});

test("imports the sheet that the user picks", async ({ page, adminClient }) => {
    const headers = ["Kode", "Nama", "Satuan"];
    const workbook = buildWorkbookFile({
        Teh: [headers, ["TM-350", "Teh Melati", "btl"]],
        Kopi: [headers, ["KP-020", "Kopi Susu", "pcs"]],
    });
    await openFile(page, "products/import", workbook, "barang.xlsx");

    await getButton(page, "Kopi").click();
    await importOneRow(page);

    expect(await listSkus(adminClient)).toEqual(["KP-020"]);
});

test("imports a file without headers through the user's mapping", async ({ page, adminClient }) => {
    await openFile(page, "products/import", buildCsv("Teh Melati;btl;TM-350"));

    await chooseOption(page, "Header row", "No headers");
    await chooseOption(page, "SKU", "Column C");
    await chooseOption(page, "Name", "Column A");
    await chooseOption(page, "Base unit", "Column B");
    await importOneRow(page);

    expect(await listSkus(adminClient)).toEqual(["TM-350"]);
});

test("keeps the mapping for a corrected copy of the file", async ({ page, company }) => {
    const { sku } = company.product;
    await openFile(page, "products/import", buildCsv("KD,Isi", `${sku},12x10`));
    await chooseOption(page, "SKU", "KD");
    await expect(getRow(page, sku)).toContainText("Error");

    await chooseFile(page, "Choose another file", buildFile(buildCsv("KD,Isi", `${sku},120`)));

    await expect(getRow(page, sku)).toContainText("12 → 120");
});

test("shows how a carton price with tax becomes a base price", async ({ page, company }) => {
    const path = `price-lists/import?price_list_id=${company.priceList.id}`;
    await openFile(page, path, buildCsv("Kode Barang;Harga", "MG-1000;100.000"));

    await chooseOption(page, "What is each price for?", "One large unit");
    await chooseOption(page, "Do the prices include tax?", "Yes");

    const row = getRow(page, "MG-1000");
    await expect(row).toContainText("Wholesale: Rp 12,500 → Rp 7,508");
    await expect(row).toContainText("Rp 100,000 ÷ 12, without 11% tax = Rp 7,507.51, rounded up");
});

test("marks the open questions of a price sheet and blocks the import", async ({
    page,
    company,
}) => {
    await openFile(
        page,
        "price-lists/import",
        buildCsv("Kode;Harga Grosir;Harga Eceran", `${company.product.sku};1;2`),
    );

    await expect(page.getByText("“Harga Grosir” or “Harga Eceran”")).toBeVisible();
    await expect(page.getByText("Choose the price list that these prices are for")).toBeVisible();
    await expect(getButton(page, "Import")).toBeDisabled();
    await expectAccessible(page);
});

test("imports prices into a list added on the page", async ({ page, company }) => {
    await openFile(page, "price-lists/import", buildCsv("Kode Barang;Harga", "MG-1000;13.000"));

    await chooseOption(page, "Which price list are they for?", "Add a price list");
    await page.getByRole("dialog").getByLabel("Name").fill("Retail");
    await clickDialogButton(page, "Save");
    await importOneRow(page);

    expect(
        await listFields(company.adminClient, "price-lists", ["name", "price_count"]),
    ).toContainEqual({ name: "Retail", price_count: 1 });
});

test("gives new customers the price list that the user picks", async ({ page, company }) => {
    await openFile(page, "customers/import", buildCsv("Kode Pelanggan,Nama", "C-7,Warung Berkah"));

    await chooseOption(page, "Price list for new customers", "Wholesale");
    await importOneRow(page);

    expect(
        await listFields(company.adminClient, "customers", ["code", "price_list_name"]),
    ).toContainEqual({ code: "C-7", price_list_name: "Wholesale" });
});

test("shows progress and locks the choices while it saves", async ({ page, adminClient }) => {
    await openFile(page, "products/import", TEA_CSV);
    await expect(getButton(page, "Import 1 row")).toBeEnabled();
    const routePromise = new Promise(resolve => {
        page.route(url => url.pathname === PRODUCT_IMPORT_PATH, resolve);
    });

    await getButton(page, "Import 1 row").click();

    await expect(page.getByRole("progressbar", { name: "Import progress" })).toBeAttached();
    await expect(page.getByRole("combobox", { name: "SKU" })).toBeDisabled();
    await (await routePromise).continue();
    await expect.poll(() => listSkus(adminClient)).toEqual(["TM-350"]);
});

test("keeps the preview after a failed save, so that it can be tried again", async ({
    page,
    adminClient,
}) => {
    await openFile(page, "products/import", TEA_CSV);
    await expect(getButton(page, "Import 1 row")).toBeEnabled();
    const restoreRequests = await failRequests(page, PRODUCT_IMPORT_PATH);
    await getButton(page, "Import 1 row").click();
    await expect(page.getByRole("alert")).toContainText("Something went wrong");

    await restoreRequests();
    await importOneRow(page);

    expect(await listSkus(adminClient)).toEqual(["TM-350"]);
});

test("saves nothing when a row became invalid after the preview", async ({ page, adminClient }) => {
    const priceList = await adminClient.createPriceList({ name: "Retail" });
    await openFile(page, "customers/import", buildCsv("code,name,price_list", "C-7,Berkah,Retail"));
    await expect(getButton(page, "Import 1 row")).toBeEnabled();
    await adminClient.patch(`/admin/price-lists/${priceList.id}`, { active: false });

    await getButton(page, "Import 1 row").click();

    await expect(page.getByRole("alert")).toContainText("Nothing was saved");
    await expect(getRow(page, "C-7")).toContainText("Price list Retail is deactivated");
});

test("checks the file again on Retry", async ({ page, company }) => {
    const restoreRequests = await failRequests(page, PRODUCT_IMPORT_PATH);
    await openFile(page, "products/import", MIXED_CSV);
    await expect(getButton(page, "Retry")).toBeVisible();

    await restoreRequests();
    await getButton(page, "Retry").click();

    await expect(getRow(page, company.product.sku)).toBeVisible();
});

const REFUSED_FILES = [
    ["a PDF", "%PDF-1.7\n", "cannot be read as a spreadsheet"],
    ["a file above the size limit", Buffer.alloc(MAX_IMPORT_BYTES + 1), "is larger than 20 MB"],
];

for (const [description, content, expectedMessage] of REFUSED_FILES) {
    test(`explains why it refuses ${description}, and takes another file`, async ({
        page,
        company,
    }) => {
        await openFile(page, "products/import", content);
        await expect(page.getByRole("alert")).toContainText(expectedMessage);

        await chooseFile(page, "Choose a file", buildFile(MIXED_CSV));

        await expect(getRow(page, company.product.sku)).toBeVisible();
    });
}
