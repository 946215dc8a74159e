import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { buildWorkbookFile, importFile } from "@sambang/dev/testing/importFiles";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@sambang/domain/imports";
import { assertArchiveWithinLimits } from "../src/imports/files/assertArchiveWithinLimits.js";

const server = await startTestServer();
const adminClient = await registerDistributor(server.url);

const TOO_MANY_ROWS_PATTERN = /^The file has more than .+ rows/;
const ZIP_DIRECTORY_SIGNATURE = "PK\x01\x02";
const ZIP_UNPACKED_SIZE_OFFSET = 24;

const importProducts = (content, options) => importFile(adminClient, "products", content, options);

const buildSmallWorkbook = () => buildWorkbookFile({ Barang: [["sku", "name"]] });

/** Builds a workbook whose first ZIP entry declares that it unpacks to `byteCount` bytes. */
const buildWorkbookWithDeclaredSize = byteCount => {
    const bytes = buildSmallWorkbook();
    bytes.writeUInt32LE(
        byteCount,
        bytes.indexOf(ZIP_DIRECTORY_SIGNATURE) + ZIP_UNPACKED_SIZE_OFFSET,
    );
    return bytes;
};

const buildOverlongWorkbook = cell =>
    buildWorkbookFile({ Barang: Array(MAX_IMPORT_ROWS + 100).fill([cell]) });

test("refuses a file above 20 MB", async () => {
    await assert.rejects(importProducts(Buffer.alloc(MAX_IMPORT_BYTES + 1, "a")), {
        status: 413,
        message: "The file is larger than 20 MB",
    });
});

test("reads a file with exactly 200,000 rows", async () => {
    const { table } = await importProducts(`a,b\n${"1,2\n".repeat(MAX_IMPORT_ROWS)}`, {
        preview: true,
    });

    assert.equal(table.row_count, MAX_IMPORT_ROWS);
});

test("refuses a workbook above the row limit before its cells are read", async () => {
    await assert.rejects(assertArchiveWithinLimits(buildOverlongWorkbook(1)), {
        message: TOO_MANY_ROWS_PATTERN,
    });
});

test("does not count a workbook's empty rows against the row limit", async () => {
    await assert.doesNotReject(assertArchiveWithinLimits(buildOverlongWorkbook("")));
});

const REFUSED_FILES = [
    [
        "one row above the limit",
        `sku,name\n${"1,2\n".repeat(MAX_IMPORT_ROWS + 1)}`,
        TOO_MANY_ROWS_PATTERN,
    ],
    ["a workbook that unpacks to 1 GB", buildWorkbookWithDeclaredSize(2 ** 30), /too much data/],
    [
        "a workbook that unpacks to more than it declares",
        buildWorkbookWithDeclaredSize(1),
        /cannot be read/,
    ],
    ["a truncated workbook", buildSmallWorkbook().subarray(0, 500), /cannot be read/],
    ["a PDF", "%PDF-1.7\n1 0 obj\n", /cannot be read/],
    ["a picture", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), /cannot be read/],
    ["an empty file", "", /^The file is empty/],
];

for (const [description, content, message] of REFUSED_FILES) {
    test(`refuses ${description}`, async () => {
        await assert.rejects(importProducts(content), {
            status: 422,
            code: "VALIDATION_FAILED",
            message,
        });
    });
}

test("counts every invalid row but lists only the first 5,000 errors", async () => {
    const report = await importProducts(`sku,name,base_unit\n${",Teh,btl\n".repeat(5001)}`);

    assert.deepEqual([report.invalid_count, report.errors.length], [5001, 5000]);
});

for (const options of [
    { dry_run: "maybe" },
    { column_sku: 9 },
    { header_row: 7 },
    { sheet: "X" },
]) {
    test(`refuses the option ${new URLSearchParams(options)}`, async () => {
        await assert.rejects(importProducts("sku,name\nA,Teh\n", options), { status: 422 });
    });
}

for (const partNames of [
    ["dry_run", "file"],
    ["file", "dry_run"],
]) {
    test(`refuses an option sent as a form field, in the order ${partNames}`, async () => {
        const parts = { dry_run: "true", file: new Blob(["sku,name,base_unit\nA,Teh,btl\n"]) };
        const form = new FormData();
        partNames.forEach(name => form.append(name, parts[name]));

        await assert.rejects(adminClient.post("/admin/imports/products", form), { status: 422 });
    });
}

test("refuses an upload without a session", async () => {
    await assert.rejects(importFile(createHttpClient(server.url), "products", "sku,name\n"), {
        status: 401,
    });
});
