import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTemporaryDatabase } from "@sambang/dev/databases";
import { buildOrder } from "@sambang/dev/testing/builders";
import { createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { spawnServer } from "@sambang/dev/testing/serverProcess";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import waitUntil from "p-wait-for";
import pg from "pg";

const WAIT_OPTIONS = { timeout: 60_000 };
const SENDERS_PER_SERVER = 4;
const MAX_ORDERS_PER_SENDER = 5000;

/** Starts two server processes together on one empty database. */
const spawnTwoServers = async () => {
    const temporaryDatabase = await createTemporaryDatabase();
    const servers = await Promise.all([
        spawnServer(temporaryDatabase.url),
        spawnServer(temporaryDatabase.url),
    ]);
    const connection = new pg.Client(temporaryDatabase.url);
    await connection.connect();
    after(async () => {
        await connection.end();
        await Promise.all(servers.map(server => server.stop("SIGKILL")));
        await temporaryDatabase.drop();
    });
    return { servers, connection };
};

/** Posts new orders to all `servers` until `stop`, and collects the ids of the acknowledged ones. */
const startOrderLoad = (servers, { phoneClient, customer, product }) => {
    const acknowledgedIds = [];
    let isStopped = false;

    const sendOrders = async client => {
        for (
            let orderCount = 0;
            orderCount < MAX_ORDERS_PER_SENDER && !isStopped;
            orderCount += 1
        ) {
            const result = await client
                .postOrder(buildOrder({ customer, product }))
                .catch(() => null);
            if (result) {
                acknowledgedIds.push(result.id);
            }
        }
    };
    const senders = servers
        .flatMap(server =>
            Array(SENDERS_PER_SERVER).fill(createPhoneClient(server.url, phoneClient.session)),
        )
        .map(sendOrders);

    return {
        acknowledgedIds,
        waitForMoreOrders: () => {
            const expectedCount = acknowledgedIds.length + 50;
            return waitUntil(() => acknowledgedIds.length >= expectedCount, WAIT_OPTIONS);
        },
        stop: () => {
            isStopped = true;
            return Promise.all(senders);
        },
    };
};

const dropOtherConnections = connection =>
    connection.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend'
            AND pid <> pg_backend_pid()`,
    );

const isOrderInsertBlocked = async connection => {
    const { rowCount } = await connection.query(
        "SELECT FROM pg_locks WHERE relation = 'orders'::regclass AND NOT granted",
    );
    return rowCount > 0;
};

const isHealthy = server =>
    fetch(`${server.url}/health`).then(
        response => response.ok,
        () => false,
    );

test("migrates once when two processes start together", async () => {
    const { servers, connection } = await spawnTwoServers();

    const { rowCount } = await connection.query(
        "SELECT FROM schema_migrations WHERE name = '0001_accounts'",
    );

    assert.equal(rowCount, 1);
    assert.deepEqual(await Promise.all(servers.map(isHealthy)), [true, true]);
});

test("keeps every acknowledged order through SIGKILL and dropped database connections", async () => {
    const { servers, connection } = await spawnTwoServers();
    const load = startOrderLoad(servers, await createCompanyWithPhone(servers[0].url));
    await load.waitForMoreOrders();

    await servers[0].stop("SIGKILL");
    await dropOtherConnections(connection);
    await load.waitForMoreOrders();
    await load.stop();

    const { rowCount } = await connection.query(
        "SELECT FROM order_lines WHERE order_id = ANY($1)",
        [load.acknowledgedIds],
    );
    assert.equal(rowCount, load.acknowledgedIds.length);
});

test("finishes a running request before it exits on SIGTERM", async () => {
    const { servers, connection } = await spawnTwoServers();
    const [server] = servers;
    const { phoneClient, customer, product } = await createCompanyWithPhone(server.url);
    await connection.query("BEGIN; LOCK TABLE orders");
    const resultPromise = phoneClient.postOrder(buildOrder({ customer, product }));
    await waitUntil(() => isOrderInsertBlocked(connection), WAIT_OPTIONS);

    const exitPromise = server.stop("SIGTERM");
    await waitUntil(async () => !(await isHealthy(server)), WAIT_OPTIONS);
    await connection.query("COMMIT");

    assert.equal((await resultPromise).status, "synced");
    assert.deepEqual(await exitPromise, [0, null]);
});
