.totals {
    display: grid;
    grid-template-columns: auto auto;
    justify-content: end;
    gap: 0.25rem 3rem;
    margin: 0;
    padding: var(--mantine-spacing-sm) 0.625rem 0;
    border-top: 1px solid var(--mantine-color-gray-3);
    font-size: var(--mantine-font-size-sm);
    break-inside: avoid;

    & dt {
        color: var(--mantine-color-dimmed);
    }

    & dd {
        margin: 0;
        text-align: right;
    }

    & .grandTotal {
        color: inherit;
        font-size: var(--mantine-font-size-lg);
        font-weight: 600;
    }

    @media screen and (width < 48em) {
        justify-content: space-between;
        column-gap: var(--mantine-spacing-md);
        padding-inline: 0;
    }
}
