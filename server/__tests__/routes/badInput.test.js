import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { ERROR_CATALOGUE } from "@sambang/domain/errors";
import fc from "fast-check";
import { createRouteFixture, selectPermittedClient, sendRouteRequest } from "./routeRequests.js";
import { ALL_ROUTES } from "./routeTable.js";

const SEED = 20270108;
const RUNS_PER_VALUE = 15;

const server = await startTestServer({ MAX_FAILED_SIGN_INS_PER_ADDRESS: "1000000" });

const badTextArbitrary = fc.oneof(
    fc.constantFrom(
        "",
        " ",
        "\0",
        "a\0b",
        "%",
        "\\",
        "'; --",
        "__proto__",
        "x".repeat(6000),
        "x".repeat(20_000),
    ),
    fc.constantFrom("0000-00-00", "2027-02-30", "1000-01-01", "2999-12-31", "2027-13-01T00:00:00Z"),
    fc.string({ unit: "binary" }),
    fc.uuid(),
);

const badValueArbitrary = fc.oneof(
    { arbitrary: badTextArbitrary, weight: 2 },
    fc.constantFrom(-1, 0, 0.001, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308),
    fc.constantFrom(undefined, null, true, "\ud800", [], [null], {}, Array(300).fill({})),
    fc.jsonValue({ maxDepth: 2 }),
);

/** Lists the path of `value` and of everything nested in it. */
const listPaths = (value, path) => {
    const children = typeof value === "object" && value !== null ? Object.entries(value) : [];
    return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
};

const replaceValue = (request, path, value) => {
    const copy = structuredClone({ query: {}, ...request });
    const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
    parent[path.at(-1)] = value;
    return copy;
};

const convertToText = value => (typeof value === "string" ? value : JSON.stringify(value));

/** Lists a `[path, arbitrary]` for each value of `request` that can be replaced. */
const listMutations = ({ id, query = {}, body, file }) => {
    const mutations = [...Object.keys(query), "unknown"].map(key => [
        ["query", key],
        badValueArbitrary.map(convertToText),
    ]);
    if (id) {
        mutations.push([["id"], badTextArbitrary]);
    }
    if (body) {
        mutations.push(...listPaths(body, ["body"]).map(path => [path, badValueArbitrary]));
    }
    if (body || file) {
        const contentTypes = fc.constantFrom(
            "application/json",
            "text/plain",
            "text/xml",
            "multipart/form-data; boundary=x",
        );
        mutations.push(
            [["file"], fc.oneof(fc.uint8Array(), badTextArbitrary)],
            [["headers"], fc.record({ "content-type": contentTypes })],
        );
    }
    return mutations;
};

const assertAcceptedOrRefusedWithCode = ({ status, body }) => {
    assert.ok(status < 500, `status is ${status}`);
    if (status >= 400) {
        assert.equal(ERROR_CATALOGUE[body.code]?.status, status);
    }
};

for (const [route, buildRequest] of Object.entries(ALL_ROUTES)) {
    test(`${route} never answers bad input with a 5xx or an uncoded error`, async () => {
        const fixture = await createRouteFixture(server.url);
        const client = selectPermittedClient(fixture, route);

        for (const [index, [path, arbitrary]] of listMutations(buildRequest(fixture)).entries()) {
            const property = fc.asyncProperty(arbitrary, async value => {
                const request = replaceValue(buildRequest(fixture), path, value);
                assertAcceptedOrRefusedWithCode(await sendRouteRequest(client, route, request));
            });
            await fc.assert(property, { seed: SEED + index, numRuns: RUNS_PER_VALUE });
        }
    });
}
