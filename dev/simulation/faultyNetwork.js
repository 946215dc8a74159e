import { ErrorCode } from "@sambang/domain/errors";
import axios from "axios";
import {
    answerRequest,
    buildErrorResponse,
    buildProxyResponse,
    LOGIN_PAGE_RESPONSE,
} from "../standIns/cannedResponses.js";
import { createNetworkError } from "../standIns/networkAdapter.js";

const MAX_DELAYED_REQUESTS = 3;

const deliverRequest = axios.getAdapter("http");

const deliverWithoutResponse = config => Promise.allSettled([deliverRequest(config)]);

/** Returns `sendRequest`, an axios adapter that applies the next network fault to each request. */
export const createFaultyNetwork = faultInjector => {
    const delayedRequests = [];

    // A delayed request arrives when later ones displace it, some 60 requests after it was sent.
    const holdRequest = async config => {
        delayedRequests.push(config);
        if (delayedRequests.length > MAX_DELAYED_REQUESTS) {
            await deliverWithoutResponse(delayedRequests.shift());
        }
    };

    const adaptersByFault = {
        none: deliverRequest,
        loseRequest: async config => {
            throw createNetworkError(config);
        },
        loseResponse: async config => {
            await deliverWithoutResponse(config);
            throw createNetworkError(config);
        },
        delayRequest: async config => {
            await holdRequest(config);
            throw createNetworkError(config);
        },
        duplicateRequest: async config => {
            await holdRequest(config);
            return deliverRequest(config);
        },
        answerServerError: config =>
            answerRequest(config, buildErrorResponse(ErrorCode.INTERNAL_ERROR)),
        answerProxyError: async config => {
            await deliverWithoutResponse(config);
            return answerRequest(config, buildProxyResponse(504));
        },
        answerLoginPage: config => answerRequest(config, LOGIN_PAGE_RESPONSE),
    };

    return {
        sendRequest: config => adaptersByFault[faultInjector.takeNetworkFault()](config),
        deliverDelayedRequests: () =>
            Promise.all(delayedRequests.splice(0).map(deliverWithoutResponse)),
    };
};
