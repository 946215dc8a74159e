import { MAX_HISTORY_CUSTOMER_IDS } from "@sambang/domain/limits";
import { datetimeField, idField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import Joi from "joi";
import { getCustomerHistory } from "./customerHistoryQueries.js";
import { pullEntityPage } from "./pullEntityPage.js";
import { recordSync } from "./recordSync.js";
import { SYNC_ENTITIES } from "./syncEntities.js";

const CURRENCY = "IDR";
const CONFIG_ENTITY = "config";

const appVersionField = Joi.string()
    .pattern(/^[\w.+-]{1,32}$/)
    .default(null)
    .failover(null);

const pullQuerySchema = Joi.object({
    entity: Joi.valid(...Object.keys(SYNC_ENTITIES), CONFIG_ENTITY).required(),
    since: datetimeField.empty(""),
    after_id: idField.empty(""),
    price_list_id: idField,
})
    .with("after_id", "since")
    .unknown();

const historyQuerySchema = Joi.object({ customer_ids: Joi.string().required() }).unknown();

const customerIdsSchema = Joi.object({
    customer_ids: Joi.array().items(idField).max(MAX_HISTORY_CUSTOMER_IDS),
});

const parseCustomerIds = query => {
    const customer_ids = parseInput(historyQuerySchema, query).customer_ids.split(",");
    return parseInput(customerIdsSchema, { customer_ids }).customer_ids;
};

export const registerSyncRoutes = async app => {
    const getConfig = async request => {
        const appVersion = Joi.attempt(request.headers["x-app-version"], appVersionField);
        const versions = await recordSync(app.database, request.phone, appVersion);
        return { min_version: app.settings.minAppVersion, currency: CURRENCY, ...versions };
    };

    app.get("/config", getConfig);

    app.get("/sync", async request => {
        const query = parseInput(pullQuerySchema, request.query);
        if (query.entity === CONFIG_ENTITY) {
            const config = await getConfig(request);
            return {
                rows: [config],
                has_more: false,
                next_since: config.data_version,
                next_after_id: null,
                total_count: 1,
            };
        }
        return pullEntityPage(app.database, request.phone, query);
    });

    app.get("/customer-history", async request =>
        getCustomerHistory(app.database, request.phone, parseCustomerIds(request.query)),
    );
};
