import { createContext, use } from "react";
import { createStore, useStore } from "zustand";

export const createSnackbarStore = () =>
    createStore(set => ({
        snackbar: null,
        openSheetCount: 0,
        actions: {
            /** `snackbar` is `{ message, isError?, actionLabel?, onAction? }`. */
            showSnackbar: snackbar => set({ snackbar }),
            hideSnackbar: () => set({ snackbar: null }),
            /** Hides the current message. New ones show in the sheet until the result is called. */
            registerSheet: () => {
                set(state => ({ snackbar: null, openSheetCount: state.openSheetCount + 1 }));
                return () => set(state => ({ openSheetCount: state.openSheetCount - 1 }));
            },
        },
    }));

export const SnackbarContext = createContext(null);

export const useSnackbar = () => useStore(use(SnackbarContext), state => state.actions);

export const useSnackbarState = () => useStore(use(SnackbarContext));
