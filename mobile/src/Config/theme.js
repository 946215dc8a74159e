import { Platform } from "react-native";

export const colors = {
    primary: "#1976D2",
    primaryDark: "#0D47A1",
    link: "#1565C0",
    tint: "#E3F2FD",
    accent: "#FFD54F",
    accentTint: "#FFF8E1",
    background: "#F5F5F5",
    surface: "#FFFFFF",
    surfaceMuted: "#EEEEEE",
    surfaceInverse: "#323232",
    divider: "#E0E0E0",
    border: "#949494",
    text: "#212121",
    secondary: "#616161",
    placeholder: "#757575",
    inverse: "#FFFFFF",
    success: "#2E7D32",
    warning: "#9A4B00",
    error: "#C62828",
    errorDark: "#8E1C1C",
    scrim: "rgba(0, 0, 0, 0.5)",
    translucentWhite: "rgba(255, 255, 255, 0.14)",
    transparent: "transparent",
};

/** `color` names the entry of `colors` for text on `fill`. `stripe` is for stripes and bars. */
export const tones = {
    neutral: { color: "text", fill: colors.surfaceMuted, stripe: "#9E9E9E" },
    info: { color: "link", fill: colors.tint, stripe: "#2196F3" },
    success: { color: "success", fill: "#E8F5E9", stripe: "#43A047" },
    warning: { color: "warning", fill: "#FFF3E0", stripe: "#FB8C00" },
    error: { color: "error", fill: "#FFEBEE", stripe: "#E53935" },
    accent: { color: "text", fill: colors.accent, stripe: colors.accent },
    inverse: { color: "inverse", fill: colors.translucentWhite, stripe: colors.inverse },
};

export const brandGradient = [colors.primary, colors.primaryDark];

// Each weight is its own family, named by its PostScript name, which both platforms resolve.
export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

// Poppins' ascent plus descent is 1.4 em. A smaller line height clips accents and descenders.
export const textVariants = {
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
    label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
    title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
    heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
    headline: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
    display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
};

/** For a TextInput. It sets no line height, which iOS misaligns in a single-line input. */
export const inputText = {
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    includeFontPadding: false,
    padding: 0,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 10, card: 12, sheet: 20, pill: 999 };

export const sizes = { touchTarget: 48, header: 56, stripe: 5 };

// Android draws `boxShadow` only from version 9, and `elevation` costs less in a long list.
export const elevations = {
    card: Platform.select({
        android: { elevation: 1 },
        default: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.16)" },
    }),
    bar: { boxShadow: "0 -2px 6px rgba(0, 0, 0, 0.1)" },
};

export const opacities = { pressed: 0.6, disabled: 0.45 };
