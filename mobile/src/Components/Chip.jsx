import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../Config/theme.js";
import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";
import { Touchable } from "./Touchable.jsx";

export const Chip = ({ label, accessibilityLabel = label, icon, isSelected = false, onPress }) => {
    const color = isSelected ? "inverse" : "text";
    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <Text variant="small" weight="medium" color={color} numberOfLines={1}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    touchTarget: { justifyContent: "center", minHeight: sizes.touchTarget },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceMuted,
    },
    selected: { backgroundColor: colors.primary },
});
