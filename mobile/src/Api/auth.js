import Joi from "joi";
import { sendRequest } from "./httpClient.js";

const namedRecordSchema = Joi.object({ id: Joi.string(), code: Joi.string(), name: Joi.string() });

const refreshResponseSchema = Joi.object({ session_token: Joi.string() });

const activationResponseSchema = refreshResponseSchema.keys({
    refresh_token: Joi.string(),
    salesperson: namedRecordSchema,
    distributor: namedRecordSchema,
    last_order_number: Joi.string().allow(null),
});

export const postActivation = (http, data) =>
    sendRequest(http, { method: "post", url: "/auth/activate", data }, activationResponseSchema);

export const postRefresh = (http, data) =>
    sendRequest(http, { method: "post", url: "/auth/refresh", data }, refreshResponseSchema);

const SIGN_OUT_TIMEOUT_MS = 5000;

export const postSignOut = http =>
    sendRequest(
        http,
        { method: "post", url: "/auth/sign-out", data: {}, timeout: SIGN_OUT_TIMEOUT_MS },
        Joi.any(),
    );
