import { createStore } from "zustand/vanilla";

/** Reduces NetInfo's events, which include each change of signal strength, to connected or not. */
export const createNetworkStatus = netInfo => {
    const store = createStore(() => true);

    // On iOS, NetInfo would otherwise poll a Google address.
    netInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown, and a request is then worth trying.
    netInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));

    return { isConnected: store.getState, subscribe: store.subscribe };
};
