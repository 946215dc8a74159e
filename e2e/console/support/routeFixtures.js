import { test as consoleTest } from "./fixtures.js";

const NOON_HOUR = 12;
const DAY_MS = 24 * 60 * 60_000;

// The sign in an Etc/GMT name is inverted: Etc/GMT+5 is 5 hours behind UTC.
const getNoonTimeZone = now => {
    const hoursBehindUtc = now.getUTCHours() - NOON_HOUR;
    return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
};

/**
 * `companyOnRoute` is `companyWithPhone` with its customer on today's route. It is in the time zone
 * where it is now noon, so its date cannot change during a test.
 */
export const test = consoleTest.extend({
    companyOnRoute: async ({ companyWithPhone }, use) => {
        const { adminClient, customer } = companyWithPhone;
        const now = new Date();
        await adminClient.patch("/admin/company", { time_zone: getNoonTimeZone(now) });
        await adminClient.updateCustomer(customer, { visit_day: now.getUTCDay() });
        await use({ ...companyWithPhone, visitDay: now.getUTCDay() });
    },
});

/** Returns `company` with a new `customer` on today's route. */
export const addRouteCustomer = async (company, name) => ({
    ...company,
    customer: await company.adminClient.createCustomer({
        name,
        price_list_id: company.priceList.id,
        salesperson_id: company.salesperson.id,
        visit_day: company.visitDay,
    }),
});

export const getTimeDaysAgo = dayCount => new Date(Date.now() - dayCount * DAY_MS).toISOString();
