import { CloseButton, TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { mdiMagnify } from "@mdi/js";
import { useState } from "react";
import { Icon } from "../Icon.jsx";

const DEBOUNCE_MS = 250;

/** Edits the `search` key of `urlState`. */
export const SearchInput = ({ urlState, placeholder }) => {
    const { search } = urlState.values;
    // Holds the typed text until the URL has caught up with it.
    const [pendingText, setPendingText] = useState(null);
    if (pendingText === search) {
        setPendingText(null);
    }
    const text = pendingText ?? search;

    const updateUrl = useDebouncedCallback(
        nextText => urlState.setValues({ search: nextText }, { replace: true }),
        DEBOUNCE_MS,
    );
    const changeText = nextText => {
        setPendingText(nextText);
        updateUrl(nextText);
    };

    return (
        <TextInput
            role="searchbox"
            aria-label="Search"
            placeholder={placeholder}
            flex="1 1 14rem"
            value={text}
            onChange={event => changeText(event.target.value)}
            onBlur={() => updateUrl.flush()}
            leftSection={<Icon path={mdiMagnify} />}
            leftSectionPointerEvents="none"
            rightSection={
                text && <CloseButton aria-label="Clear search" onClick={() => changeText("")} />
            }
        />
    );
};
