/** Maps the `tone` prop of StatusBadge and Notice to a theme color. */
export const TONE_COLORS = {
    neutral: "gray",
    info: "blue",
    success: "green",
    warning: "orange",
    error: "red",
};
