.list {
    max-height: 30vh;
    margin: var(--mantine-spacing-xs) 0 0;
    padding: 0;
    overflow-y: auto;
    border: 1px solid var(--mantine-color-gray-3);
    border-radius: var(--mantine-radius-lg);
    list-style: none;
}

.order {
    padding: 0.625rem var(--mantine-spacing-sm);
    font-size: var(--mantine-font-size-sm);

    & + & {
        border-top: 1px solid var(--mantine-color-gray-1);
    }
}

.customer {
    display: inline-block;
}
