import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createNews } from "@sambang/dev/testing/announcements";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const listTitles = async (adminClient, query) =>
    (await adminClient.get("/admin/news", query)).rows.map(news => news.title);

test("lists news by publish date, newest first", async () => {
    const adminClient = await registerDistributor(server.url);
    await createNews(adminClient, { title: "Newer", publish_date: "2025-01-09" });
    await createNews(adminClient, { title: "Older", publish_date: "2025-01-08" });

    assert.deepEqual(await listTitles(adminClient), ["Newer", "Older"]);
});

test("finds news by a word of its body", async () => {
    const adminClient = await registerDistributor(server.url);
    await createNews(adminClient, { title: "Stock", body: "Sugar is back" });
    await createNews(adminClient);

    assert.deepEqual(await listTitles(adminClient, { search: "sugar" }), ["Stock"]);
});

test("accepts a title of 120 and a body of 5,000 characters", async () => {
    const adminClient = await registerDistributor(server.url);

    const news = await createNews(adminClient, { title: "t".repeat(120), body: "b".repeat(5000) });

    assert.deepEqual([news.title.length, news.body.length], [120, 5000]);
});

for (const [description, field, value] of [
    ["a title of 121 characters", "title", "t".repeat(121)],
    ["a body of 5,001 characters", "body", "b".repeat(5001)],
    ["a blank title", "title", " "],
    ["30 February", "publish_date", "2027-02-30"],
]) {
    test(`refuses ${description} at its field`, async () => {
        const adminClient = await registerDistributor(server.url);

        await assert.rejects(
            createNews(adminClient, { [field]: value }),
            error => field in error.fields,
        );
    });
}

test("sends withdrawn news to the phone as inactive", async () => {
    const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);
    const news = await createNews(adminClient);
    const { next_since } = await phoneClient.pullEntity("news");

    await adminClient.patch(`/admin/news/${news.id}`, { active: false });

    const [row] = (await phoneClient.pullEntity("news", { since: next_since })).rows;
    assert.deepEqual([row.id, row.active], [news.id, false]);
});

test("treats another distributor's news as unknown", async () => {
    const news = await createNews(await registerDistributor(server.url));
    const adminClient = await registerDistributor(server.url);

    assert.deepEqual(await listTitles(adminClient), []);
    await assert.rejects(adminClient.patch(`/admin/news/${news.id}`, { title: "Changed" }), {
        code: "NOT_FOUND",
    });
});
