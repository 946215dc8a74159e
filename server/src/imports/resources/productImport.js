import { IMPORT_FIELD_LABELS } from "@sambang/domain/imports";
import { PRODUCT_DEFAULTS, productFields } from "@sambang/domain/schemas/product";
import { isDashCell, isFilledCell } from "../cells/cells.js";
import { parseCountCell, parseTaxRateCell } from "../cells/numberParsers.js";
import { parseBooleanCell, parseTextCell } from "../cells/textParsers.js";
import { listAllProducts } from "../importQueries.js";
import { PRODUCT_COLUMN_NAMES } from "../layout/columnNames.js";
import { findColumnQuestions } from "../layout/findColumnQuestions.js";
import { saveProducts } from "../saveRecords.js";
import { planRecords } from "./planRecords.js";

const parseUnitsPerLargeCell = (cell, { reader, storedRecord }) => {
    if (!isFilledCell(cell)) {
        return undefined;
    }
    const baseUnit = reader.getCell("base_unit").text || storedRecord?.base_unit;
    return isDashCell(cell) ? 1 : parseCountCell(cell, baseUnit);
};

const PRODUCT_RULES = {
    noun: "product",
    keyField: "sku",
    requiredFields: ["name", "base_unit"],
    fieldLabels: IMPORT_FIELD_LABELS.products,
    defaults: PRODUCT_DEFAULTS,
    schemas: productFields,
    parsers: {
        name: parseTextCell,
        category: parseTextCell,
        base_unit: parseTextCell,
        large_unit: cell => parseTextCell(cell) || null,
        units_per_large: parseUnitsPerLargeCell,
        tax_rate: cell => (isFilledCell(cell) ? parseTaxRateCell(cell) : undefined),
        active: cell => (isFilledCell(cell) ? parseBooleanCell(cell) : undefined),
    },
};

export const productImport = {
    columnNames: PRODUCT_COLUMN_NAMES,

    findQuestions: table => findColumnQuestions(table, IMPORT_FIELD_LABELS.products, ["sku"]),

    planImport: async (database, distributorId, table) =>
        planRecords(table, await listAllProducts(database, distributorId), PRODUCT_RULES),

    saveRecords: saveProducts,
};
