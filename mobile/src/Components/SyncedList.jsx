import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme.js";
import { ScrollContent } from "./ScrollContent.jsx";
import { SyncRefreshControl } from "./SyncRefreshControl.jsx";

// By default FlashList follows the first visible row, which would hide new rows added above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

const RowSeparator = () => <View style={styles.separator} />;

const getItemId = item => item.id;

/**
 * A FlashList of cards that syncs when pulled down. `emptyState` shows when `data` is empty. The
 * list returns to its top when `filterKey` changes.
 */
export const SyncedList = ({ data, emptyState, filterKey, ref, ...listProps }) => {
    const ownRef = useRef(null);
    const listRef = ref ?? ownRef;

    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [listRef, filterKey]);

    if (data.length === 0) {
        return <ScrollContent refreshControl={<SyncRefreshControl />}>{emptyState}</ScrollContent>;
    }
    return (
        <FlashList
            data={data}
            ref={listRef}
            keyExtractor={getItemId}
            ItemSeparatorComponent={RowSeparator}
            refreshControl={<SyncRefreshControl />}
            maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    separator: { height: spacing.sm },
});
