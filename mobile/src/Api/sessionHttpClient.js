import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { postRefresh } from "./auth.js";
import { createHttpClient } from "./httpClient.js";
import { isSessionRefusal, UnexpectedResponseError } from "./requestErrors.js";

// A caller takes VALIDATION_FAILED as the refusal of its own request, and would reject its order.
const convertRefreshError = error =>
    error.code === ErrorCode.VALIDATION_FAILED
        ? new UnexpectedResponseError(`Refresh request is invalid: ${error.message}`)
        : error;

/**
 * Returns an axios instance that sends the tokens of `getSession()`, refreshes an expired session
 * token once per request, and calls `onSessionRefused(session, code)` for a coded refusal.
 */
export const createSessionHttpClient = (
    connection,
    { deviceId, getSession, onTokenRefreshed, onSessionRefused },
) => {
    const http = createHttpClient(connection);
    const refreshHttp = createHttpClient(connection);
    let refreshPromise = null;

    const refreshToken = async session => {
        const { session_token } = await postRefresh(refreshHttp, {
            refresh_token: session.refresh_token,
            device_id: deviceId,
        });
        await onTokenRefreshed(session, session_token);
    };

    /** Requests that fail together share one refresh. */
    const ensureTokenRefreshed = async expiredSession => {
        if (getSession()?.session_token === expiredSession.session_token) {
            refreshPromise ??= refreshToken(expiredSession).finally(() => {
                refreshPromise = null;
            });
            await refreshPromise;
        }
    };

    const rethrowError = async (session, error) => {
        if (isSessionRefusal(error)) {
            await onSessionRefused(session, error.code);
        }
        throw error;
    };

    http.interceptors.request.use(config => {
        const session = getSession();
        if (!session) {
            throw new ApiError(ErrorCode.SESSION_EXPIRED);
        }
        config.headers.set({
            Authorization: `Bearer ${session.session_token}`,
            "X-Device-Id": deviceId,
        });
        return { ...config, session };
    });

    http.interceptors.response.use(null, async error => {
        const { requestConfig } = error;
        if (!requestConfig) {
            throw error;
        }
        const { session, isRetry } = requestConfig;
        if (error.code !== ErrorCode.SESSION_EXPIRED || isRetry) {
            return rethrowError(session, error);
        }
        await ensureTokenRefreshed(session).catch(refreshError =>
            rethrowError(session, convertRefreshError(refreshError)),
        );
        return http.request({ ...requestConfig, isRetry: true });
    });

    return http;
};
