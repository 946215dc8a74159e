import { ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../Config/theme.js";

/** The white bar above a list: an optional `searchField`, then the chips passed as `children`. */
export const FilterBar = ({ searchField, children }) => (
    <View style={styles.bar}>
        {searchField && <View style={styles.search}>{searchField}</View>}
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    </View>
);

const styles = StyleSheet.create({
    bar: {
        paddingVertical: spacing.xs,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.divider,
        backgroundColor: colors.surface,
    },
    search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
