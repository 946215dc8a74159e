import assert from "node:assert/strict";
import { test } from "node:test";
import { buildOrder } from "@sambang/dev/testing/builders";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";
import { findSessionByToken } from "../src/auth/deviceSessionQueries.js";
import { findOrderMasterData } from "../src/orders/orderPushQueries.js";

const server = await startTestServer();
const first = await createCompanyWithPhone(server.url);
const second = await createCompanyWithPhone(server.url);

test("gives each of several simultaneous tokens its own session", async () => {
    const tokens = [
        second.phoneClient.session.session_token,
        "unknown",
        first.phoneClient.session.session_token,
    ];

    const sessions = await Promise.all(
        tokens.map(token => findSessionByToken(server.database, token)),
    );

    assert.deepEqual(
        sessions.map(session => session?.salesperson_id),
        [second.salesperson.id, undefined, first.salesperson.id],
    );
});

test("scopes each of several simultaneous orders to its own distributor", async () => {
    const order = buildOrder({ customer: second.customer, product: second.product });

    const results = await Promise.all(
        [first, second].map(({ adminClient }) =>
            findOrderMasterData(server.database, adminClient.distributor.id, order),
        ),
    );

    assert.deepEqual(
        results.map(masterData => masterData?.products[0].id),
        [undefined, second.product.id],
    );
});
