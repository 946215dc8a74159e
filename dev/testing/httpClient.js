const encodeBody = body => {
    if (body === undefined || body instanceof FormData) {
        return { payload: body, contentHeaders: {} };
    }
    return {
        payload: JSON.stringify(body),
        contentHeaders: { "content-type": "application/json" },
    };
};

const decodeBody = async response =>
    response.headers.get("content-type")?.includes("application/json")
        ? response.json()
        : Buffer.from(await response.arrayBuffer());

/**
 * `send` returns `{ status, headers, body }` for any status. The other methods return the body, and
 * for an error status throw an Error with the response's `status`, `code`, `message` and `fields`.
 */
export const createHttpClient = (serverUrl, defaultHeaders = {}) => {
    const sendRequest = async (method, path, body, headers) => {
        const { payload, contentHeaders } = encodeBody(body);
        const response = await fetch(serverUrl + path, {
            method,
            body: payload,
            headers: { ...defaultHeaders, ...contentHeaders, ...headers },
            redirect: "manual",
        });
        return {
            status: response.status,
            headers: response.headers,
            body: await decodeBody(response),
        };
    };

    const requestBody = async (method, path, body) => {
        const { status, body: responseBody } = await sendRequest(method, path, body);
        if (status >= 400) {
            const error = new Error(
                `${method} ${path} returned ${status}: ${responseBody.message}`,
            );
            throw Object.assign(error, { status }, responseBody);
        }
        return responseBody;
    };

    return {
        headers: defaultHeaders,
        send: sendRequest,
        get: (path, query) =>
            requestBody("GET", query ? `${path}?${new URLSearchParams(query)}` : path),
        post: (path, body) => requestBody("POST", path, body),
        put: (path, body) => requestBody("PUT", path, body),
        patch: (path, body) => requestBody("PATCH", path, body),
        delete: path => requestBody("DELETE", path),
    };
};
