import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { createTemporaryDatabase } from "@sambang/dev/databases";
import { DEMO_PASSWORD, DEMO_PIN } from "@sambang/dev/logins";
import { signInAdmin } from "@sambang/dev/testing/adminClient";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { spawnServer } from "@sambang/dev/testing/serverProcess";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { connectDatabase } from "../src/database/connectDatabase.js";

const dropAllTables = async databaseUrl => {
    const database = await connectDatabase(databaseUrl);
    await database.query("DROP SCHEMA public CASCADE");
    await database.end();
};

test("logs no PIN, password or token, for successful and failed requests", async () => {
    const temporaryDatabase = await createTemporaryDatabase();
    const server = await spawnServer(temporaryDatabase.url, { LOG_LEVEL: "debug" });
    after(() => server.stop().then(temporaryDatabase.drop));
    const logPromise = text(server.childProcess.stdout);
    const { adminClient, phoneClient, salesperson } = await createCompanyWithPhone(server.url);

    await dropAllTables(temporaryDatabase.url);
    await Promise.allSettled([
        signInAdmin(server.url, adminClient.admin),
        activatePhoneClient(adminClient, salesperson),
        phoneClient.refreshSession(),
        phoneClient.get("/config"),
        adminClient.listOrders(),
    ]);
    await server.stop();

    const log = await logPromise;
    const { session_token, refresh_token } = phoneClient.session;
    const cookieToken = adminClient.headers.cookie.split("=")[1];
    assert.equal(log.match(/Request failed/g).length, 5);
    assert.doesNotMatch(log, new RegExp(`\\b${DEMO_PIN}\\b`));
    assert.deepEqual(
        [DEMO_PASSWORD, session_token, refresh_token, cookieToken].filter(secret =>
            log.includes(secret),
        ),
        [],
    );
});
