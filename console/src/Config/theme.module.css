.button {
    --button-height-md: 2.5rem;
    --button-padding-x-md: 1rem;

    &[data-variant="outline"]:not(:hover, :disabled) {
        background-color: var(--mantine-color-white);
    }
}

.inputWrapper {
    --input-height-md: 2.5rem;
}

.input {
    font-weight: 500;
    text-overflow: ellipsis;

    &:focus-within {
        box-shadow: 0 0 0 1px var(--input-bd);
    }

    &::placeholder {
        font-weight: 400;
    }
}

.inputLabel {
    margin-bottom: 0.25rem;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
}

.inputMessage {
    margin-top: 0.25rem;
    font-size: var(--mantine-font-size-xs);
    line-height: 1.4;
}

.menuItem {
    min-height: 2.5rem;
    font-weight: 500;
}

.overlayTitle {
    font-size: var(--mantine-font-size-xl);
    font-weight: 600;
    line-height: 1.3;
    overflow-wrap: anywhere;
}

.tableHeader {
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    white-space: nowrap;
}

@media (pointer: coarse) {
    .button {
        --button-height-md: 2.75rem;
    }

    .inputWrapper {
        --input-height-md: 2.75rem;

        /* iOS zooms in on a focused input whose text is smaller than 16px. */
        & :is(input, textarea) {
            font-size: var(--mantine-font-size-lg);
        }
    }

    .actionIcon,
    .menuItem {
        min-width: 2.75rem;
        min-height: 2.75rem;
    }
}
