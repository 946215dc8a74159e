import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { spacing } from "../Config/theme.js";

// Leaves room for the error text under a field.
const INPUT_MARGIN = spacing.xxl;

const revealFocusedInput = scrollView => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView.contains(input)) {
        return;
    }
    const hiddenHeight =
        input.getBoundingClientRect().bottom +
        INPUT_MARGIN -
        scrollView.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
        scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
    }
};

/**
 * A ScrollView in which a tap works while the keyboard is open. When the keyboard shrinks it, it
 * scrolls to the focused input, which iOS does not do by itself.
 */
export const FormScrollView = ({ ref, ...scrollViewProps }) => {
    const scrollRef = useRef(null);

    useImperativeHandle(ref, () => scrollRef.current, []);

    useEffect(() => {
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            revealFocusedInput(scrollRef.current),
        );
        return () => subscription.remove();
    }, []);

    return <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollViewProps} />;
};
