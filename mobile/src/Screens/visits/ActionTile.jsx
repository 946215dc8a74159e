import { StyleSheet } from "react-native";
import { Icon } from "../../Components/Icon.jsx";
import { Text } from "../../Components/Text.jsx";
import { Touchable } from "../../Components/Touchable.jsx";
import { opacities, radii, spacing, tones } from "../../Config/theme.js";
import { useAction } from "../../Hooks/useAction.js";

/** A large tinted button. `tone` is a key of the theme's `tones`. */
export const ActionTile = ({ label, icon, tone, isDisabled = false, onPress }) => {
    const [runAction] = useAction(onPress);
    const { color, fill } = tones[tone];

    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => runAction()}
            style={[styles.tile, { backgroundColor: fill }, isDisabled && styles.disabled]}
        >
            <Icon name={icon} size={32} color={color} />
            <Text variant="label" color={color} align="center">
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: "center",
        gap: spacing.xs,
        padding: spacing.lg,
        borderRadius: radii.card,
    },
    disabled: { opacity: opacities.disabled },
});
