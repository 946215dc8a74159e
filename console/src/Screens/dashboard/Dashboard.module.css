.sections,
.figures,
.charts {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--mantine-spacing-md);

    @media (width < 48em) {
        gap: var(--mantine-spacing-sm);
    }
}

.sections[aria-busy="true"] {
    opacity: 0.5;
    transition: opacity 150ms 300ms;
}

.figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
}

@media (width >= 75em) {
    .figures {
        /* The first column grows to keep a month's order value on one line. */
        grid-template-columns: minmax(max-content, 1fr) repeat(3, minmax(0, 1fr));
    }

    .charts {
        grid-template-columns: minmax(0, 1.9fr) minmax(0, 1fr);
    }
}

.figureLink {
    display: block;
    padding-block: 0.125rem;
    color: inherit;
    text-decoration: none;

    &:hover {
        color: var(--mantine-color-anchor);
        text-decoration: underline;
    }
}
