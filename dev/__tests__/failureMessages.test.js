import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { describe, test } from "node:test";
import { buildDatabaseUrl } from "../databases.js";
import { OTHER_PASSWORD } from "../logins.js";
import { spawnLauncher } from "../testing/launcherProcess.js";
import { spawnScript } from "../testing/scriptProcess.js";

const PREREQUISITE_CHECK_URL = new URL("../checkTestPrerequisites.js", import.meta.url);
const MISSING_DATABASE_NAME = "sambang_test_missing";

/** Listens on a free loopback port until `release` is called. */
const occupyPort = async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    return { port: server.address().port, release: () => once(server.close(), "close") };
};

const buildStoppedServerUrl = async () => {
    const { port, release } = await occupyPort();
    await release();
    return `postgres://sambang@127.0.0.1:${port}/${MISSING_DATABASE_NAME}`;
};

// The role is unknown too, because a server with trust authentication accepts any password.
const buildWrongLoginUrl = () => {
    const url = new URL(buildDatabaseUrl(MISSING_DATABASE_NAME));
    url.username = "sambang_unknown_role";
    url.password = OTHER_PASSWORD;
    return url.href;
};

const assertSingleMessage = async (script, expectedPattern) => {
    const { exitCode, stderr } = await script.result;
    assert.match(stderr, expectedPattern);
    assert.equal(stderr.trim().split("\n").length, 1, stderr);
    assert.equal(exitCode, 1);
};

describe("npm run dev", () => {
    test("says to start PostgreSQL when it is stopped", async testContext => {
        const launcher = spawnLauncher(testContext, await buildStoppedServerUrl());

        await assertSingleMessage(launcher, /Start PostgreSQL/);
    });

    test("says to correct a login that PostgreSQL refuses", async testContext => {
        const launcher = spawnLauncher(testContext, buildWrongLoginUrl());

        await assertSingleMessage(launcher, /Correct the user name and password/);
    });

    test("gives an example when DATABASE_URL is not a URL", async testContext => {
        const launcher = spawnLauncher(testContext, "localhost");

        await assertSingleMessage(launcher, /such as postgres:\/\//);
    });

    test("names the server's port when it is busy", async testContext => {
        const { port, release } = await occupyPort();
        testContext.after(release);

        const launcher = spawnLauncher(testContext, await buildStoppedServerUrl(), { PORT: port });

        await assertSingleMessage(launcher, new RegExp(`${port}.*set PORT`));
    });
});

describe("npm test", () => {
    test("says to start PostgreSQL when it is stopped", async () => {
        const DATABASE_URL = await buildStoppedServerUrl();

        const check = spawnScript(PREREQUISITE_CHECK_URL, { DATABASE_URL });

        await assertSingleMessage(check, /Start PostgreSQL/);
    });

    test("says to install Chromium when it is not on PATH", async () => {
        const check = spawnScript(PREREQUISITE_CHECK_URL, { PATH: "", CHROMIUM_PATH: "" });

        await assertSingleMessage(check, /Chromium is not on PATH\. Install it/);
    });
});
