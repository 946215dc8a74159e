import { createServices } from "@sambang/mobile/src/createServices.js";
import { DEMO_PIN } from "../logins.js";

export const buildCredentials = ({ adminClient, salesperson }) => ({
    distributor_code: adminClient.distributor.code,
    salesperson_code: salesperson.code,
    pin: DEMO_PIN,
});

/** Runs the app's real stores and sync, without screens, on the stand-ins in `dependencies`. */
export const startHeadlessPhone = async dependencies => {
    const services = createServices(dependencies);
    await services.startApp();

    const getAccount = () => services.appStore.getState().account;

    const waitForSync = async () => getAccount()?.sync.waitUntilIdle();

    /** Opens a new order with `lines`, each `{ product, qty_base, discount_pct }`, and stores it. */
    const saveDraft = async ({ customer, product, visitId, lines = [{ product }] }) => {
        const { draftStore, orderStore } = getAccount();
        await draftStore.openNewOrder({ customer, visitId });
        for (const {
            product: { id },
            ...values
        } of lines) {
            draftStore.setLine(id, { qty_base: 1, ...values });
        }
        await draftStore.saveOrder();
        return orderStore.getRecord(draftStore.getState().order.id);
    };

    return {
        ...dependencies,
        services,
        getAccount,
        waitForSync,
        saveDraft,

        /** Activates the phone and waits for First Sync. */
        activate: async credentials => {
            await services.activatePhone(credentials);
            await waitForSync();
        },

        /** Returns the queued order, without waiting for the sync that Submit starts. */
        submitOrder: async values => {
            await saveDraft(values);
            return getAccount().draftStore.submitOrder();
        },

        syncNow: () => getAccount().sync.syncNow(),
        getSyncStatus: () => getAccount().syncStatusStore.getState(),
        getOrder: ({ id }) => getAccount().orderStore.getRecord(id),
        getVisit: ({ id }) => getAccount().visitStore.getRecord(id),

        /** Starts the app again on the same storage, and returns the new phone. */
        restartApp: overrides => {
            services.stopSync();
            return startHeadlessPhone({ ...dependencies, ...overrides });
        },
    };
};
