@media screen {
    /* Keeps a focused control clear of the sticky top bar, table footer and action bar. */
    html {
        scroll-padding-block: 4rem 8rem;
    }

    body {
        background-color: var(--mantine-color-gray-0);
    }
}

@media print {
    .screen-only {
        display: none !important;
    }
}
