.banner {
    display: flex;
    align-items: center;
    gap: var(--mantine-spacing-xs);
    min-height: 3.5rem;
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
    background-color: color-mix(in srgb, var(--brand-accent) 17%, var(--mantine-color-white));
}

.adLabel {
    padding: 0.125rem var(--mantine-spacing-xs);
    border-radius: var(--mantine-radius-xl);
    background-color: var(--brand-accent);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
}

.bannerText {
    flex: 1;
    min-width: 0;
}

.image {
    width: 2.5rem;
    height: 2.5rem;
    border-radius: var(--mantine-radius-md);
    object-fit: cover;
}

.tabBar {
    display: flex;
    padding-block: var(--mantine-spacing-xs);
    border-top: 1px solid var(--mantine-color-gray-3);
    background-color: var(--mantine-color-white);
}

.tab {
    display: grid;
    flex: 1;
    justify-items: center;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);

    &:first-child {
        color: var(--mantine-color-anchor);
    }
}
