import { after, describe } from "node:test";
import { startFakeApi } from "@sambang/dev/fakeApi/startFakeApi";
import { WRONG_PIN } from "@sambang/dev/logins";
import { buildOrder } from "@sambang/dev/testing/builders";
import { expireSessionTokens } from "@sambang/dev/testing/expireSessionTokens";
import { buildCredentials } from "@sambang/dev/testing/headlessPhone";
import { createHttpClient } from "@sambang/dev/testing/httpClient";
import { createPhoneClient } from "@sambang/dev/testing/phoneClient";
import { createCompany } from "@sambang/dev/testing/testCompany";

const DEVICE_ID = "first-device";
const LOCKOUT_FAILURE_COUNT = 5;

export const listFields = record => Object.keys(record).sort().join(" ");

export const activateClient = async ({ url, credentials }, overrides) => {
    const request = { ...credentials, device_id: DEVICE_ID, ...overrides };
    const session = await createHttpClient(url).post("/auth/activate", request);
    return createPhoneClient(url, { ...session, device_id: request.device_id });
};

const createRealApi = async server => {
    const company = await createCompany(server.url);
    const { adminClient, salesperson, product } = company;
    const api = { ...company, url: server.url, credentials: buildCredentials(company) };
    return {
        ...api,
        deactivateProduct: () => adminClient.updateProduct(product, { active: false }),
        resetDevice: () => adminClient.resetDevice(salesperson),
        disableSalesperson: () =>
            adminClient.updateSalesperson(salesperson, { status: "disabled" }),
        expireSessionTokens: () => expireSessionTokens(server.database, salesperson),
        lockLogin: () =>
            Promise.allSettled(
                Array.from({ length: LOCKOUT_FAILURE_COUNT }, () =>
                    activateClient(api, { pin: WRONG_PIN }),
                ),
            ),
    };
};

const createFakeApi = async () => {
    const api = await startFakeApi();
    after(api.stop);
    return {
        ...api,
        deactivateProduct: () => api.saveRow("products", { ...api.product, active: false }),
    };
};

/**
 * Defines the same tests for the real `server` and for the fake API. `defineTests` receives a
 * function that returns a new `api`, an activated `client` and an unsent `order`.
 */
export const describeContract = (server, defineTests) => {
    for (const [name, createApi] of [
        ["the real server", () => createRealApi(server)],
        ["the fake API", createFakeApi],
    ]) {
        const createSession = async () => {
            const api = await createApi();
            const order = buildOrder({ customer: api.customer, product: api.product });
            return { api, order, client: await activateClient(api) };
        };
        describe(name, () => defineTests(createSession));
    }
};
