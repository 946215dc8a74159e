import { ApiError, ERROR_CATALOGUE, ErrorCode } from "@sambang/domain/errors";

/** No response arrived. The server may still have processed the request. */
export class NoConnectionError extends Error {}

/** A response that is not this API's, such as a proxy's error page or a Wi-Fi login page. */
export class UnexpectedResponseError extends Error {}

/** Converts an axios error. Only this API's own error body, with its own status, is an ApiError. */
export const convertAxiosError = ({ response, config, message }) => {
    if (!response) {
        return new NoConnectionError(`No response from ${config?.url}: ${message}`);
    }
    const { status, data } = response;
    if (ERROR_CATALOGUE[data?.code]?.status === status && typeof data.message === "string") {
        return Object.assign(new ApiError(data.code, data), { requestConfig: config });
    }
    return new UnexpectedResponseError(`Unexpected status ${status} from ${config.url}`);
};

export const isSessionRefusal = ({ code }) =>
    code === ErrorCode.SESSION_EXPIRED ||
    code === ErrorCode.DEVICE_MISMATCH ||
    code === ErrorCode.SALESPERSON_DISABLED;
