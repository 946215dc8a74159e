import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { TextInput as NativeTextInput } from "react-native";
import { colors } from "../Config/theme.js";

/** React Native's TextInput in the theme's colours. It closes its keyboard when it unmounts. */
export const TextInput = ({ ref, ...inputProps }) => {
    const inputRef = useRef(null);
    useImperativeHandle(ref, () => inputRef.current, []);

    // React Native 0.86 unregisters an unmounting input before it calls `blur`, which then does
    // nothing. This cleanup runs before that one.
    useLayoutEffect(() => {
        const input = inputRef.current;
        return () => input.blur();
    }, []);

    return (
        <NativeTextInput
            ref={inputRef}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.primary}
            {...inputProps}
        />
    );
};
