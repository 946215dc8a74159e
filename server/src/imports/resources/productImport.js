import { formatTaxRate } from "@sambang/domain/formats";
import { IMPORT_FIELD_LABELS } from "@sambang/domain/imports";
import { PRODUCT_DEFAULTS, productFields } from "@sambang/domain/schemas/product";
import { CellError } from "../cells/CellError.js";
import { isDashCell, isFilledCell } from "../cells/cells.js";
import { parseCountCell, parseTaxRateCell } from "../cells/numberParsers.js";
import { hasValue, parseActiveCell, parseTextCell } from "../cells/textParsers.js";
import { listAllProducts } from "../importQueries.js";
import { PRODUCT_COLUMN_NAMES } from "../layout/columnNames.js";
import { findColumnQuestions } from "../layout/findColumnQuestions.js";
import { saveProducts } from "../saveRecords.js";
import { planRecords } from "./planRecords.js";

const DEFAULT_TAX_RATE_WARNING = `Empty, so ${formatTaxRate(PRODUCT_DEFAULTS.tax_rate)} applies. Type 0 for no tax`;

const parseUnitsPerLargeCell = (cell, { reader, storedRecord }) => {
    if (!isFilledCell(cell)) {
        if (!storedRecord && hasValue(reader.getCell("large_unit"))) {
            throw new CellError("Units per large is required for a product with a large unit");
        }
        return undefined;
    }
    const baseUnit = reader.getCell("base_unit").text || storedRecord?.base_unit;
    return isDashCell(cell) ? 1 : parseCountCell(cell, baseUnit);
};

const parseOptionalTaxRateCell = (cell, { reader, storedRecord }) => {
    if (isFilledCell(cell)) {
        return parseTaxRateCell(cell);
    }
    if (!storedRecord) {
        reader.addWarning("tax_rate", DEFAULT_TAX_RATE_WARNING);
    }
    return undefined;
};

const checkLargeUnit = (reader, { large_unit, units_per_large }) => {
    if (reader.hasColumn("units_per_large") && units_per_large > 1 && large_unit === null) {
        reader.addWarning(
            "units_per_large",
            `Add a large unit, such as ctn, so that salespeople can order ${units_per_large} at a time`,
        );
    }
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
        tax_rate: parseOptionalTaxRateCell,
        active: parseActiveCell,
    },
    checkRecord: checkLargeUnit,
};

export const productImport = {
    columnNames: PRODUCT_COLUMN_NAMES,

    findQuestions: table => findColumnQuestions(table, IMPORT_FIELD_LABELS.products, ["sku"]),

    planImport: async (database, distributorId, table) =>
        planRecords(table, await listAllProducts(database, distributorId), PRODUCT_RULES),

    saveRecords: saveProducts,
};
