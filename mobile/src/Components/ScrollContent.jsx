import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../Config/theme.js";

/** The scrolling body of a screen, with the standard margins and gap between cards. */
export const ScrollContent = scrollViewProps => (
    <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
    />
);

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
});
