import { KeyboardAvoidingView, StyleSheet } from "react-native";

/**
 * Keeps its children above the keyboard. Edge to edge, Android no longer resizes the window, so
 * both platforms use padding. It must start at the top of the window. `bottomInset` is the safe-area
 * padding that the children already have, which the keyboard may cover.
 */
export const KeyboardSafeView = ({ bottomInset = 0, style, children }) => (
    <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.container, style]}
    >
        {children}
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    container: { flex: 1 },
});
