import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../Config/theme.js";
import { Fill } from "./Fill.jsx";
import { FormScrollView } from "./FormScrollView.jsx";
import { GradientView } from "./GradientView.jsx";
import { KeyboardSafeView } from "./KeyboardSafeView.jsx";
import { Snackbar } from "./Snackbar.jsx";

/** The gradient frame of the screens outside the signed-in app. It centres its children. */
export const BrandScreen = ({ footer, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <GradientView style={styles.screen}>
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
        </GradientView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, justifyContent: "center", gap: spacing.lg, padding: spacing.lg },
    footer: { padding: spacing.lg },
});
