import { after } from "node:test";
import { startFakeApi } from "@sambang/dev/fakeApi/startFakeApi";
import { createManualNetworkStatus } from "@sambang/dev/standIns/deviceEvents";
import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { createNetworkAdapter, createNetworkError } from "@sambang/dev/standIns/networkAdapter";
import { createPhoneDependencies } from "@sambang/dev/standIns/phoneDependencies";
import { buildCredentials, startHeadlessPhone } from "@sambang/dev/testing/headlessPhone";
import { createCompany } from "@sambang/dev/testing/testCompany";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** 09:00 in the test's own time zone, so that a day never ends by accident. */
const PHONE_START_TIME = "2025-01-08T09:00";

/** An axios adapter that lists its `requests`, and can lose or hold the next response of a path. */
const createTestNetwork = networkStatus => {
    const sendRequest = createNetworkAdapter(networkStatus);
    const interceptors = new Map();
    const requests = [];

    const httpAdapter = async config => {
        const interceptResponse = interceptors.get(config.url);
        interceptors.delete(config.url);
        requests.push(config);
        const response = await sendRequest(config);
        await interceptResponse?.(config);
        return response;
    };

    return {
        httpAdapter,
        requests,

        loseNextResponse: path =>
            interceptors.set(path, config => Promise.reject(createNetworkError(config))),

        /** Resolves, once the server has answered, with a function that delivers the response. */
        holdNextResponse: path =>
            new Promise(onArrival => {
                let loseResponse;
                after(() => loseResponse?.());
                interceptors.set(
                    path,
                    config =>
                        new Promise((resolve, reject) => {
                            loseResponse = () => reject(createNetworkError(config));
                            onArrival(resolve);
                        }),
                );
            }),
    };
};

/** Starts a new installation of the app, which is not activated. */
export const installPhone = (serverUrl, overrides) => {
    const networkStatus = createManualNetworkStatus();
    return startHeadlessPhone(
        createPhoneDependencies(serverUrl, {
            networkStatus,
            clock: createManualClock(PHONE_START_TIME),
            ...createTestNetwork(networkStatus),
            ...overrides,
        }),
    );
};

/** Returns a new phone that has finished First Sync as `salesperson`. */
export const activateNewPhone = async ({ adminClient, salesperson }, overrides) => {
    const phone = await installPhone(adminClient.serverUrl, overrides);
    await phone.activate(buildCredentials({ adminClient, salesperson }));
    return phone;
};

/** Returns the result of createCompany, and its salesperson's `phone`. */
export const createCompanyWithApp = async server => {
    const company = await createCompany(server.url);
    return { ...company, phone: await activateNewPhone(company) };
};

/** Returns a fake API with its `phone`, after First Sync and with an empty list of `requests`. */
export const createFakeApiWithApp = async () => {
    const api = await startFakeApi();
    after(api.stop);
    const phone = await installPhone(api.url);
    await phone.activate(api.credentials);
    api.requests.length = 0;
    return { ...api, phone };
};

export const listRequestPaths = api => api.requests.map(request => request.path);

/** Submits an order for the `customer` and `product`, and returns it after the sync. */
export const submitAndSync = async ({ phone, ...values }) => {
    const order = await phone.submitOrder(values);
    await phone.waitForSync();
    return phone.getOrder(order);
};

/** Disconnects the phone, and returns a queued order. */
export const submitOffline = ({ phone, ...values }) => {
    phone.networkStatus.setConnected(false);
    return phone.submitOrder(values);
};

export const reconnectPhone = phone => {
    phone.networkStatus.setConnected(true);
    return phone.waitForSync();
};

/** Returns an order that was rejected while its product was inactive. */
export const createRejectedOrder = async company => {
    const { adminClient, phone, product } = company;
    await adminClient.updateProduct(product, { active: false });
    const order = await submitAndSync(company);
    await adminClient.updateProduct(product, { active: true });
    await phone.syncNow();
    return order;
};

export const listRecordIds = store => [...store.getState().records.keys()];

export const getPhonePrice = ({ phone, priceList, product }) =>
    phone.getAccount().getPriceStore(priceList.id).getState().records.get(product.id);
