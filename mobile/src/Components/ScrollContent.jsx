import { StyleSheet } from "react-native";
import { spacing } from "../Config/theme.js";
import { FormScrollView } from "./FormScrollView.jsx";

/** The scrolling body of a screen, with the standard margins and gap between cards. */
export const ScrollContent = scrollViewProps => (
    <FormScrollView contentContainerStyle={styles.content} {...scrollViewProps} />
);

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
});
