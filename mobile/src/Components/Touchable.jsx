import { Pressable, StyleSheet } from "react-native";
import { opacities } from "../Config/theme.js";

/** A Pressable with the button role that dims while pressed. */
export const Touchable = ({ style, ...pressableProps }) => (
    <Pressable
        role="button"
        style={({ pressed }) => [style, pressed && styles.pressed]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
});
