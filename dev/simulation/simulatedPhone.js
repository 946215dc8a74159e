import { createPhoneDependencies } from "../standIns/phoneDependencies.js";
import { buildCredentials } from "../testing/headlessPhone.js";
import { createAppProcess } from "./appProcess.js";

/**
 * A phone that `salespeople` share. `shownOrders` maps the id of every order that it has shown as
 * Queued to the last revision that it showed as unsent.
 */
export const createSimulatedPhone = ({ adminClient, salespeople, network, faultInjector }) => {
    const dependencies = createPhoneDependencies(adminClient.serverUrl);
    const shownOrders = new Map();
    let appProcess = null;

    const getAppState = () => appProcess.services.appStore.getState();

    const launchApp = () => {
        const launchedProcess = createAppProcess(dependencies, { network, faultInjector });
        const recordShownOrders = ({ records }) => {
            for (const order of records.values()) {
                if (order.is_pending && !launchedProcess.isKilled()) {
                    shownOrders.set(order.id, order);
                }
            }
        };
        launchedProcess.services.appStore.subscribe(({ account }) => {
            if (account) {
                recordShownOrders(account.orderStore.getState());
                account.orderStore.subscribe(recordShownOrders);
            }
        });
        appProcess = launchedProcess;
    };

    const ensureStarted = async () => {
        if (!appProcess || appProcess.isKilled()) {
            launchApp();
        }
        if (!getAppState().isStarted) {
            await appProcess.services.startApp();
        }
        if (getAppState().startError) {
            throw getAppState().startError;
        }
    };

    const activateAccount = async salesperson => {
        await ensureStarted();
        await appProcess.services.activatePhone(buildCredentials({ adminClient, salesperson }));
        return getAppState().account;
    };

    return {
        dependencies,
        salespeople,
        shownOrders,
        activateAccount,

        /** Returns the signed-in account. A phone that is signed out activates `salesperson`. */
        openAccount: async salesperson => {
            await ensureStarted();
            return getAppState().account ?? activateAccount(salesperson);
        },

        killApp: () => appProcess?.killProcess(),
    };
};
