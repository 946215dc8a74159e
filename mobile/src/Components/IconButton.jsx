import { StyleSheet } from "react-native";
import { radii, sizes } from "../Config/theme.js";
import { Icon } from "./Icon.jsx";
import { Touchable } from "./Touchable.jsx";

/** `label` is read by screen readers. Use `color="inverse"` in a header. */
export const IconButton = ({ icon, label, color = "secondary", onPress, style }) => (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
        <Icon name={icon} size={24} color={color} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        justifyContent: "center",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.card,
    },
});
