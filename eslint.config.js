import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import importPlugin, { createNodeResolver } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

const TEST_FILES = ["**/__tests__/**"];

/** Builds an `import-x/no-restricted-paths` zone in which `target` may import none of `from`. */
const forbidImports = (target, from) => ({ target, from });

const forbidPhoneImports = (layer, forbiddenLayers) =>
    forbidImports(
        `mobile/src/${layer}`,
        forbiddenLayers.map(forbiddenLayer => `mobile/src/${forbiddenLayer}`),
    );

const PHONE_UI_LAYERS = ["Routes", "Screens", "Components", "Hooks"];

const IMPORT_ZONES = [
    forbidImports("domain", ["mobile", "server", "console", "dev", "e2e"]),
    forbidImports("mobile", ["server", "console", "dev", "e2e"]),
    forbidImports("server", ["mobile", "console", "dev", "e2e"]),
    forbidImports("console", ["mobile", "server", "dev", "e2e"]),
    forbidPhoneImports("Routes", ["Api", "Storage"]),
    forbidPhoneImports("Screens", ["Routes", "Api", "Storage"]),
    forbidPhoneImports("Components", ["Routes", "Screens", "Api", "Storage"]),
    forbidPhoneImports("Hooks", ["Routes", "Screens", "Api", "Storage"]),
    forbidPhoneImports("Sync", [...PHONE_UI_LAYERS, "Storage"]),
    forbidPhoneImports("Stores", [...PHONE_UI_LAYERS, "Sync", "Api"]),
    forbidPhoneImports("Storage", [...PHONE_UI_LAYERS, "Sync", "Api", "Stores"]),
    forbidPhoneImports("Api", [...PHONE_UI_LAYERS, "Sync", "Stores", "Storage"]),
];

const HERMES_MESSAGE = "Hermes does not implement it.";

export default defineConfig([
    globalIgnores(["**/dist/", "**/build/", "**/test-results/", "mobile/android/", "mobile/ios/"]),
    {
        files: ["**/*.{js,jsx,cjs}"],
        extends: [js.configs.recommended],
        plugins: { "import-x": importPlugin },
        settings: { "import-x/resolver-next": [createNodeResolver()] },
        rules: {
            curly: "error",
            eqeqeq: "error",
            "no-nested-ternary": "error",
            "no-shadow": "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "object-shorthand": "error",
            "prefer-const": "error",
            "import-x/no-duplicates": "error",
            "import-x/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
        },
    },
    {
        files: ["**/*.{js,jsx,cjs}"],
        ignores: TEST_FILES,
        rules: {
            "import-x/no-restricted-paths": [
                "error",
                { basePath: import.meta.dirname, zones: IMPORT_ZONES },
            ],
        },
    },
    {
        files: ["**/*.{js,jsx,cjs}"],
        ignores: ["domain/src/**", "mobile/src/**", "mobile/index.js", "console/src/**"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["console/src/**", "dev/preview/**", "dev/screenshots/**", "e2e/console/**"],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ["mobile/__tests__/**", "e2e/phone/**"],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ["**/*.jsx", "mobile/index.js", "mobile/src/**/*.js", "console/src/**/*.js"],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat["jsx-runtime"],
            reactHooks.configs.flat.recommended,
        ],
        settings: { react: { version: "detect" } },
        // React 19 ignores propTypes.
        rules: { "react/prop-types": "off" },
    },
    {
        files: ["mobile/index.js", "mobile/src/**"],
        plugins: { "react-native": reactNative },
        languageOptions: { globals: globals["react-native"] },
        rules: {
            "react-native/no-color-literals": "error",
            "react-native/no-inline-styles": "error",
            "react-native/no-single-element-style-arrays": "error",
            "react-native/no-unused-styles": "error",
        },
    },
    {
        files: ["mobile/src/{Api,Storage,Stores,Sync}/**", "mobile/src/create*.js"],
        rules: {
            "no-restricted-imports": ["error", { patterns: ["react-native*", "@react-native*"] }],
        },
    },
    {
        files: ["mobile/index.js", "mobile/src/**", "domain/src/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                { name: "TextDecoder", message: HERMES_MESSAGE },
                { name: "structuredClone", message: HERMES_MESSAGE },
            ],
            "no-restricted-properties": [
                "error",
                { property: "toSorted", message: HERMES_MESSAGE },
                { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
                { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
            ],
        },
    },
]);
