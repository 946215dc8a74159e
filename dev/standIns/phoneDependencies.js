import { createManualAppState, createManualNetworkStatus } from "./deviceEvents.js";
import { createManualClock } from "./manualClock.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { createNetworkAdapter } from "./networkAdapter.js";

/** Returns stand-ins for everything that `createServices` takes. Reuse them to restart a phone. */
export const createPhoneDependencies = (serverUrl, overrides = {}) => {
    const { networkStatus = createManualNetworkStatus() } = overrides;
    return {
        serverUrl,
        appVersion: "1.0.0",
        storage: createMemoryStorage(),
        networkStatus,
        appState: createManualAppState(),
        clock: createManualClock(),
        generateId: () => crypto.randomUUID(),
        httpAdapter: createNetworkAdapter(networkStatus),
        ...overrides,
    };
};
