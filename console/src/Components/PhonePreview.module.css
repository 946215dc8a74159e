.layout {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: var(--mantine-spacing-lg);
}

.fields {
    display: flex;
    flex: 1 1 20rem;
    flex-direction: column;
    gap: var(--mantine-spacing-md);
    min-width: 0;
}

.preview {
    flex: 0 1 23.25rem;
    min-width: 0;
    margin: 0;
}

.device {
    display: flex;
    flex-direction: column;
    height: 34rem;
    overflow: hidden;
    border: 0.375rem solid var(--mantine-color-gray-9);
    border-radius: 1.75rem;
    background-color: var(--mantine-color-gray-0);
}

.statusBar,
.header {
    display: flex;
    align-items: center;
    background-color: var(--mantine-color-blue-6);
    color: var(--mantine-color-white);
}

.statusBar {
    justify-content: flex-end;
    gap: 0.25rem;
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md) 0;
}

.header {
    gap: var(--mantine-spacing-sm);
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
    font-size: var(--mantine-font-size-lg);
    font-weight: 600;
}

.content {
    flex: 1;
    padding: var(--mantine-spacing-md);
    overflow-y: auto;
    overflow-wrap: anywhere;
    outline-offset: -2px;
}
