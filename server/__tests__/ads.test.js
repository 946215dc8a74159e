import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createAd, PNG_BYTES, uploadAdImage } from "@sambang/dev/testing/announcements";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { MAX_AD_IMAGE_BYTES } from "@sambang/domain/schemas/ad";

const JPEG_HEADER = Buffer.from("ffd8ffe000104a4649460001", "hex");
const WEBP_HEADER = Buffer.from("RIFF\0\0\0\0WEBPVP8 ");

const server = await startTestServer();
const anonymousClient = createHttpClient(server.url);

const createCompanyWithAd = async values => {
    const adminClient = await registerDistributor(server.url);
    return { adminClient, ad: await createAd(adminClient, values) };
};

test("sends an ad to the phone with the path of its image", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);

    const ad = await uploadAdImage(adminClient, await createAd(adminClient), PNG_BYTES);

    const [row] = (await phoneClient.pullEntity("ads")).rows;
    assert.deepEqual([row.title, row.image_path], [ad.title, ad.image_path]);
});

for (const link_url of ["http://example.com", "javascript:alert(1)", "example.com"]) {
    test(`refuses the link ${link_url}`, async () => {
        await assert.rejects(createCompanyWithAd({ link_url }), {
            fields: { link_url: "Link must be a web address that starts with https://" },
        });
    });
}

test("refuses an end date before the stored start date", async () => {
    const { adminClient, ad } = await createCompanyWithAd({ start_date: "2025-01-08" });

    await assert.rejects(adminClient.patch(`/admin/ads/${ad.id}`, { end_date: "2025-01-07" }), {
        fields: { end_date: "End date cannot be before the start date" },
    });
});

for (const [contentType, bytes] of [
    ["image/png", PNG_BYTES],
    ["image/jpeg", JPEG_HEADER],
    ["image/webp", WEBP_HEADER],
]) {
    test(`serves an uploaded ${contentType} without a session`, async () => {
        const { adminClient, ad } = await createCompanyWithAd();
        const { image_path } = await uploadAdImage(adminClient, ad, bytes);

        const { headers, body } = await anonymousClient.send("GET", image_path);

        assert.deepEqual([headers.get("content-type"), body], [contentType, bytes]);
    });
}

test("refuses an SVG file that is named like a PNG", async () => {
    const { adminClient, ad } = await createCompanyWithAd();

    await assert.rejects(uploadAdImage(adminClient, ad, Buffer.from("<svg></svg>")), {
        fields: { file: "The image must be a PNG, JPEG or WebP file" },
    });
});

test("refuses an image one byte above 200 KB", async () => {
    const { adminClient, ad } = await createCompanyWithAd();
    const bytes = Buffer.concat([PNG_BYTES], MAX_AD_IMAGE_BYTES + 1);

    await assert.rejects(uploadAdImage(adminClient, ad, bytes), { code: "PAYLOAD_TOO_LARGE" });
});

test("gives a replaced image a new path", async () => {
    const { adminClient, ad } = await createCompanyWithAd();

    const firstUpload = await uploadAdImage(adminClient, ad, PNG_BYTES);
    const secondUpload = await uploadAdImage(adminClient, ad, PNG_BYTES);

    assert.notEqual(secondUpload.image_path, firstUpload.image_path);
});

test("stops serving a removed image", async () => {
    const { adminClient, ad } = await createCompanyWithAd();
    const { image_path } = await uploadAdImage(adminClient, ad, PNG_BYTES);

    await adminClient.delete(`/admin/ads/${ad.id}/image`);

    await assert.rejects(anonymousClient.get(image_path), { code: "NOT_FOUND" });
});

test("treats another distributor's ad as unknown", async () => {
    const { ad } = await createCompanyWithAd();
    const adminClient = await registerDistributor(server.url);

    assert.deepEqual((await adminClient.get("/admin/ads")).rows, []);
    await assert.rejects(uploadAdImage(adminClient, ad, PNG_BYTES), { code: "NOT_FOUND" });
});
