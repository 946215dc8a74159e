import { createManualNetworkStatus } from "@sambang/dev/standIns/deviceEvents";
import { createNetworkAdapter, createNetworkError } from "@sambang/dev/standIns/networkAdapter";

/** A network with signal that drops each request for which `shouldDrop(axiosConfig)` is true. */
export const createFailingNetwork = (shouldDrop = () => false) => {
    const sendRequest = createNetworkAdapter(createManualNetworkStatus());
    const network = {
        shouldDrop,
        httpAdapter: config =>
            network.shouldDrop(config)
                ? Promise.reject(createNetworkError(config))
                : sendRequest(config),
    };
    return network;
};
