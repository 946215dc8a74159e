import { Text as NativeText, StyleSheet } from "react-native";
import { colors, fonts, textVariants } from "../Config/theme.js";

// WCAG asks for 200%. The accessibility sizes of iOS go beyond 300%.
export const MAX_FONT_SCALE = 2;

/** `variant`, `weight` and `color` are keys of the theme's `textVariants`, `fonts` and `colors`. */
export const Text = ({ variant = "body", weight, color = "text", align, style, ...textProps }) => (
    <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
            styles.text,
            variantStyles[variant],
            { color: colors[color], textAlign: align },
            weight && { fontFamily: fonts[weight] },
            style,
        ]}
        {...textProps}
    />
);

const variantStyles = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
    // Android would otherwise pad each text for Poppins' tall Devanagari glyphs.
    text: { includeFontPadding: false },
});
