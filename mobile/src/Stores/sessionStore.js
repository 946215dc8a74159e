import { Mutex } from "async-mutex";
import { compare } from "compare-versions";
import { createStore } from "zustand/vanilla";
import { openInstallation } from "../Storage/installation.js";
import { UNREADABLE } from "../Storage/jsonStorage.js";
import {
    createDeviceStorage,
    createSalespersonStorage,
    listStoredSalespersonIds,
} from "../Storage/storageScopes.js";
import { countStoredPendingOrders } from "./orderStore.js";

const SESSION_KEY = "session";
const SIGN_OUT_CODE_KEY = "sign-out-code";
const MIN_VERSION_KEY = "min-version";

export const createSessionStore = ({ asyncStorage, generateId, appVersion }) => {
    const storage = createDeviceStorage(asyncStorage);
    const mutex = new Mutex();
    const store = createStore(() => ({
        deviceId: null,
        /** The response of `POST /auth/activate` with the latest `session_token`, or null. */
        session: null,
        /** The error code that forced the last sign-out, or null. */
        signOutCode: null,
        minVersion: null,
        isUpdateRequired: false,
    }));

    const buildVersionState = minVersion => ({
        minVersion,
        isUpdateRequired: minVersion !== null && compare(appVersion, minVersion, "<"),
    });

    const writeValues = values => mutex.runExclusive(() => storage.writeValues(values));

    // For values that the server repeats after a restart. Full storage must not stop the push.
    const writeRecoverableValues = values => writeValues(values).catch(() => {});

    const isCurrentSession = session =>
        store.getState().session?.refresh_token === session.refresh_token;

    return {
        ...store,

        loadSession: async () => {
            const deviceId = await openInstallation(asyncStorage, generateId);
            const values = await storage.readValues([
                SESSION_KEY,
                SIGN_OUT_CODE_KEY,
                MIN_VERSION_KEY,
            ]);
            const [session, signOutCode, minVersion] = values.map(value =>
                value === UNREADABLE ? null : value,
            );
            store.setState({ deviceId, session, signOutCode, ...buildVersionState(minVersion) });
        },

        beginSession: async session => {
            await writeValues({ [SESSION_KEY]: session, [SIGN_OUT_CODE_KEY]: null });
            store.setState({ session, signOutCode: null });
        },

        /** Does nothing when `session` has already ended. */
        saveSessionToken: async (session, session_token) => {
            if (isCurrentSession(session)) {
                store.setState({ session: { ...session, session_token } });
                await writeRecoverableValues({ [SESSION_KEY]: store.getState().session });
            }
        },

        /** Does nothing when `session` has already ended. Keeps the salesperson's data. */
        endSession: async (session, signOutCode = null) => {
            if (isCurrentSession(session)) {
                store.setState({ session: null, signOutCode });
                await writeRecoverableValues({
                    [SESSION_KEY]: null,
                    [SIGN_OUT_CODE_KEY]: signOutCode,
                });
            }
        },

        saveMinVersion: async minVersion => {
            if (minVersion !== store.getState().minVersion) {
                store.setState(buildVersionState(minVersion));
                await writeRecoverableValues({ [MIN_VERSION_KEY]: minVersion });
            }
        },

        /** Counts the unsent orders of every salesperson who has used this phone. */
        countUnsentOrders: async () => {
            let orderCount = 0;
            for (const id of await listStoredSalespersonIds(asyncStorage)) {
                orderCount += await countStoredPendingOrders(
                    createSalespersonStorage(asyncStorage, id),
                );
            }
            return orderCount;
        },
    };
};
