import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { assertNoDevSources } from "../../mobile/scripts/assertNoDevSources.js";

const buildSourceMap = repositoryPaths => ({
    sources: repositoryPaths.map(source => path.join(import.meta.dirname, "../..", source)),
});

test("refuses a bundle that contains a file from dev/", () => {
    const sourceMap = buildSourceMap(["mobile/index.js", "dev/logins.js"]);

    assert.throws(() => assertNoDevSources(sourceMap), /logins\.js/);
});

test("accepts a library's own dev directory", () => {
    const sourceMap = buildSourceMap(["mobile/index.js", "node_modules/library/dev/index.js"]);

    assert.doesNotThrow(() => assertNoDevSources(sourceMap));
});
