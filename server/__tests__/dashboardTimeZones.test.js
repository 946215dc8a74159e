import assert from "node:assert/strict";
import { test } from "node:test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { postOrderedVisit } from "@sambang/dev/testing/fieldActivity";
import { createCompanyWithPhone } from "@sambang/dev/testing/testCompany";
import { startTestServer } from "@sambang/dev/testing/testServer";

const server = await startTestServer();

const LOCAL_DATE_CASES = [
    { time_zone: "Asia/Jakarta", time: "2025-01-12T16:59:59Z", date: "2025-01-12", visit_day: 0 },
    { time_zone: "Asia/Jakarta", time: "2025-01-12T17:00:00Z", date: "2025-01-13", visit_day: 1 },
    { time_zone: "Asia/Jayapura", time: "2025-01-12T15:00:00Z", date: "2025-01-13", visit_day: 1 },
    { time_zone: "America/Lima", time: "2025-01-13T04:59:59Z", date: "2025-01-12", visit_day: 0 },
    // The last hour of a 25-hour day, when daylight saving time ends.
    { time_zone: "Europe/Berlin", time: "2025-10-26T22:30:00Z", date: "2025-10-26", visit_day: 0 },
];

for (const { time_zone, time, date, visit_day } of LOCAL_DATE_CASES) {
    test(`counts a visit and its order at ${time} under ${date} in ${time_zone}`, async () => {
        const company = await createCompanyWithPhone(server.url, { time_zone });
        await company.adminClient.updateCustomer(company.customer, { visit_day });
        await postOrderedVisit(company, { time });

        const dashboard = await company.adminClient.get("/admin/dashboard", { date });

        assert.equal(dashboard.order_count, 1);
        assert.equal(dashboard.visit_count, 1);
        assert.equal(dashboard.route_visited_count, 1);
        assert.equal(dashboard.daily_totals.at(-1).order_count, 1);
    });
}

// These zones are 25 hours apart, so at any instant at least one has another date than UTC.
for (const time_zone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
    test(`defaults to the current date in ${time_zone}`, async () => {
        const adminClient = await registerDistributor(server.url, { time_zone });
        const getLocalDate = () => new Date().toLocaleDateString("sv", { timeZone: time_zone });
        const dateBefore = getLocalDate();

        const { to } = await adminClient.get("/admin/dashboard");

        assert.ok([dateBefore, getLocalDate()].includes(to));
    });
}

test("puts Sunday at the end of its week", async () => {
    const adminClient = await registerDistributor(server.url);

    const { from } = await adminClient.get("/admin/dashboard", {
        period: "week",
        date: "2025-01-12",
    });

    assert.equal(from, "2025-01-06");
});
