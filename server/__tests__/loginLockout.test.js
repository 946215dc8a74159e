import assert from "node:assert/strict";
import { test } from "node:test";
import { DEMO_PIN, OTHER_PASSWORD, WRONG_PIN } from "@sambang/dev/logins";
import { signInAdmin } from "@sambang/dev/testing/adminClient";
import { activatePhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompany } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

/** Runs `attempt` `count` times in parallel, and returns the sorted HTTP statuses. */
const repeatAttempt = async (count, attempt) => {
    const results = await Promise.allSettled(Array.from({ length: count }, attempt));
    return results.map(result => result.reason?.status ?? 200).sort();
};

const sendWrongPins = ({ adminClient, salesperson }, count, overrides) =>
    repeatAttempt(count, () =>
        activatePhoneClient(adminClient, salesperson, { pin: WRONG_PIN, ...overrides }),
    );

const sendCorrectPin = async ({ adminClient, salesperson }) => {
    const [status] = await repeatAttempt(1, () => activatePhoneClient(adminClient, salesperson));
    return status;
};

const ageFailures = interval =>
    server.database.query("UPDATE login_failures SET failed_at = failed_at - $1::interval", [
        interval,
    ]);

test("accepts the correct PIN after 4 failures", async () => {
    const company = await createCompany(server.url);

    await sendWrongPins(company, 4);

    assert.equal(await sendCorrectPin(company), 200);
});

test("refuses the correct PIN after 5 failures in any letter case", async () => {
    const company = await createCompany(server.url);

    await sendWrongPins(company, 5, { salesperson_code: "s01" });

    assert.equal(await sendCorrectPin(company), 429);
});

test("checks only 5 of many parallel guesses", async () => {
    const company = await createCompany(server.url);

    const statuses = await sendWrongPins(company, 12);

    assert.deepEqual(statuses, [...Array(5).fill(401), ...Array(7).fill(429)]);
});

test("locks a login name that does not exist", async () => {
    const company = await createCompany(server.url);

    const statuses = await sendWrongPins(company, 6, { salesperson_code: "S99" });

    assert.equal(statuses.at(-1), 429);
});

test("ends the lock after 15 minutes", async () => {
    const company = await createCompany(server.url);
    await sendWrongPins(company, 5);

    await ageFailures("15 minutes");

    assert.equal(await sendCorrectPin(company), 200);
});

test("does not lock for 5 failures that span more than 15 minutes", async () => {
    const company = await createCompany(server.url);
    await sendWrongPins(company, 4);
    await ageFailures("16 minutes");

    await sendWrongPins(company, 1);

    assert.equal(await sendCorrectPin(company), 200);
});

test("clears the lock when the office sets a PIN", async () => {
    const company = await createCompany(server.url);
    await sendWrongPins(company, 5);

    await company.adminClient.put(`/admin/salespeople/${company.salesperson.id}/pin`, {
        pin: DEMO_PIN,
    });

    assert.equal(await sendCorrectPin(company), 200);
});

test("locks a console login after 5 failures", async () => {
    const { email } = (await createCompany(server.url)).adminClient.admin;

    await repeatAttempt(5, () => signInAdmin(server.url, { email, password: OTHER_PASSWORD }));

    await assert.rejects(signInAdmin(server.url, { email }), { code: "TOO_MANY_ATTEMPTS" });
});
