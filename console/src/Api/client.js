import { ErrorCode } from "@sambang/domain/errors";
import axios from "axios";
import { markSessionExpired } from "./queryClient.js";

const REQUEST_TIMEOUT_MS = 30_000;
export const FILE_TRANSFER_TIMEOUT_MS = 5 * 60_000;

const CONNECTION_FAILURE = {
    code: "NO_CONNECTION",
    message: "Cannot reach the server. Check your connection and try again.",
};

/** A failed request. `message` is fit to show, and `fields` maps field paths to messages. */
export class RequestError extends Error {
    constructor({ code, message, fields }, options) {
        super(message, options);
        this.name = "RequestError";
        this.code = code;
        this.fields = fields;
    }
}

const readErrorBody = async response => {
    if (!response?.headers["content-type"]?.includes("application/json")) {
        return undefined;
    }
    return response.data instanceof Blob ? JSON.parse(await response.data.text()) : response.data;
};

export const httpClient = axios.create({ baseURL: "/admin", timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.response.use(undefined, async error => {
    const body = await readErrorBody(error.response);
    if (body?.code === ErrorCode.SESSION_EXPIRED) {
        markSessionExpired();
    }
    // A response without a code comes from a proxy, not from the server.
    throw new RequestError(body?.code ? body : CONNECTION_FAILURE, { cause: error });
});

const requestBody = async config => (await httpClient.request(config)).data;

/** An empty value means "no filter", which the server expects as an absent parameter. */
export const omitEmptyParams = (params = {}) =>
    Object.fromEntries(Object.entries(params).filter(([, value]) => value !== ""));

/** Each method takes a path below `/admin`, returns the response body, and throws RequestError. */
export const api = {
    get: (url, params) => requestBody({ url, params: omitEmptyParams(params) }),
    post: (url, data = {}, config) => requestBody({ method: "POST", url, data, ...config }),
    put: (url, data, config) => requestBody({ method: "PUT", url, data, ...config }),
    patch: (url, data) => requestBody({ method: "PATCH", url, data }),
    delete: url => requestBody({ method: "DELETE", url }),
};
