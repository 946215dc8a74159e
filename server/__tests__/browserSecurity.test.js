import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_PASSWORD } from "@sambang/dev/logins";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const getCookieAttributes = async headers => {
    const adminClient = await registerDistributor(server.url);
    const credentials = { email: adminClient.admin.email, password: DEMO_PASSWORD };
    const response = await adminClient.send("POST", "/admin/session", credentials, headers);
    return response.headers.get("set-cookie").split("; ").slice(1);
};

test("sets an HttpOnly, SameSite session cookie", async () => {
    assert.deepEqual(await getCookieAttributes(), [
        "Max-Age=1209600",
        "Path=/",
        "HttpOnly",
        "SameSite=Lax",
    ]);
});

test("marks the session cookie Secure behind an HTTPS proxy", async () => {
    const attributes = await getCookieAttributes({ "x-forwarded-proto": "https" });

    assert.ok(attributes.includes("Secure"));
});

test("ends the session at sign-out", async () => {
    const adminClient = await registerDistributor(server.url);

    await adminClient.delete("/admin/session");

    await assert.rejects(adminClient.get("/admin/session"), { code: "SESSION_EXPIRED" });
});

test("refuses an expired session", async () => {
    const adminClient = await registerDistributor(server.url);

    await server.database.query("UPDATE admin_sessions SET expires_at = now()");

    await assert.rejects(adminClient.get("/admin/session"), { code: "SESSION_EXPIRED" });
});

for (const [source, headers, expectedStatus] of [
    ["another site", { origin: "https://other.example" }, 403],
    ["a sandboxed page", { origin: "null" }, 403],
    ["a sibling subdomain", { "sec-fetch-site": "same-site" }, 403],
    ["the console", { origin: server.url }, 201],
    [
        "the console behind a proxy",
        { origin: "https://sales.example", "x-forwarded-host": "sales.example" },
        201,
    ],
]) {
    test(`answers a write from ${source} with ${expectedStatus}`, async () => {
        const adminClient = await registerDistributor(server.url);

        const response = await adminClient.send(
            "POST",
            "/admin/price-lists",
            { name: "Retail" },
            headers,
        );

        assert.equal(response.status, expectedStatus);
    });
}

for (const [header, expectedPattern] of [
    ["content-security-policy", /script-src 'self';/],
    ["strict-transport-security", /max-age=31536000/],
    ["x-content-type-options", /^nosniff$/],
    ["x-frame-options", /^SAMEORIGIN$/],
    ["cache-control", /^no-store$/],
]) {
    test(`sends ${header}`, async () => {
        const response = await fetch(`${server.url}/health`);

        assert.match(response.headers.get(header), expectedPattern);
    });
}
