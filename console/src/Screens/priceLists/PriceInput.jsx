import { TextInput } from "@mantine/core";
import { getHotkeyHandler } from "@mantine/hooks";
import { useState } from "react";
import { normalizeAmountText } from "../../Components/forms/fieldValues.js";
import classes from "./PriceInput.module.css";

const focusRowInput = row => row?.querySelector("input").focus();
const focusNextRow = event => focusRowInput(event.target.closest("tr").nextElementSibling);
const focusPreviousRow = event => focusRowInput(event.target.closest("tr").previousElementSibling);

/** The price cell of `item`. `onPasteColumn(texts)` receives a paste of several lines. */
export const PriceInput = ({ item, editor, onPasteColumn }) => {
    const [isFocused, setIsFocused] = useState(false);
    const { text, isChanged, error } = editor.getEdit(item);
    // "12.5" is invalid, but it is also the start of "12.500".
    const isErrorVisible = !isFocused || Boolean(editor.saveError);

    const handleFocus = event => {
        setIsFocused(true);
        event.target.select();
        event.target.scrollIntoView({ block: "nearest" });
    };

    const handleBlur = () => {
        setIsFocused(false);
        if (isChanged) {
            editor.setText(item, normalizeAmountText(text));
        } else {
            editor.revertEdit(item);
        }
    };

    const handlePaste = event => {
        const lines = event.clipboardData.getData("text").trimEnd().split(/\r?\n/);
        if (lines.length > 1) {
            event.preventDefault();
            onPasteColumn(lines);
        }
    };

    const handleKeyDown = getHotkeyHandler([
        ["Enter", focusNextRow],
        ["ArrowDown", focusNextRow],
        ["shift+Enter", focusPreviousRow],
        ["ArrowUp", focusPreviousRow],
        ["Escape", () => editor.revertEdit(item)],
    ]);

    return (
        <TextInput
            aria-label={`Price of ${item.name}`}
            size="sm"
            radius="sm"
            inputMode="numeric"
            enterKeyHint="next"
            autoComplete="off"
            placeholder="No price"
            leftSection="Rp"
            leftSectionPointerEvents="none"
            classNames={classes}
            mod={{ changed: isChanged }}
            value={text}
            error={isErrorVisible && error}
            readOnly={editor.isSaving}
            onChange={event => editor.setText(item, event.target.value)}
            onFocus={handleFocus}
            onBlur={handleBlur}
            onPaste={handlePaste}
            onKeyDown={handleKeyDown}
        />
    );
};
