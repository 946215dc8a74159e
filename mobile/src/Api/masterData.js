import Joi from "joi";
import { sendRequest } from "./httpClient.js";

const text = Joi.string().allow("");
const nullableText = text.allow(null);
const number = Joi.number();
const nullableNumber = number.allow(null);

const createRowSchema = fields => Joi.object({ id: text, active: Joi.boolean(), ...fields });

const createPageSchema = (...rowSchemas) =>
    Joi.object({
        rows: Joi.array().items(...rowSchemas),
        has_more: Joi.boolean(),
        next_since: nullableText,
        next_after_id: nullableText,
        total_count: number.optional(),
    });

const PAGE_SCHEMAS = {
    customers: createPageSchema(
        createRowSchema({
            code: text,
            name: text,
            address: text,
            phone: nullableText,
            price_list_id: text,
            credit_limit: nullableNumber,
            visit_day: nullableNumber,
        }),
        Joi.object({ id: text, removed: Joi.valid(true) }),
    ),
    products: createPageSchema(
        createRowSchema({
            sku: text,
            name: text,
            category: text,
            base_unit: text,
            large_unit: nullableText,
            units_per_large: number,
            tax_rate: number,
        }),
    ),
    price_lists: createPageSchema(createRowSchema({ name: text })),
    price_items: createPageSchema(createRowSchema({ product_id: text, unit_price: number })),
    news: createPageSchema(createRowSchema({ title: text, body: text, publish_date: text })),
    ads: createPageSchema(
        createRowSchema({
            title: text,
            text,
            link_url: nullableText,
            image_path: nullableText,
            start_date: text,
            end_date: text,
        }),
    ),
    order_voids: createPageSchema(Joi.object({ id: text, void_reason: text })),
};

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
            grand_total: number,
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
