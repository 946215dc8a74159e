import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { brandGradient, spacing } from "../Config/theme.js";
import { useNativeViews } from "../Hooks/useServices.js";
import { Fill } from "./Fill.jsx";
import { FormScrollView } from "./FormScrollView.jsx";
import { KeyboardSafeView } from "./KeyboardSafeView.jsx";
import { Snackbar } from "./Snackbar.jsx";

/** The gradient frame of the screens outside the signed-in app. It centres its children. */
export const BrandScreen = ({ footer, children }) => {
    const { Gradient } = useNativeViews();
    const insets = useSafeAreaInsets();

    return (
        <Gradient colors={brandGradient} style={styles.screen}>
            <KeyboardSafeView bottomInset={insets.bottom}>
                <Fill style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
                    <Fill>
                        <FormScrollView
                            alwaysBounceVertical={false}

                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </FormScrollView>
                        <Snackbar />
                    </Fill>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Fill>
            </KeyboardSafeView>
        </Gradient>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, justifyContent: "center", gap: spacing.lg, padding: spacing.lg },
    footer: { padding: spacing.lg },
});
