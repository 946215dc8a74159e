import { idField } from "@sambang/domain/schemas/fields";
import { parseInput } from "@sambang/domain/validation";
import { VISIT_DAY_NAMES } from "@sambang/domain/visits";
import Big from "big.js";
import Joi from "joi";
import { sendSpreadsheet, spreadsheetFormatFields } from "../exports/sendSpreadsheet.js";
import {
    listAllCustomers,
    listAllProducts,
    listPriceSheetRows,
    listPriceTemplateRows,
} from "./importQueries.js";

const PRODUCT_COLUMNS = [
    { name: "sku", type: "text" },
    { name: "name", type: "text", width: 40 },
    { name: "category", type: "text" },
    { name: "base_unit", type: "text", width: 12 },
    { name: "large_unit", type: "text", width: 12 },
    { name: "units_per_large", type: "number" },
    { name: "tax_rate", type: "text", width: 10 },
    { name: "active", type: "text", width: 10 },
];

const CUSTOMER_COLUMNS = [
    { name: "code", type: "text" },
    { name: "name", type: "text", width: 32 },
    { name: "address", type: "text", width: 48 },
    { name: "phone", type: "text" },
    { name: "price_list", type: "text" },
    { name: "credit_limit", type: "number" },
    { name: "visit_day", type: "text", width: 12 },
    { name: "salesperson_code", type: "text" },
    { name: "active", type: "text", width: 10 },
];

// The import ignores product_name, which is there for the person who edits the prices.
const PRICE_COLUMNS = [
    { name: "price_list", type: "text" },
    { name: "sku", type: "text" },
    { name: "unit_price", type: "number" },
    { name: "product_name", type: "text", width: 40 },
];

const formatSchema = Joi.object(spreadsheetFormatFields);
const priceDownloadSchema = formatSchema.keys({ price_list_id: idField });

const formatBoolean = value => (value ? "yes" : "no");

const buildProductRow = product => ({
    ...product,
    tax_rate: `${new Big(product.tax_rate).times(100)}%`,
    active: formatBoolean(product.active),
});

const buildCustomerRow = customer => ({
    ...customer,
    visit_day: VISIT_DAY_NAMES[customer.visit_day],
    active: formatBoolean(customer.active),
});

const buildPriceRow = price => ({ ...price, unit_price: price.unit_price ?? "-" });

export const registerDownloadRoutes = async app => {
    app.get("/downloads/products", async (request, reply) => {
        const fileFormat = parseInput(formatSchema, request.query);
        const products = await listAllProducts(app.database, request.distributor.id);
        return sendSpreadsheet(reply, {
            ...fileFormat,
            fileName: "products",
            columns: PRODUCT_COLUMNS,
            rows: products.map(buildProductRow),
        });
    });

    app.get("/downloads/customers", async (request, reply) => {
        const fileFormat = parseInput(formatSchema, request.query);
        const customers = await listAllCustomers(app.database, request.distributor.id);
        return sendSpreadsheet(reply, {
            ...fileFormat,
            fileName: "customers",
            columns: CUSTOMER_COLUMNS,
            rows: customers.map(buildCustomerRow),
        });
    });

    app.get("/downloads/price-items", async (request, reply) => {
        const { price_list_id, ...fileFormat } = parseInput(priceDownloadSchema, request.query);
        const prices = price_list_id
            ? await listPriceTemplateRows(app.database, request.distributor.id, price_list_id)
            : await listPriceSheetRows(app.database, request.distributor.id);
        return sendSpreadsheet(reply, {
            ...fileFormat,
            fileName: "prices",
            columns: PRICE_COLUMNS,
            rows: prices.map(buildPriceRow),
        });
    });
};
