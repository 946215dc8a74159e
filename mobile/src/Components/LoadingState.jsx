import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../Config/theme.js";
import { Fill } from "./Fill.jsx";
import { Text } from "./Text.jsx";

export const LoadingState = ({ label }) => (
    <Fill accessible aria-busy style={styles.container}>
        <ActivityIndicator size="large" color={colors.primary} />
        <Text variant="small" color="secondary">
            {label}
        </Text>
    </Fill>
);

const styles = StyleSheet.create({
    container: { alignItems: "center", justifyContent: "center", gap: spacing.md },
});
