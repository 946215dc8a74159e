import assert from "node:assert/strict";
import { readdir, readFile, stat, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { createTemporaryDatabase } from "@sambang/dev/databases";
import {
    createBackup,
    createTemporaryDirectory,
    startRestoredServer,
} from "@sambang/dev/testing/backups";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { runOperatorCommand } from "@sambang/dev/testing/operatorCommands";
import { createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { runDatabaseProgram } from "../src/commands/postgresPrograms.js";
import { connectDatabase } from "../src/database/connectDatabase.js";

const server = await startTestServer();
const { adminClient, phoneClient } = await createCompanyWithPhone(server.url);

const runBackup = (filePath, environment) =>
    runOperatorCommand("backup", [filePath], { DATABASE_URL: server.databaseUrl, ...environment });

const runRestore = (filePath, databaseUrl) =>
    runOperatorCommand("restore", [filePath], { DATABASE_URL: databaseUrl });

const createEmptyDatabase = async () => {
    const { url, drop } = await createTemporaryDatabase();
    after(drop);
    return url;
};

const countTables = async databaseUrl => {
    const database = await connectDatabase(databaseUrl);
    const { rowCount } = await database.query("SELECT FROM pg_stat_user_tables");
    await database.end();
    return rowCount;
};

/** Returns a PATH whose pg_dump writes part of its file, prints its arguments and fails. */
const createFailingDumpPath = async () => {
    const directory = await createTemporaryDirectory();
    const script = [
        "#!/bin/sh",
        'for argument; do case "$argument" in --file=*) echo partial > "${argument#--file=}";; esac; done',
        'echo "arguments: $*" >&2',
        "exit 1",
    ];
    await writeFile(path.join(directory, "pg_dump"), script.join("\n"), { mode: 0o755 });
    return directory + path.delimiter + process.env.PATH;
};

test("writes a backup that only its owner can read", async () => {
    const { mode } = await stat(await createBackup(server));

    assert.equal(mode & 0o777, 0o600);
});

test("keeps the earlier file, and leaves no other, when pg_dump fails", async () => {
    const filePath = await createBackup(server);
    const earlierBytes = await readFile(filePath);

    await assert.rejects(runBackup(filePath, { PATH: await createFailingDumpPath() }), {
        stderr: /Cannot write the backup .* pg_dump failed/,
    });

    assert.deepEqual(await readFile(filePath), earlierBytes);
    assert.deepEqual(await readdir(path.dirname(filePath)), [path.basename(filePath)]);
});

test("keeps the database password off the command line", async () => {
    const filePath = path.join(await createTemporaryDirectory(), "sambang.dump");

    const { stderr } = await runBackup(filePath, { PATH: await createFailingDumpPath() }).catch(
        error => error,
    );

    assert.equal(new URL(stderr.match(/--dbname=(\S+)/)[1]).password, "");
});

test("refuses to replace a backup with one of a database without distributors", async () => {
    const filePath = await createBackup(server);
    const emptyServer = await startTestServer();

    await assert.rejects(runBackup(filePath, { DATABASE_URL: emptyServer.databaseUrl }), {
        code: 1,
        stderr: /nothing to back up/,
    });
});

test("gives the restored database a new data_epoch", async () => {
    const { data_epoch } = await phoneClient.get("/config");

    const restoredServer = await startRestoredServer(await createBackup(server));

    const config = await createPhoneClient(restoredServer.url, phoneClient.session).get("/config");
    assert.notEqual(config.data_epoch, data_epoch);
});

test("ends the console sessions of the backup", async () => {
    const restoredServer = await startRestoredServer(await createBackup(server));

    await assert.rejects(
        createHttpClient(restoredServer.url, adminClient.headers).get("/admin/session"),
        {
            code: "SESSION_EXPIRED",
        },
    );
});

test("refuses to restore into a database that has tables", async () => {
    await assert.rejects(runRestore(await createBackup(server), server.databaseUrl), {
        code: 1,
        stderr: /a restore never overwrites data/,
    });
});

test("restores nothing from a truncated file", async () => {
    const filePath = await createBackup(server);
    await truncate(filePath, (await stat(filePath)).size - 100);
    const databaseUrl = await createEmptyDatabase();

    await assert.rejects(runRestore(filePath, databaseUrl), { stderr: /pg_restore failed/ });

    assert.equal(await countTables(databaseUrl), 0);
});

test("restores nothing when data_epoch cannot be replaced", async () => {
    const filePath = path.join(await createTemporaryDirectory(), "incomplete.dump");
    await runDatabaseProgram(server.databaseUrl, "pg_dump", [
        "--format=custom",
        "--exclude-table=database_state",
        `--file=${filePath}`,
    ]);
    const databaseUrl = await createEmptyDatabase();

    await assert.rejects(runRestore(filePath, databaseUrl), { stderr: /database_state/ });

    assert.equal(await countTables(databaseUrl), 0);
});

for (const scriptName of ["backup", "restore"]) {
    test(`prints the usage of ${scriptName} without a file`, async () => {
        await assert.rejects(runOperatorCommand(scriptName, []), {
            code: 1,
            stderr: new RegExp(`Usage: npm run ${scriptName} -- <file>`),
        });
    });
}
