import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../Config/theme.js";
import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";

export const Badge = ({ label, icon, tone = "info", style }) => {
    const { color, fill } = tones[tone];
    return (
        <View style={[styles.badge, { backgroundColor: fill }, style]}>
            {icon && <Icon name={icon} size={14} color={color} />}
            <Text variant="caption" weight="medium" color={color} style={styles.label}>
                {label}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        minHeight: 22,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
});
