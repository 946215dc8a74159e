import { RefreshControl } from "react-native";
import { colors } from "../Config/theme.js";
import { useAction } from "../Hooks/useAction.js";
import { useSyncNow } from "../Hooks/useSyncNow.js";

/** Syncs on a pull. On Android, ScrollView passes itself and its style in through the props. */
export const SyncRefreshControl = refreshControlProps => {
    const [syncNow, isSyncing] = useAction(useSyncNow());
    return (
        <RefreshControl
            refreshing={isSyncing}
            onRefresh={syncNow}
            colors={[colors.primary]}
            tintColor={colors.primary}
            {...refreshControlProps}
        />
    );
};
