import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, elevations, spacing } from "../Config/theme.js";
import { AdBanner } from "./AdBanner.jsx";
import { Fill } from "./Fill.jsx";
import { KeyboardSafeView } from "./KeyboardSafeView.jsx";
import { ScreenHeader } from "./ScreenHeader.jsx";
import { Snackbar } from "./Snackbar.jsx";

/**
 * The frame of every signed-in screen. A screen outside the tabs passes `hasBackButton`. `footer`
 * fills the bottom action bar, which stays above the keyboard. `header` replaces the standard one.
 */
export const Screen = ({
    title,
    maxTitleLines = 1,
    subtitle,
    hasBackButton = false,
    headerAction,
    header,
    footer,
    hasAd = false,
    children,
}) => {
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    // On a tab screen, the tab bar takes the bottom inset.
    const bottomInset = hasBackButton ? insets.bottom : 0;

    return (
        <KeyboardSafeView bottomInset={bottomInset} style={styles.screen}>
            {header ?? (
                <ScreenHeader
                    title={title}
                    maxTitleLines={maxTitleLines}
                    subtitle={subtitle}
                    hasBackButton={hasBackButton}
                    action={headerAction}
                />
            )}
            <Fill>
                {children}
                {isFocused && <Snackbar />}
            </Fill>
            {hasAd && <AdBanner />}
            <View style={[footer && styles.actionBar, { paddingBottom: bottomInset }]}>
                {footer && <View style={styles.actions}>{footer}</View>}
            </View>
        </KeyboardSafeView>
    );
};

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.background },
    actionBar: { backgroundColor: colors.surface, ...elevations.bar },
    actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
