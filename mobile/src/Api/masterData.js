import Joi from "joi";
import { sendRequest } from "./httpClient.js";
import { PAGE_SCHEMAS } from "./pageSchemas.js";

const text = Joi.string();

const configSchema = Joi.object({
    min_version: Joi.string().pattern(/^\d+\.\d+\.\d+$/),
    data_version: text,
    data_epoch: text,
});

const historySchema = Joi.object({
    orders: Joi.array().items(
        Joi.object({
            id: text,
            customer_id: text,
            number: text,
            submitted_at: text,
            grand_total: Joi.number(),
            lines: Joi.array(),
        }),
    ),
    last_visits: Joi.array().items(Joi.object({ id: text, customer_id: text, check_in_at: text })),
});

export const getConfig = http => sendRequest(http, { url: "/config" }, configSchema);

export const getEntityPage = (http, params) =>
    sendRequest(http, { url: "/sync", params }, PAGE_SCHEMAS[params.entity]);

export const getCustomerHistory = (http, customerIds) =>
    sendRequest(
        http,
        { url: "/customer-history", params: { customer_ids: customerIds.join(",") } },
        historySchema,
    );
