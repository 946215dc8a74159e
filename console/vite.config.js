import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// Automatic splitting cuts the code that every page needs into many chunks, which compress worse.
const CHUNK_GROUPS = [
    { name: "react", test: /node_modules[\\/]react(-dom)?[\\/]/ },
    { name: "shell", tags: ["$initial"] },
];

export default defineConfig({
    root: import.meta.dirname,
    base: "/console/",
    plugins: [react()],
    build: { rolldownOptions: { output: { codeSplitting: { groups: CHUNK_GROUPS } } } },
});
