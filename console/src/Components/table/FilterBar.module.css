.root {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.625rem;
    margin-bottom: var(--mantine-spacing-xs);

    & > :global(.mantine-Select-root) {
        flex: 0 1 10.5rem;

        @media (width < 48em) {
            flex: 1 1 9rem;

            & input {
                padding-inline: 0.5rem 1.5rem;
            }
        }
    }
}
