import { formatCount } from "@sambang/domain/formats";
import { postSignOut } from "./Api/auth.js";
import { createSessionHttpClient } from "./Api/sessionHttpClient.js";
import { isOrderPending } from "./Stores/orderStore.js";
import { RuleError } from "./Stores/RuleError.js";
import { createSalespersonStores } from "./Stores/salespersonStores.js";
import { runSync } from "./Sync/runSync.js";
import { createSyncScheduler } from "./Sync/syncScheduler.js";

/** Builds the stores, API client and sync of one salesperson. */
export const createAccount = (dependencies, sessionStore, salespersonId) => {
    const { storage, networkStatus, appState, clock, generateId } = dependencies;

    // A sync that outlives a sign-out must never use the next salesperson's tokens.
    const getSession = () => {
        const { session } = sessionStore.getState();
        return session?.salesperson.id === salespersonId ? session : null;
    };

    const http = createSessionHttpClient(dependencies, {
        deviceId: sessionStore.getState().deviceId,
        getSession,
        onTokenRefreshed: sessionStore.saveSessionToken,
        onSessionRefused: sessionStore.endSession,
    });

    const stores = createSalespersonStores({
        asyncStorage: storage,
        clock,
        generateId,
        salespersonId,
        getServerOrderNumber: () => getSession()?.last_order_number,
        onPendingChange: () => sync.requestSync(),
    });

    const sync = createSyncScheduler({
        runSync: isRerunRequested =>
            runSync({ http, stores, sessionStore, clock, salespersonId }, isRerunRequested),
        syncStatusStore: stores.syncStatusStore,
        networkStatus,
        appState,
        clock,
    });

    /** Throws a RuleError while an order is unsent. */
    const signOut = async () => {
        const pendingCount = stores.orderStore.listRecords().filter(isOrderPending).length;
        if (pendingCount > 0) {
            throw new RuleError(`${formatCount(pendingCount, "order")} not yet synced`);
        }
        const session = getSession();
        // Without a connection the tokens cannot be revoked, but the phone still forgets them.
        await postSignOut(http).catch(() => {});
        await sessionStore.endSession(session);
    };

    return { ...stores, salespersonId, sync, signOut };
};
