import { useEffect } from "react";
import { Animated, Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../Config/theme.js";
import { useSheetSlide } from "../Hooks/useSheetSlide.js";
import { useSnackbar } from "../Hooks/useSnackbar.js";
import { Fill } from "./Fill.jsx";
import { FormScrollView } from "./FormScrollView.jsx";
import { KeyboardSafeView } from "./KeyboardSafeView.jsx";
import { Snackbar } from "./Snackbar.jsx";
import { Text } from "./Text.jsx";

// iOS refuses to present a Modal while another one is animating out. So the Modal itself has no
// animation: the sheet slides in inside it and closes at once, and one sheet can lead to another.
const OpenSheet = ({ title, subtitle, footer, onClose, children }) => {
    const insets = useSafeAreaInsets();
    const { scrimStyle, sheetStyle, dragHandlers } = useSheetSlide(onClose);
    const { registerSheet } = useSnackbar();

    useEffect(() => registerSheet(), [registerSheet]);
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
            <KeyboardSafeView bottomInset={insets.bottom}>
                <Fill style={{ minHeight: insets.top + sizes.touchTarget }}>
                    <Pressable
                        role="button"
                        aria-label="Close"
                        onPress={onClose}
                        style={StyleSheet.absoluteFill}
                    />
                </Fill>
                <Animated.View
                    onAccessibilityEscape={onClose}
                    style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
                >
                    <View style={styles.header} {...dragHandlers}>
                        <View style={styles.handle} />
                        <Text role="heading" variant="heading" numberOfLines={3}>
                            {title}
                        </Text>
                    </View>
                    <View style={styles.body}>
                        <FormScrollView
                            alwaysBounceVertical={false}
                            style={styles.scrollView}
                            contentContainerStyle={styles.content}
                        >
                            {Boolean(subtitle) && (
                                <Text variant="small" color="secondary" style={styles.subtitle}>
                                    {subtitle}
                                </Text>
                            )}
                            {children}
                        </FormScrollView>
                        <Snackbar isInSheet />
                    </View>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Animated.View>
            </KeyboardSafeView>
        </Modal>
    );
};

/**
 * `children` scroll between the title and the fixed `footer`. Android's Back button, a tap outside
 * and a downward drag call `onClose`.
 */
export const BottomSheet = ({ isVisible = true, ...sheetProps }) =>
    isVisible ? <OpenSheet {...sheetProps} /> : null;

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    header: { paddingHorizontal: spacing.lg },
    handle: {
        alignSelf: "center",
        width: 36,
        height: 4,
        marginVertical: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    body: { flexShrink: 1 },
    scrollView: { flexGrow: 0 },
    content: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
    },
    subtitle: { marginTop: -spacing.xs, marginBottom: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
