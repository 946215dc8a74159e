import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { createSnackbarStore, SnackbarContext } from "../Hooks/useSnackbar.js";

const DISPLAY_DURATION_MS = 4000;
const LONG_DISPLAY_DURATION_MS = 8000;

export const SnackbarProvider = ({ children }) => {
    const [store] = useState(createSnackbarStore);
    const { snackbar, actions } = useStore(store);

    useEffect(() => {
        if (!snackbar) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(snackbar.message);
        const needsResponse = snackbar.isError || snackbar.onAction;
        const durationMs = needsResponse ? LONG_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS;
        const timer = setTimeout(actions.hideSnackbar, durationMs);
        return () => clearTimeout(timer);
    }, [snackbar, actions]);

    return <SnackbarContext value={store}>{children}</SnackbarContext>;
};
