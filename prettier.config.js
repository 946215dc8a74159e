export default {
    arrowParens: "avoid",
    printWidth: 100,
    // Also keeps wide Markdown tables unpadded.
    proseWrap: "never",
    tabWidth: 4,
    trailingComma: "all",
};
