import { fileURLToPath } from "node:url";
import { build } from "vite";

// The IPC channel closes however the launcher ends, which can be before the imports have loaded.
process.on("disconnect", () => process.exit());
if (!process.connected) {
    process.exit();
}

// The server serves these files as it does in production, with the same Content-Security-Policy.
const watcher = await build({
    configFile: fileURLToPath(new URL("../../console/vite.config.js", import.meta.url)),
    logLevel: "error",
    build: { watch: {}, sourcemap: true },
});

watcher.on("event", ({ code }) => {
    if (code === "END") {
        process.send("built");
    }
});
