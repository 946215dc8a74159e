import assert from "node:assert/strict";
import { test } from "node:test";
import { buildDatabaseUrl } from "@sambang/dev/databases";
import { connectDatabase } from "../src/database/connectDatabase.js";
import { readSettings } from "../src/settings.js";

const DATABASE_URL = buildDatabaseUrl("sambang_missing");

for (const [environment, expectedMessage] of [
    [{ DATABASE_URL: undefined }, /^Set DATABASE_URL to PostgreSQL's address/],
    [{ DATABASE_URL: "localhost:5432" }, /^Set DATABASE_URL to PostgreSQL's address/],
    [{ PORT: "http" }, /^PORT must be a number/],
    [{ MIN_APP_VERSION: "1.2" }, /^MIN_APP_VERSION must be like 1.2.0/],
]) {
    test(`explains the invalid setting ${Object.entries(environment)[0].join("=")}`, () => {
        assert.throws(() => readSettings({ DATABASE_URL, ...environment }), {
            message: expectedMessage,
        });
    });
}

test("names a missing database and the fix", async () => {
    await assert.rejects(connectDatabase(DATABASE_URL), {
        message: /\/sambang_missing: .* Create that database/,
    });
});
