import { useState } from "react";

/**
 * Returns the TextInput props of a number field in which the first keystroke replaces `value`. Until
 * then, the focused field is empty and shows `value` as its placeholder. `selectTextOnFocus` is not
 * safe here: Android selects again at the next layout, which can follow the first digit.
 */
export const useReplaceOnFocus = ({ value, onChangeText, onBlur }) => {
    const [isAwaitingInput, setIsAwaitingInput] = useState(false);

    return {
        value: isAwaitingInput ? "" : value,
        placeholder: value || "0",
        onFocus: () => setIsAwaitingInput(true),
        onChangeText: text => {
            setIsAwaitingInput(false);
            onChangeText(text);
        },
        onBlur: () => {
            setIsAwaitingInput(false);
            onBlur?.();
        },
    };
};
