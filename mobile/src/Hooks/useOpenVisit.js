import { useStore } from "zustand";
import { isVisitOpen } from "../Stores/visitStore.js";
import { useAccount } from "./useAccount.js";

/** Returns the open visit, or undefined. */
export const useOpenVisit = () =>
    useStore(useAccount().visitStore, ({ records }) => [...records.values()].find(isVisitOpen));
