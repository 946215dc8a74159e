.dropzone {
    border: 2px dashed var(--mantine-color-blue-2);

    &[data-accept] {
        border-color: var(--mantine-color-blue-6);
    }
}

.columnGrid {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--mantine-spacing-xs);
    margin-top: -0.375rem;
}

.columnGrid .columnInput {
    padding-left: 0.625rem;
    font-size: var(--mantine-font-size-sm);
    text-overflow: ellipsis;

    &[data-unused] {
        color: var(--mantine-color-dimmed);
        font-weight: 400;
    }
}

.headerRowInput {
    color: var(--mantine-color-anchor);
    text-align: right;

    &:focus-visible {
        outline: 2px solid var(--mantine-color-blue-6);
    }
}

.actionBar {
    position: sticky;
    bottom: 0;
    z-index: 2;
    margin: -0.75rem -0.25rem;
    padding: 0.75rem 0.25rem;
    background-color: var(--mantine-color-gray-0);
}

/* Keeps a focused control from scrolling in under the action bar. */
:root:has(.actionBar) {
    scroll-padding-bottom: 8rem;
}

@media (width >= 48em) {
    .columnGrid {
        display: flex;
        flex-wrap: wrap;

        & > * {
            flex: auto;
            min-width: 5rem;
            max-width: 20rem;
        }
    }

    .columnInput {
        field-sizing: content;
    }
}

@media (width < 48em) {
    .previewTable tbody tr {
        grid-template-columns: 3rem 7rem minmax(0, 1fr);

        & > td:last-child {
            grid-column: 1 / -1;
        }
    }
}
