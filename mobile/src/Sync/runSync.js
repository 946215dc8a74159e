import { getConfig } from "../Api/masterData.js";
import { archiveFinishedRecords } from "./archiveFinishedRecords.js";
import { pullCustomerHistory } from "./pullCustomerHistory.js";
import { pullMasterData } from "./pullMasterData.js";
import { pushPendingRecords } from "./pushPendingRecords.js";
import { requeueAcknowledgedRecords } from "./requeueAcknowledgedRecords.js";

/**
 * Pushes and then pulls, once. Returns the errors of the records that stay pending.
 * `context` is `{ http, stores, sessionStore, clock, salespersonId }`.
 */
export const runSync = async (context, isRerunRequested) => {
    const { http, stores, sessionStore, clock } = context;
    const { syncStatusStore, historyStore } = stores;

    let pushErrors = await pushPendingRecords(context);

    const config = await getConfig(http);
    syncStatusStore.setState({ isOffline: false });
    await sessionStore.saveMinVersion(config.min_version);
    if (sessionStore.getState().isUpdateRequired) {
        return pushErrors;
    }

    if (config.data_epoch !== syncStatusStore.getState().dataEpoch) {
        await requeueAcknowledgedRecords(context);
        await syncStatusStore.saveSyncState({ dataEpoch: config.data_epoch });
        pushErrors = await pushPendingRecords(context);
    }

    await pullMasterData(context, config);
    await syncStatusStore.saveSyncState({ lastSyncAt: clock.now().toISOString() });

    await historyStore.loadRecords();
    await archiveFinishedRecords(context);
    await historyStore.pruneRecords();
    await pullCustomerHistory(context, isRerunRequested);
    return pushErrors;
};
