import { useStore } from "zustand";
import { useServices } from "./useServices.js";

/** Returns the signed-in salesperson's stores, `sync` and `signOut`. */
export const useAccount = () => useStore(useServices().appStore, state => state.account);

/** Returns the session, with its `salesperson` and `distributor`. */
export const useSession = () => useStore(useServices().sessionStore, state => state.session);

/** Returns the `records` Map of one of the account's stores. */
export const useRecords = store => useStore(store, state => state.records);

export const useRecordCount = (store, isCounted) =>
    useStore(store, ({ records }) => [...records.values()].filter(isCounted).length);

export const useSyncStatus = selector => useStore(useAccount().syncStatusStore, selector);
