import { ErrorCode } from "@sambang/domain/errors";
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

// An empty value means "no filter", which the server expects as an absent parameter.
export const buildUrl = (path, params = {}) => {
    const url = new URL(`/admin${path}`, window.location.origin);
    url.search = new URLSearchParams(
        Object.entries(params).filter(([, value]) => (value ?? "") !== ""),
    );
    return url.href;
};

const encodeBody = body =>
    body === undefined || body instanceof FormData
        ? { body }
        : { body: JSON.stringify(body), headers: { "content-type": "application/json" } };

/** Throws the RequestError for `errorBody`, which has a `code` only when it comes from the server. */
export const handleFailure = (errorBody, cause) => {
    if (errorBody?.code === ErrorCode.SESSION_EXPIRED) {
        markSessionExpired();
    }
    throw new RequestError(errorBody?.code ? errorBody : CONNECTION_FAILURE, { cause });
};

const readJson = response => response.json();

const sendRequest = async (
    method,
    path,
    body,
    { params, timeout = REQUEST_TIMEOUT_MS, readResponse = readJson } = {},
) => {
    let errorBody;
    try {
        const response = await fetch(buildUrl(path, params), {
            method,
            signal: AbortSignal.timeout(timeout),
            ...encodeBody(body),
        });
        if (response.ok) {
            return await readResponse(response);
        }
        errorBody = await response.json();
    } catch (error) {
        return handleFailure(undefined, error);
    }
    return handleFailure(errorBody);
};

/**
 * Each method takes a path below `/admin`, returns the response body, and throws RequestError.
 * `options` is `{ params, timeout, readResponse }`.
 */
export const api = {
    get: (path, params, options) => sendRequest("GET", path, undefined, { params, ...options }),
    post: (path, body, options) => sendRequest("POST", path, body, options),
    put: (path, body, options) => sendRequest("PUT", path, body, options),
    patch: (path, body) => sendRequest("PATCH", path, body),
    delete: path => sendRequest("DELETE", path),
};
