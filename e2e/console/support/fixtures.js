import { test as baseTest } from "@playwright/test";
import { registerDistributor } from "@sambang/dev/testing/adminClient";
import { createCompany, createCompanyWithPhone } from "@sambang/dev/testing/testCompany";

export { expect } from "@playwright/test";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Gives `page` the session of `adminClient`. */
export const signInPage = (page, adminClient) => {
    const [name, value] = adminClient.headers.cookie.split("=");
    return page.context().addCookies([{ name, value, url: adminClient.serverUrl }]);
};

/**
 * `adminClient` (no master data), `company` and `companyWithPhone` each register a distributor and
 * sign the page in as its owner, so a test takes one of them. Paths are relative to `/console/`.
 */
export const test = baseTest.extend({
    serverUrl: [process.env.CONSOLE_SERVER_URL, { option: true }],
    baseURL: ({ serverUrl }, use) => use(`${serverUrl}/console/`),
    adminClient: async ({ page, serverUrl }, use) => {
        const adminClient = await registerDistributor(serverUrl);
        await signInPage(page, adminClient);
        await use(adminClient);
    },
    company: async ({ page, serverUrl }, use) => {
        const company = await createCompany(serverUrl);
        await signInPage(page, company.adminClient);
        await use(company);
    },
    companyWithPhone: async ({ page, serverUrl }, use) => {
        const company = await createCompanyWithPhone(serverUrl);
        await signInPage(page, company.adminClient);
        await use(company);
    },
});
