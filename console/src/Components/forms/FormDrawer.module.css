.content,
.body,
.form {
    display: flex;
    flex-direction: column;
}

.header {
    padding-block: var(--mantine-spacing-md);
    border-bottom: 1px solid var(--mantine-color-gray-3);
}

.body,
.form {
    flex: 1;
    min-height: 0;
    padding: 0;
}

.fields {
    flex: 1;
    padding: var(--mantine-spacing-lg);
    overflow-y: auto;

    & > * {
        flex-shrink: 0;
    }
}

.footer {
    padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
    border-top: 1px solid var(--mantine-color-gray-3);
}
