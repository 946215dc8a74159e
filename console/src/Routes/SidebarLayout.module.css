.sidebar,
.topBar {
    display: none;
}

.content {
    outline: none;
}

.skipLink {
    position: fixed;
    top: var(--mantine-spacing-xs);
    left: var(--mantine-spacing-xs);
    z-index: var(--mantine-z-index-max);
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    border-radius: var(--mantine-radius-md);
    background-color: var(--mantine-color-white);
    color: var(--mantine-color-anchor);

    &:not(:focus) {
        clip-path: inset(50%);
    }
}

@media screen and (width >= 62em) {
    .sidebar {
        position: fixed;
        inset: 0 auto 0 0;
        display: block;
        width: 14rem;
    }

    .content {
        margin-left: 14rem;
        padding: var(--mantine-spacing-lg) 1.75rem;
    }
}

@media screen and (width < 62em) {
    .topBar {
        position: sticky;
        top: 0;
        z-index: var(--mantine-z-index-app);
        display: flex;
        align-items: center;
        gap: 0.25rem;
        padding: 0.375rem;
        background-color: var(--mantine-color-blue-7);

        & :focus-visible {
            outline-color: var(--brand-accent);
        }
    }

    .content {
        padding: var(--mantine-spacing-md) var(--mantine-spacing-sm);
    }
}
