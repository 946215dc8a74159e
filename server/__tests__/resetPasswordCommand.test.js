import assert from "node:assert/strict";
import { test } from "node:test";
import { OTHER_PASSWORD } from "@sambang/dev/logins";
import { registerDistributor, signInAdmin } from "@sambang/dev/testing/adminClient";
import { runOperatorCommand } from "@sambang/dev/testing/operatorCommands";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const LOCKOUT_FAILURE_COUNT = 5;

/** Runs `npm run reset-password`, and returns the password that it prints. */
const runResetCommand = async (...commandArguments) => {
    const { stdout } = await runOperatorCommand("reset-password", commandArguments, {
        DATABASE_URL: server.databaseUrl,
    });
    return stdout.match(/^New password for \S+: (\S+)$/m)[1];
};

test("replaces the owner's password with the one that it prints", async () => {
    const { email } = (await registerDistributor(server.url)).admin;

    const password = await runResetCommand(email.toUpperCase());

    await assert.doesNotReject(signInAdmin(server.url, { email, password }));
    await assert.rejects(signInAdmin(server.url, { email }), { code: "INVALID_CREDENTIALS" });
});

test("ends the owner's sessions", async () => {
    const ownerClient = await registerDistributor(server.url);

    await runResetCommand(ownerClient.admin.email);

    await assert.rejects(ownerClient.get("/admin/session"), { code: "SESSION_EXPIRED" });
});

test("clears the owner's lockout", async () => {
    const { email } = (await registerDistributor(server.url)).admin;
    for (let attempt = 0; attempt < LOCKOUT_FAILURE_COUNT; attempt++) {
        await assert.rejects(signInAdmin(server.url, { email, password: OTHER_PASSWORD }));
    }

    const password = await runResetCommand(email);

    await assert.doesNotReject(signInAdmin(server.url, { email, password }));
});

test("fails with a message for an unknown email", async () => {
    await assert.rejects(runResetCommand("nobody@example.com"), {
        code: 1,
        stderr: /No console account has the email nobody@example\.com/,
    });
});

test("prints its usage without an email", async () => {
    await assert.rejects(runResetCommand(), { code: 1, stderr: /Usage: npm run reset-password/ });
});
