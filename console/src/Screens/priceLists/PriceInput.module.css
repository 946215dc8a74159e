.root {
    @media (width >= 48em) {
        margin-block: -0.25rem;
    }
}

.input {
    text-align: right;

    [data-changed] & {
        background-color: var(--mantine-color-orange-0);
        font-weight: 600;

        &::placeholder {
            color: var(--mantine-color-dimmed);
        }
    }
}

.error {
    white-space: normal;
}
