import { useCallback, useRef, useState } from "react";

/** Holds the search text. `selectQuery` focuses and selects it, so that typing replaces it. */
export const useSearchField = () => {
    const inputRef = useRef(null);
    const [{ text, selection }, setField] = useState({ text: "" });
    // Not useDeferredValue: FlashList changes its layouts during render, so it cannot be interrupted.
    const query = text.trim();
    const hasQuery = query !== "";

    const selectQuery = useCallback(() => {
        if (hasQuery) {
            inputRef.current.focus();
            setField(field => ({ ...field, selection: { start: 0, end: field.text.length } }));
        }
    }, [hasQuery]);

    // TextInput enforces `selection` for as long as it is set, which would pin the cursor.
    const releaseSelection = () =>
        setField(field => (field.selection ? { text: field.text } : field));

    return {
        query,
        selectQuery,
        clearQuery: () => setField({ text: "" }),
        fieldProps: {
            ref: inputRef,
            value: text,
            selection,
            onChangeText: newText => setField({ text: newText }),
            onSelectionChange: releaseSelection,
        },
    };
};
