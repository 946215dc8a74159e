.toolbar {
    position: sticky;
    top: 0;
    z-index: var(--mantine-z-index-app);
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
    background-color: var(--mantine-color-white);
    box-shadow: var(--mantine-shadow-xs);
}

.sheet {
    overflow-wrap: break-word;

    & > * + * {
        margin-top: var(--mantine-spacing-md);
    }
}

.heading {
    padding-bottom: var(--mantine-spacing-sm);
    border-bottom: 2px solid var(--mantine-color-text);
}

@media screen {
    .sheets {
        max-width: 305mm;
        margin-inline: auto;
        padding: var(--mantine-spacing-lg) var(--mantine-spacing-sm);
    }

    .sheet {
        max-width: 210mm;
        margin: 0 auto var(--mantine-spacing-lg);
        padding: min(14mm, 4vw);
        background-color: var(--mantine-color-white);
        box-shadow: var(--mantine-shadow-xs);

        [data-landscape="true"] > & {
            max-width: 297mm;
        }
    }
}

@media screen and (width < 36em) {
    .options {
        order: 1;
        width: 100%;
    }
}

@media print {
    .sheet {
        --mantine-color-anchor: var(--mantine-color-text);
        --mantine-font-size-xs: 8pt;
        --mantine-font-size-sm: 9pt;

        & + & {
            break-before: page;
        }

        & tr {
            height: auto;
            break-inside: avoid;
        }

        & td {
            padding-block: 0.1875rem;
        }
    }
}
