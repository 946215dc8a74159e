.root {
    display: flex;
    flex-direction: column;
    height: 100%;
    padding: 1.25rem var(--mantine-spacing-sm);
    overflow-y: auto;
    background: var(--brand-gradient);
    color: var(--mantine-color-white);

    & :focus-visible {
        outline: 2px solid var(--brand-accent);
        outline-offset: 1px;
    }
}

.navigation {
    flex: 1;
    margin-block: 1.25rem;
}

.sectionLabel {
    margin: var(--mantine-spacing-md) var(--mantine-spacing-sm) 0.4375rem;
    color: var(--mantine-color-blue-0);
    font-size: var(--mantine-font-size-xs);
}

.link {
    display: flex;
    align-items: center;
    gap: var(--mantine-spacing-sm);
    min-height: 2.375rem;
    margin-bottom: 2px;
    padding-inline: var(--mantine-spacing-sm);
    border-radius: var(--mantine-radius-md);
    color: inherit;
    font-weight: 500;
    text-decoration: none;

    &:hover {
        background-color: rgb(0 0 0 / 16%);
    }

    &[aria-current="page"] {
        background-color: var(--mantine-color-white);
        color: var(--mantine-color-blue-9);
    }

    @media (pointer: coarse) {
        min-height: 2.75rem;
    }
}
