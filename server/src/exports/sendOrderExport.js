import { Readable } from "node:stream";
import { allocateLineTaxes } from "@sambang/domain/totals";
import { assertWorkbookRowCount } from "./buildWorkbook.js";
import { countExportLines, readOrderPages } from "./orderExportQueries.js";
import { sendSpreadsheet } from "./sendSpreadsheet.js";

const EXPORT_COLUMNS = [
    { name: "order_reference", type: "text", width: 24 },
    { name: "order_number", type: "text" },
    { name: "customer_code", type: "text" },
    { name: "sku", type: "text" },
    { name: "qty_base", type: "number", width: 10 },
    { name: "line_total", type: "number" },
    { name: "order_date", type: "text", width: 12 },
    { name: "salesperson_code", type: "text" },
    { name: "customer_name", type: "text", width: 32 },
    { name: "product_name", type: "text", width: 32 },
    { name: "base_unit", type: "text", width: 10 },
    { name: "unit_price", type: "number", width: 12 },
    { name: "discount_pct", type: "number", width: 14 },
    { name: "tax_rate", type: "number", width: 10 },
    { name: "line_tax", type: "number" },
    { name: "flags", type: "text", width: 24 },
    { name: "visit_note", type: "text", width: 40 },
];

const buildExportRow = (order, line, line_tax) => ({
    order_reference: order.order_reference,
    order_number: order.number,
    order_date: order.order_date,
    customer_code: order.customer_code,
    customer_name: order.customer_name,
    salesperson_code: order.salesperson_code,
    flags: order.flags,
    visit_note: order.visit_note,
    sku: line.sku,
    product_name: line.product_name,
    base_unit: line.base_unit,
    qty_base: line.qty_base,
    unit_price: line.unit_price,
    discount_pct: line.discount_pct,
    tax_rate: line.tax_rate,
    line_total: line.line_total,
    line_tax,
});

async function* readExportRows(database, distributor, filters) {
    // The stream reads one page ahead, so PostgreSQL works while the current page is formatted.
    const pages = Readable.from(readOrderPages(database, distributor, filters), {
        highWaterMark: 1,
    });
    for await (const orders of pages) {
        for (const order of orders) {
            const lineTaxes = allocateLineTaxes(order.lines);
            for (const [index, line] of order.lines.entries()) {
                yield buildExportRow(order, line, lineTaxes[index]);
            }
        }
    }
}

/** Sends one row per line of the orders that match `filters`, are synced and are not voided. */
export const sendOrderExport = async (reply, { fileName, filters, format, delimiter }) => {
    const { database } = reply.server;
    const { distributor } = reply.request;
    if (format === "xlsx") {
        assertWorkbookRowCount(await countExportLines(database, distributor, filters));
    }
    const rows = readExportRows(database, distributor, filters);
    return sendSpreadsheet(reply, { fileName, columns: EXPORT_COLUMNS, rows, format, delimiter });
};
