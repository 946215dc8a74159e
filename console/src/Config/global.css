@media screen {
    body {
        background-color: var(--mantine-color-gray-0);
    }
}

@media print {
    .screen-only {
        display: none !important;
    }
}
