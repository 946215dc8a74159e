.scrollArea {
    position: relative;
    overflow-x: auto;
}

.table[aria-busy="true"] tbody {
    opacity: 0.5;
    transition: opacity 150ms 300ms;
}

.row:has(.selectionCell :checked) {
    background-color: var(--mantine-color-blue-0);
}

.clickableRow {
    cursor: pointer;

    @media (hover: hover) {
        &:hover {
            background-color: var(--mantine-color-gray-0);
        }
    }
}

.primaryCell,
.detailCell {
    max-width: 24rem;
    overflow-wrap: break-word;
}

.selectionCell,
.actionsCell {
    width: 1px;
    padding: 0;
    white-space: nowrap;
}

.checkboxTarget {
    display: block;
    padding: 0.625rem;
    cursor: pointer;
}

.sortButton {
    display: inline-flex;
    align-items: center;
    gap: 0.125rem;
    min-height: 1.5rem;
    font: inherit;

    &:hover,
    [aria-sort] > & {
        color: var(--mantine-color-text);
    }
}

.footer {
    margin-bottom: calc(-1 * var(--mantine-spacing-md));
    padding-block: var(--mantine-spacing-xs);
    background-color: var(--mantine-color-white);
    border-top: 1px solid var(--mantine-color-gray-1);

    @media screen and (width >= 48em) {
        position: sticky;
        bottom: 0;
        z-index: 1;
    }

    & button:disabled {
        background: none;
        color: var(--mantine-color-gray-4);
    }
}

@media print, (width >= 48em) {
    .row {
        height: 2.6875rem;
    }

    .headerRow > [scope="col"] {
        width: var(--column-width);
    }

    .table [data-align="right"] {
        text-align: right;
        white-space: nowrap;

        & + :not([data-align="right"]) {
            padding-left: var(--mantine-spacing-lg);
        }
    }

    .noWrapCell {
        white-space: nowrap;
    }
}

@media screen and (width < 48em) {
    .scrollArea {
        overflow-x: visible;
    }

    .sortButton {
        min-height: 2.75rem;
    }

    .table,
    .table > * {
        display: block;
    }

    .headerRow {
        display: flex;
        align-items: center;
        column-gap: 0.375rem;
        overflow-x: auto;

        & > th {
            padding: 0;
        }

        & > th:not(:has(button, input)) {
            display: none;
        }
    }

    .row {
        position: relative;
        display: grid;
        grid-template-columns: repeat(2, minmax(0, 1fr));
        gap: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
        padding-block: var(--mantine-spacing-sm);

        &:has(.selectionCell) {
            padding-left: 2.5rem;
        }

        &:has(.actionsCell) .primaryCell {
            padding-right: 2.75rem;
        }

        & > .selectionCell {
            position: absolute;
            top: 0.25rem;
            left: 0;
        }
    }

    .primaryCell {
        grid-column: 1 / -1;
        order: -1;
        padding: 0;
        font-size: var(--mantine-font-size-md);
    }

    .detailCell {
        padding: 0;

        &::before {
            content: attr(data-label);
            display: block;
            color: var(--mantine-color-dimmed);
            font-size: var(--mantine-font-size-xs);
        }
    }

    .desktopCell,
    .detailCell:empty {
        display: none;
    }

    .selectionCell,
    .actionsCell {
        width: auto;
    }

    .actionsCell {
        position: absolute;
        top: 0.25rem;
        right: 0;
    }
}
