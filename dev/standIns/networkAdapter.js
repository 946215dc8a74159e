import axios, { AxiosError } from "axios";

export const createNetworkError = config =>
    new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

/** An axios adapter that reaches the server only while `networkStatus` is connected. */
export const createNetworkAdapter = networkStatus => async config => {
    if (!networkStatus.isConnected()) {
        throw createNetworkError(config);
    }
    return axios.getAdapter("fetch", config)(config);
};
