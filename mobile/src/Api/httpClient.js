import axios from "axios";
import { convertAxiosError, UnexpectedResponseError } from "./requestErrors.js";

const IDLE_TIMEOUT_MS = 60_000;

// On iOS, axios's `timeout` counts only idle time, so an abort signal limits the total.
const TOTAL_TIMEOUT_MS = 120_000;

// Unknown fields are allowed, so that a newer server can add some.
const RESPONSE_OPTIONS = { allowUnknown: true, convert: false, presence: "required" };

/** Returns an axios instance that rejects with the errors of requestErrors.js. */
export const createHttpClient = ({ serverUrl, appVersion, httpAdapter }) => {
    const http = axios.create({
        baseURL: serverUrl,
        timeout: IDLE_TIMEOUT_MS,
        headers: { "X-App-Version": appVersion },
        adapter: httpAdapter,
    });
    http.interceptors.response.use(null, error =>
        Promise.reject(axios.isAxiosError(error) ? convertAxiosError(error) : error),
    );
    return http;
};

/** Sends the axios request `config`, and returns the body if it matches the joi `responseSchema`. */
export const sendRequest = async (http, config, responseSchema) => {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), TOTAL_TIMEOUT_MS);
    try {
        const { data } = await http.request({ ...config, signal: abortController.signal });
        const { error } = responseSchema.validate(data, RESPONSE_OPTIONS);
        if (error) {
            throw new UnexpectedResponseError(
                `Unexpected body from ${config.url}: ${error.message}`,
            );
        }
        return data;
    } finally {
        clearTimeout(timer);
    }
};
