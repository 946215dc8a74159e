const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Metro sees only these directories besides mobile/, so the app cannot import another workspace.
    watchFolders: [path.join(__dirname, "../node_modules"), path.join(__dirname, "../domain")],
});
