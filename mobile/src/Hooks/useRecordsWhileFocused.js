import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

/**
 * Like useRecords, but a covered screen catches up only when it is shown again. Use it for the
 * order and visit stores, which change on every tap in Order Entry and every keystroke of a note.
 */
export const useRecordsWhileFocused = store => {
    const navigation = useNavigation();

    const subscribe = useCallback(
        onChange => {
            const unsubscribeFunctions = [
                store.subscribe(() => navigation.isFocused() && onChange()),
                navigation.addListener("focus", onChange),
            ];
            return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        },
        [store, navigation],
    );

    return useSyncExternalStore(subscribe, () => store.getState().records);
};
