/** A decorative icon. `path` comes from `@mdi/js`. */
export const Icon = ({ path, size = 20, ...svgProps }) => (
    <svg
        viewBox="0 0 24 24"
        width={size}
        height={size}
        fill="currentColor"
        aria-hidden
        style={{ flexShrink: 0 }}
        {...svgProps}
    >
        <path d={path} />
    </svg>
);
