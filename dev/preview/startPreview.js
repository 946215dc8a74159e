import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import { createServer } from "vite";
import { API_PATH } from "./apiPath.js";

// `.web.js` selects the web builds that libraries ship themselves.
const EXTENSIONS = [".web.js", ".mjs", ".js", ".jsx", ".json"];

/** Serves the phone app to a browser, with its API calls proxied to `serverUrl`. */
export const startPreview = async ({ serverUrl, port = 0 }) => {
    const viteServer = await createServer({
        configFile: false,
        root: fileURLToPath(new URL(".", import.meta.url)),
        logLevel: "warn",
        plugins: [react()],
        define: { global: "globalThis", __DEV__: "true" },
        resolve: { alias: { "react-native": "react-native-web" }, extensions: EXTENSIONS },
        optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
        server: {
            host: "127.0.0.1",
            port,
            // IndexedDB is per origin, so another port would be another phone.
            strictPort: true,
            proxy: {
                [`${API_PATH}/`]: {
                    target: serverUrl,
                    rewrite: path => path.slice(API_PATH.length),
                },
            },
        },
    });
    await viteServer.listen();
    return {
        url: new URL(viteServer.resolvedUrls.local[0]).origin,
        stop: () => viteServer.close(),
    };
};
