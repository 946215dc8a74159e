// These packages ship only ES modules or JSX, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
    "react-native",
    "@react-native",
    "@react-navigation",
    "@shopify/flash-list",
];

module.exports = {
    preset: "@react-native/jest-preset",
    testMatch: ["**/*.test.{js,jsx}"],
    transform: {
        "\\.[jt]sx?$": ["babel-jest", { configFile: require.resolve("./babel.config.cjs") }],
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    // Without its measurements, FlashList mounts every row.
    setupFiles: [require.resolve("@shopify/flash-list/jestSetup.js")],
};
