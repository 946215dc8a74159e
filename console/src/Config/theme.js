import { createTheme, rem } from "@mantine/core";
import classes from "./theme.module.css";

// In each palette, shade 0 is the tint and shade 6 is the fill.
const COLORS = {
    blue: [
        "#E3F2FD",
        "#D2E8FC",
        "#BBDEFB",
        "#90CAF9",
        "#64B5F6",
        "#2196F3",
        "#1976D2",
        "#1565C0",
        "#1156B0",
        "#0D47A1",
    ],
    gray: [
        "#F5F5F5",
        "#EEEEEE",
        "#E8E8E8",
        "#E0E0E0",
        "#BDBDBD",
        "#757575",
        "#616161",
        "#4F4F4F",
        "#424242",
        "#212121",
    ],
    green: [
        "#E8F5E9",
        "#DCEFDD",
        "#C8E6C9",
        "#A5D6A7",
        "#81C784",
        "#4CAF50",
        "#2E7D32",
        "#27702B",
        "#1B5E20",
        "#144A18",
    ],
    orange: [
        "#FFF3E0",
        "#FFE9C7",
        "#FFE0B2",
        "#FFCC80",
        "#FFB74D",
        "#FFA000",
        "#9A4B00",
        "#874200",
        "#733800",
        "#5C2D00",
    ],
    red: [
        "#FFEBEE",
        "#FFE0E4",
        "#FFCDD2",
        "#EF9A9A",
        "#E57373",
        "#E53935",
        "#C62828",
        "#B71C1C",
        "#9F1818",
        "#7F1313",
    ],
};

// Mantine's drawers are at 200 and its dropdowns at 300.
export const Z_INDEXES = { dialog: 210, sessionDialog: 220, discardDialog: 230 };

const OVERLAY_DEFAULTS = {
    closeButtonProps: { "aria-label": "Close", size: "lg" },
    overlayProps: { backgroundOpacity: 0.4 },
    padding: "lg",
};

export const theme = createTheme({
    colors: COLORS,
    black: COLORS.gray[9],
    primaryColor: "blue",
    primaryShade: 6,
    cursorType: "pointer",
    respectReducedMotion: true,
    fontFamily: "Poppins, system-ui, sans-serif",
    fontSizes: { xs: rem(12), sm: rem(13), md: rem(14), lg: rem(16), xl: rem(18) },
    headings: {
        fontWeight: "600",
        sizes: {
            h1: { fontSize: rem(24), lineHeight: "1.3" },
            h2: { fontSize: rem(14), lineHeight: "1.5" },
            h3: { fontSize: rem(13), lineHeight: "1.5" },
        },
    },
    spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
    radius: { xs: rem(4), sm: rem(6), md: rem(10), lg: rem(12), xl: rem(20) },
    defaultRadius: "md",
    shadows: { xs: "0 0 0 1px rgb(0 0 0 / 5%), 0 1px 3px rgb(0 0 0 / 12%)" },
    components: {
        ActionIcon: {
            defaultProps: { variant: "subtle", color: "gray", size: 32 },
            classNames: { root: classes.actionIcon },
        },
        Anchor: { defaultProps: { fw: 500, fz: "inherit" } },
        Button: { defaultProps: { size: "md" }, classNames: { root: classes.button } },
        Checkbox: { defaultProps: { radius: "xs" } },
        Drawer: { defaultProps: OVERLAY_DEFAULTS, classNames: { title: classes.overlayTitle } },
        Input: {
            defaultProps: { size: "md" },
            classNames: { wrapper: classes.inputWrapper, input: classes.input },
        },
        InputWrapper: {
            defaultProps: { inputWrapperOrder: ["label", "input", "error", "description"] },
            classNames: {
                label: classes.inputLabel,
                description: classes.inputMessage,
                error: classes.inputMessage,
            },
        },
        Menu: {
            defaultProps: {
                position: "bottom-end",
                shadow: "md",
                withInitialFocusPlaceholder: false,
            },
            classNames: { item: classes.menuItem },
        },
        Modal: {
            defaultProps: {
                ...OVERLAY_DEFAULTS,
                centered: true,
                zIndex: Z_INDEXES.dialog,
                radius: "xl",
            },
            classNames: { title: classes.overlayTitle },
        },
        Table: {
            defaultProps: { fz: "sm", borderColor: "gray.1", horizontalSpacing: 10 },
            classNames: { th: classes.tableHeader },
        },
    },
});

const tintVariables = Object.entries(COLORS).flatMap(([name, shades]) => [
    [`--mantine-color-${name}-light`, shades[0]],
    [`--mantine-color-${name}-light-hover`, shades[1]],
    [`--mantine-color-${name}-light-color`, shades[6]],
]);

export const resolveCssVariables = () => ({
    variables: {
        "--brand-accent": "#FFD54F",
        "--brand-gradient": `linear-gradient(${COLORS.blue[7]}, ${COLORS.blue[9]})`,
    },
    light: {
        ...Object.fromEntries(tintVariables),
        // The primary blue meets WCAG AA only on white, so blue text uses the darker link shade.
        "--mantine-color-anchor": COLORS.blue[7],
        "--mantine-color-blue-light-color": COLORS.blue[7],
        "--mantine-color-blue-outline": COLORS.blue[7],
        "--mantine-color-blue-text": COLORS.blue[7],
        "--mantine-color-gray-light": COLORS.gray[1],
        "--mantine-color-gray-light-color": COLORS.gray[8],
        "--mantine-color-gray-light-hover": COLORS.gray[2],
    },
    dark: {},
});
