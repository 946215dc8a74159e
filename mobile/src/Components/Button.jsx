import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { colors, opacities, radii, sizes, spacing, tones } from "../Config/theme.js";
import { useAction } from "../Hooks/useAction.js";
import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";

const VARIANTS = {
    primary: { color: "inverse", fill: colors.primary, pressedFill: colors.primaryDark },
    outline: {
        color: "link",
        fill: colors.surface,
        border: colors.primary,
        pressedFill: colors.tint,
    },
    text: { color: "link", pressedFill: colors.tint },
    danger: { color: "inverse", fill: colors.error, pressedFill: colors.errorDark },
    dangerOutline: {
        color: "error",
        fill: colors.surface,
        border: colors.error,
        pressedFill: tones.error.fill,
    },
    inverse: { color: "primaryDark", fill: colors.surface, pressedFill: colors.tint },
    inverseText: { color: "inverse", pressedFill: colors.translucentWhite },
    accentText: { color: "accent", pressedFill: colors.translucentWhite },
};

/** While the promise that `onPress` returns is pending, the button is busy and ignores taps. */
export const Button = ({
    label,
    accessibilityLabel = label,
    icon,
    variant = "primary",
    isBusy = false,
    isDisabled = false,
    onPress,
    style,
}) => {
    const [runAction, isRunning] = useAction(onPress);
    const { color, fill, pressedFill, border = colors.transparent } = VARIANTS[variant];
    const showsSpinner = isBusy || isRunning;

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={showsSpinner}
            disabled={isDisabled || showsSpinner}
            onPress={() => runAction()}
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: pressed ? pressedFill : fill, borderColor: border },
                isDisabled && styles.disabled,
                style,
            ]}
        >
            <View style={[styles.content, showsSpinner && styles.invisible]}>
                {icon && <Icon name={icon} color={color} />}
                <Text variant="label" color={color} align="center" style={styles.label}>
                    {label}
                </Text>
            </View>
            {showsSpinner && (
                <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />
            )}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    button: {
        justifyContent: "center",
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.card,
        borderWidth: 1,
    },
    content: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
    },
    label: { flexShrink: 1 },
    invisible: { opacity: 0 },
    disabled: { opacity: opacities.disabled },
});
