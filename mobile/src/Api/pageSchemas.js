import Joi from "joi";

// Rows are checked with plain functions. In an interpreter, a joi schema for each of 100,000 rows
// takes longer than the rest of First Sync.

const isText = value => typeof value === "string";
const isNumber = value => typeof value === "number";
const isTextOrNull = value => value === null || isText(value);
const isNumberOrNull = value => value === null || isNumber(value);

const isMasterDataRow = row => isText(row.id) && typeof row.active === "boolean";

const isRemovedRow = row => isText(row.id) && row.removed === true;

const isCustomerRow = row =>
    isMasterDataRow(row) &&
    [row.code, row.name, row.address, row.price_list_id].every(isText) &&
    isTextOrNull(row.phone) &&
    [row.credit_limit, row.visit_day].every(isNumberOrNull);

const isProductRow = row =>
    isMasterDataRow(row) &&
    [row.sku, row.name, row.category, row.base_unit].every(isText) &&
    isTextOrNull(row.large_unit) &&
    [row.units_per_large, row.tax_rate].every(isNumber);

const isPriceListRow = row => isMasterDataRow(row) && isText(row.name);

const isPriceItemRow = row =>
    isMasterDataRow(row) && isText(row.product_id) && isNumber(row.unit_price);

const isNewsRow = row =>
    isMasterDataRow(row) && [row.title, row.body, row.publish_date].every(isText);

const isAdRow = row =>
    isMasterDataRow(row) &&
    [row.title, row.text, row.start_date, row.end_date].every(isText) &&
    [row.link_url, row.image_path].every(isTextOrNull);

const isOrderVoidRow = row => [row.id, row.void_reason].every(isText);

const createPageSchema = isValidRow =>
    Joi.object({
        rows: Joi.array().custom((rows, helpers) =>
            rows.every(isValidRow) ? rows : helpers.error("any.invalid"),
        ),
        has_more: Joi.boolean(),
        next_since: Joi.string().allow(null),
        next_after_id: Joi.string().allow(null),
        total_count: Joi.number().optional(),
    });

export const PAGE_SCHEMAS = {
    customers: createPageSchema(row => isRemovedRow(row) || isCustomerRow(row)),
    products: createPageSchema(isProductRow),
    price_lists: createPageSchema(isPriceListRow),
    price_items: createPageSchema(isPriceItemRow),
    news: createPageSchema(isNewsRow),
    ads: createPageSchema(isAdRow),
    order_voids: createPageSchema(isOrderVoidRow),
};
