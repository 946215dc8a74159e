import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme.js";
import { Text } from "./Text.jsx";

/** Puts an optional `label` above an input, and its `error` below. */
export const LabelledField = ({ label, error, style, children }) => (
    <View style={[styles.field, style]}>
        {Boolean(label) && (
            <Text variant="caption" weight="medium" color="secondary">
                {label}
            </Text>
        )}
        {children}
        {Boolean(error) && (
            <View accessible role="alert" aria-live="polite">
                <Text variant="caption" color="error">
                    {error}
                </Text>
            </View>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
});
