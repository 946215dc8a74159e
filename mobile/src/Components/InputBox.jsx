import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, inputText, radii, sizes, spacing } from "../Config/theme.js";
import { Icon } from "./Icon.jsx";
import { MAX_FONT_SCALE } from "./Text.jsx";
import { TextInput } from "./TextInput.jsx";

/** An outlined TextInput between an optional `icon` and an optional `trailing` element. */
export const InputBox = ({ icon, trailing, hasError = false, onFocus, onBlur, ...inputProps }) => {
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = event => {
        setIsFocused(true);
        onFocus?.(event);
    };
    const handleBlur = event => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
            {icon && <Icon name={icon} size={22} style={styles.icon} />}
            <TextInput
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                onFocus={handleFocus}
                onBlur={handleBlur}
                style={[styles.input, inputProps.multiline && styles.multiline]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.input,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
    input: {
        ...inputText,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
    },
    multiline: {
        minHeight: 88,
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
        textAlignVertical: "top",
    },
});
