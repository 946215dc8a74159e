import { createContext, use } from "react";
import { createStore, useStore } from "zustand";

export const createSnackbarStore = () =>
    createStore(set => {
        const addToSheetCount = increment =>
            set(state => ({ openSheetCount: state.openSheetCount + increment }));

        return {
            snackbar: null,
            openSheetCount: 0,
            actions: {
                /** `snackbar` is `{ message, isError?, actionLabel?, onAction? }`. */
                showSnackbar: snackbar => set({ snackbar }),
                hideSnackbar: () => set({ snackbar: null }),
                /** Moves messages into a sheet, until the returned function is called. */
                registerSheet: () => {
                    addToSheetCount(1);
                    return () => addToSheetCount(-1);
                },
            },
        };
    });

export const SnackbarContext = createContext(null);

export const useSnackbar = () => useStore(use(SnackbarContext), state => state.actions);

export const useSnackbarState = () => useStore(use(SnackbarContext));
