.layout {
    display: grid;
    align-items: start;
    gap: var(--mantine-spacing-md);

    @media (width >= 75em) {
        grid-template-columns: minmax(0, 1fr) 22rem;
    }
}

.steps {
    margin: var(--mantine-spacing-md) 0 0;
    padding: 0;
}

.step {
    display: flex;
    gap: var(--mantine-spacing-sm);
    padding: var(--mantine-spacing-md) var(--mantine-spacing-sm);
    border-radius: var(--mantine-radius-lg);

    &[aria-current] {
        background-color: var(--mantine-color-blue-0);
    }
}

.stepLink {
    color: inherit;

    &:not(:hover) {
        text-decoration: none;
    }
}
