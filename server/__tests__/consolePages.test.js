import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { createTemporaryDirectory } from "@sambang/dev/testing/backups";
import Fastify from "fastify";
import { registerConsolePages } from "../src/http/consolePages.js";
import { handleError } from "../src/http/errorHandlers.js";

const INDEX_HTML = "<title>Sambang</title>";

const startWithoutConsoleBuild = async () => {
    const directory = await createTemporaryDirectory();
    const app = Fastify().setErrorHandler(handleError);
    await app.register(registerConsolePages, { directory });
    return { app, directory };
};

test("names the build command when the console is not built", async () => {
    const { app } = await startWithoutConsoleBuild();

    const response = await app.inject("/console/");

    assert.equal(response.statusCode, 404);
    assert.match(response.json().message, /npm run build/);
});

test("serves a console that was built after the server started", async () => {
    const { app, directory } = await startWithoutConsoleBuild();

    await writeFile(path.join(directory, "index.html"), INDEX_HTML);

    assert.equal((await app.inject("/console/orders")).body, INDEX_HTML);
});
