import { ApiError } from "@sambang/domain/errors";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { postActivation } from "./Api/auth.js";
import { createHttpClient } from "./Api/httpClient.js";
import { createAccount } from "./createAccount.js";
import { RuleError } from "./Stores/RuleError.js";
import { loadHomeStores, loadRemainingStores } from "./Stores/salespersonStores.js";
import { createSessionStore } from "./Stores/sessionStore.js";

/**
 * Builds everything below the screens from `dependencies`:
 * - `storage`: an AsyncStorage instance from `createAsyncStorage`;
 * - `networkStatus`: `{ isConnected(), subscribe(onChange) }`;
 * - `appState`: `{ subscribeToForeground(onForeground) }`;
 * - `clock`: `{ now(), scheduleTimeout(callback, delayMs) }`, where `now` returns a Date;
 * - `generateId`: returns a random UUID;
 * - `serverUrl` and `appVersion`;
 * - `httpAdapter`: an axios adapter, by default the platform's.
 *
 * Each subscribe and schedule function returns a function that cancels it.
 */
export const createServices = dependencies => {
    const { storage, generateId, clock, appState, serverUrl, appVersion } = dependencies;
    const sessionStore = createSessionStore({ asyncStorage: storage, generateId, appVersion });

    /** `account` is the signed-in salesperson's result of createAccount, or null. */
    const appStore = createStore(() => ({ isStarted: false, startError: null, account: null }));

    // An account is reused after a sign-out, so that its storage never has two writers.
    const accountsBySalespersonId = new Map();

    // Parallel starts or activations would each create a device id or an account.
    const mutex = new Mutex();

    const loadAccount = async salespersonId => {
        if (!accountsBySalespersonId.has(salespersonId)) {
            const account = createAccount(dependencies, sessionStore, salespersonId);
            await loadHomeStores(account);
            accountsBySalespersonId.set(salespersonId, account);
        }
        return accountsBySalespersonId.get(salespersonId);
    };

    const stopSync = () => appStore.getState().account?.sync.stop();

    const openAccount = async session => {
        const account = await loadAccount(session.salesperson.id);
        stopSync();
        appStore.setState({ account });
        account.sync.start();
        loadRemainingStores(account);
    };

    sessionStore.subscribe(({ session }) => {
        if (!session) {
            stopSync();
            appStore.setState({ account: null });
        }
    });

    /** Opens storage and resumes the stored session. After a `startError` it can be called again. */
    const startApp = async () => {
        appStore.setState({ startError: null });
        try {
            await sessionStore.loadSession();
            const { session } = sessionStore.getState();
            if (session) {
                await openAccount(session);
            }
            appStore.setState({ isStarted: true });
        } catch (startError) {
            appStore.setState({ startError });
        }
    };

    /** Takes `{ distributor_code, salesperson_code, pin }`. A refusal is a RuleError. */
    const activatePhone = async credentials => {
        const device_id = sessionStore.getState().deviceId;
        const session = await postActivation(createHttpClient(dependencies), {
            ...credentials,
            device_id,
        }).catch(error => {
            throw new RuleError(error instanceof ApiError ? error.message : "No connection");
        });
        await sessionStore.beginSession(session);
        await openAccount(session);
    };

    return {
        appStore,
        sessionStore,
        clock,
        appState,
        serverUrl,
        appVersion,
        startApp: () => mutex.runExclusive(startApp),
        stopSync,
        activatePhone: credentials => mutex.runExclusive(() => activatePhone(credentials)),
    };
};
