import assert from "node:assert/strict";
import diagnosticsChannel from "node:diagnostics_channel";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { createRouteFixture, selectPermittedClient, sendRouteRequest } from "./routeRequests.js";
import { ALL_ROUTES, CONSOLE_ROUTES, OWNER_ROUTES, PHONE_ROUTES } from "./routeTable.js";

const registeredRoutes = new Set();
diagnosticsChannel.subscribe("fastify.initialization", ({ fastify }) => {
    fastify.addHook("onRoute", ({ method, url }) => {
        for (const routeMethod of [method].flat().filter(name => name !== "HEAD")) {
            registeredRoutes.add(`${routeMethod} ${url}`);
        }
    });
});

const server = await startTestServer();
const fixture = await createRouteFixture(server.url);

const sendFixtureRequest = (client, route) =>
    sendRouteRequest(client, route, ALL_ROUTES[route](fixture));

/** Reads the fixture's rows from every table that has a `distributor_id`. */
const readFixtureRows = async () => {
    const { rows: tables } = await server.database.query(
        "SELECT table_name FROM information_schema.columns WHERE column_name = 'distributor_id'",
    );
    const results = await Promise.all(
        tables.map(({ table_name }) =>
            server.database.query(
                `SELECT * FROM ${table_name} WHERE distributor_id = $1 ORDER BY id`,
                [fixture.adminClient.distributor.id],
            ),
        ),
    );
    return results.flatMap(result => result.rows);
};

test("lists every registered route in the route table", () => {
    assert.deepEqual([...registeredRoutes].sort(), Object.keys(ALL_ROUTES).sort());
});

for (const route of Object.keys({ ...PHONE_ROUTES, ...CONSOLE_ROUTES })) {
    test(`${route} accepts its permitted caller`, async () => {
        const ownFixture = await createRouteFixture(server.url);
        const client = selectPermittedClient(ownFixture, route);

        const { status } = await sendRouteRequest(client, route, ALL_ROUTES[route](ownFixture));

        assert.match(String(status), /^20[01]$/);
    });

    test(`${route} refuses a caller without a session`, async () => {
        assert.equal((await sendFixtureRequest(fixture.anonymousClient, route)).status, 401);
    });

    test(`${route} neither shows nor changes another distributor's records`, async () => {
        const otherClient = selectPermittedClient(await createRouteFixture(server.url), route);
        const rowsBefore = await readFixtureRows();

        const { body } = await sendFixtureRequest(otherClient, route);

        const responseText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
        assert.deepEqual(
            rowsBefore.filter(row => responseText.includes(row.id)),
            [],
        );
        assert.deepEqual(await readFixtureRows(), rowsBefore);
    });
}

for (const route of Object.keys(CONSOLE_ROUTES).filter(name => name.includes(":id"))) {
    test(`${route} treats another distributor's id as unknown`, async () => {
        const adminClient = await registerDistributor(server.url);

        assert.equal((await sendFixtureRequest(adminClient, route)).status, 404);
    });
}

for (const route of Object.keys(CONSOLE_ROUTES)) {
    test(`${route} refuses a phone token`, async () => {
        assert.equal((await sendFixtureRequest(fixture.phoneClient, route)).status, 401);
    });
}

for (const route of Object.keys(PHONE_ROUTES)) {
    test(`${route} refuses a console session`, async () => {
        assert.equal((await sendFixtureRequest(fixture.adminClient, route)).status, 401);
    });
}

for (const route of Object.keys(OWNER_ROUTES)) {
    test(`${route} refuses staff`, async () => {
        assert.equal((await sendFixtureRequest(fixture.staffClient, route)).status, 403);
    });
}
