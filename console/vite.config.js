import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
    root: import.meta.dirname,
    base: "/console/",
    plugins: [react()],
    build: {
        rolldownOptions: {
            // React changes less often than the app, so its chunk stays cached across upgrades.
            output: {
                codeSplitting: {
                    groups: [{ name: "react", test: /node_modules[\\/]react(-dom)?[\\/]/ }],
                },
            },
        },
    },
});
