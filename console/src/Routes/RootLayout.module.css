.progress {
    position: fixed;
    top: 0;
    left: 0;
    z-index: var(--mantine-z-index-max);
    width: 0;
    height: 3px;
    background-color: var(--brand-accent);
    animation: advance 4s 100ms ease-out forwards;
}

@keyframes advance {
    to {
        width: 90%;
    }
}
