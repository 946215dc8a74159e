import assert from "node:assert/strict";
import { test } from "node:test";
import { connectDatabase } from "@sambang/server/database/connectDatabase";
import waitUntil from "p-wait-for";
import { createTemporaryDatabase } from "../databases.js";
import { DEMO_DISTRIBUTOR_CODE, DEMO_OWNER_EMAIL, DEMO_PASSWORD, DEMO_PIN } from "../logins.js";
import { registerDistributor, signInAdmin } from "../testing/adminClient.js";
import { spawnLauncher } from "../testing/launcherProcess.js";
import { startTestServer } from "../testing/testServer.js";

const DEMO_LOAD_TIMEOUT_MS = 5 * 60_000;

const fetchText = async url => (await fetch(url)).text();

// Rows of the open transaction are invisible to other connections, but they grow the table's file.
const hasWrittenOrders = async database =>
    (await database.query("SELECT WHERE pg_relation_size('orders') > 0")).rowCount > 0;

test("on a database that does not exist yet", async testContext => {
    const database = await createTemporaryDatabase();
    await database.drop();
    testContext.after(database.drop);
    const launcher = spawnLauncher(testContext, database.url, { TZ: "America/Sao_Paulo" });
    const { output, serverUrl, previewUrl } = await launcher.waitUntilRunning();
    const { distributor } = await signInAdmin(serverUrl, { email: DEMO_OWNER_EMAIL });

    await testContext.test("prints the demo logins", () => {
        assert.match(output, new RegExp(`${DEMO_OWNER_EMAIL}.*${DEMO_PASSWORD}`));
        assert.match(output, new RegExp(`${DEMO_DISTRIBUTOR_CODE}.*${DEMO_PIN}`));
    });

    await testContext.test("loads the demo in the machine's time zone", () => {
        assert.equal(distributor.time_zone, "America/Sao_Paulo");
    });

    await testContext.test("serves the console", async () => {
        assert.match(await fetchText(`${serverUrl}/console/`), /\/console\/assets\//);
    });

    await testContext.test("serves the phone preview", async () => {
        assert.match(await fetchText(previewUrl), /<title>Sambang/);
    });

    await testContext.test("ends all of its processes without an error on SIGINT", async () => {
        const { exitCode, stderr } = await launcher.stop("SIGINT");

        assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: "" });
    });

    await testContext.test("keeps the same demo on the next start", async subtestContext => {
        const nextStart = await spawnLauncher(subtestContext, database.url).waitUntilRunning();

        const ownerClient = await signInAdmin(nextStart.serverUrl, { email: DEMO_OWNER_EMAIL });

        assert.equal(ownerClient.distributor.id, distributor.id);
    });
});

test("leaves no part of the demo when it is killed during the load", async testContext => {
    const { url: databaseUrl, drop } = await createTemporaryDatabase();
    const database = await connectDatabase(databaseUrl);
    testContext.after(() => database.end());
    testContext.after(drop);
    const launcher = spawnLauncher(testContext, databaseUrl);
    await launcher.waitForOutput("Loading the demo data");
    await waitUntil(() => hasWrittenOrders(database), { timeout: DEMO_LOAD_TIMEOUT_MS });

    await launcher.stop("SIGKILL");

    assert.equal((await database.query("SELECT FROM distributors")).rowCount, 0);
});

test("adds no demo login to a database that holds another distributor", async testContext => {
    const server = await startTestServer();
    await registerDistributor(server.url);

    await spawnLauncher(testContext, server.databaseUrl).waitUntilRunning();

    await assert.rejects(signInAdmin(server.url, { email: DEMO_OWNER_EMAIL }), { status: 401 });
});
