.root {
    grid-template-columns: 1fr auto;
    align-content: start;
    border: 0;
    color: inherit;
    text-align: left;
    text-decoration: none;
    cursor: pointer;
    transition: box-shadow 150ms;

    &:hover {
        box-shadow:
            0 0 0 1px var(--mantine-color-blue-3),
            var(--mantine-shadow-sm);
    }

    &:focus-visible {
        outline: 2px solid var(--mantine-primary-color-filled);
        outline-offset: 2px;
    }
}

.value {
    grid-column: 1;
    font-size: 1.375rem;
    font-weight: 600;
    line-height: 2.25rem;

    @media (width < 36em) {
        font-size: var(--mantine-font-size-lg);
        line-height: 1.75rem;
    }
}

.caption {
    grid-column: 1 / -1;
}

.icon {
    grid-area: 1 / 2 / 3;
    margin-left: var(--mantine-spacing-xs);
}
