import { Pressable, StyleSheet, View } from "react-native";
import { colors, elevations, radii, sizes, spacing, tones } from "../Config/theme.js";

/** `stripeTone` is a key of the theme's `tones`. With `onPress`, the card is a button. */
export const Card = ({ stripeTone, onPress, style, ...viewProps }) => {
    const cardStyle = [
        styles.card,
        stripeTone && [styles.striped, { borderColor: tones[stripeTone].stripe }],
        style,
    ];
    if (!onPress) {
        return <View style={cardStyle} {...viewProps} />;
    }
    return (
        <Pressable
            role="button"
            onPress={onPress}
            style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
            {...viewProps}
        />
    );
};

const styles = StyleSheet.create({
    card: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...elevations.card,
    },
    striped: { borderLeftWidth: sizes.stripe, paddingLeft: spacing.lg - sizes.stripe },
    pressed: { backgroundColor: colors.tint },
});
