import assert from "node:assert/strict";
import { test } from "node:test";
import { runSimulation } from "@sambang/dev/simulation/runSimulation";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

test("loses and doubles no order, and converges master data, under faults", async () => {
    const { orderCount } = await runSimulation(server, { seed: 1, minOrderCount: 1 });

    assert.ok(orderCount > 500, `orderCount is ${orderCount}, expected more than 500`);
});
