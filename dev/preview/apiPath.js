/** The path under which the preview proxies the server, which allows no cross-origin calls. */
export const API_PATH = "/api";
