import { PriceUnit } from "@sambang/domain/imports";
import { roundAmount } from "@sambang/domain/totals";
import Big from "big.js";
import { CellError, quoteText } from "../cells/CellError.js";
import { normalizeKey, normalizeWords } from "../cells/cells.js";

const LARGE_UNIT_HEADER_PATTERN =
    /\b(karton|krt|ktn|carton|ctn|case|dus|box|bal|lusin|besar|large)\b/;
const TAX_HEADER_PATTERN = /\b(ppn|pajak|tax|vat)\b/;
const TAX_EXCLUDED_HEADER_PATTERN = /\b(ex|exc\w*|belum|sebelum|tanpa|tidak|non|before|without)\b/;

/**
 * Returns what the file's prices are for, as `{ price_unit, includes_tax }`. A value is null when
 * `options` lacks it and the price column's header, such as "Harga/Dus", contradicts the default.
 */
export const resolvePriceBasis = ({ headers, mapping }, options) => {
    const header = normalizeWords(headers[mapping.unit_price] ?? "");
    const hasUnitColumn = "unit" in mapping;
    const defaultUnit = hasUnitColumn ? PriceUnit.COLUMN : PriceUnit.BASE;
    const unit =
        options.price_unit ?? (LARGE_UNIT_HEADER_PATTERN.test(header) ? null : defaultUnit);
    const mayIncludeTax =
        TAX_HEADER_PATTERN.test(header) && !TAX_EXCLUDED_HEADER_PATTERN.test(header);
    return {
        price_unit: unit === PriceUnit.COLUMN && !hasUnitColumn ? null : unit,
        includes_tax: options.includes_tax ?? (mayIncludeTax ? null : false),
    };
};

/** Returns which of the units of `product` the cell names. */
export const parseUnitCell = (cell, { base_unit, large_unit }) => {
    const unit = cell.text.toLowerCase();
    if (unit === normalizeKey(base_unit)) {
        return PriceUnit.BASE;
    }
    if (large_unit !== null && unit === normalizeKey(large_unit)) {
        return PriceUnit.LARGE;
    }
    const units = large_unit === null ? base_unit : `${base_unit} or ${large_unit}`;
    throw new CellError(`${quoteText(cell.text)} is not a unit of this product (${units})`);
};

/**
 * Returns the `unit_price` per base unit before tax. When that differs in kind from `file_price`,
 * `conversion` has the terms of the division and its result before rounding.
 */
export const convertPrice = (file_price, product, { price_unit, includes_tax }) => {
    const isPerLargeUnit = price_unit === PriceUnit.LARGE;
    if (!isPerLargeUnit && !includes_tax) {
        return { unit_price: file_price };
    }
    if (isPerLargeUnit && product.units_per_large === 1) {
        throw new CellError(`${product.sku} has no units per large to divide this price by`);
    }
    const unit_count = isPerLargeUnit ? product.units_per_large : 1;
    const tax_rate = includes_tax ? product.tax_rate : 0;
    const exactPrice = new Big(file_price).div(new Big(tax_rate).plus(1).times(unit_count));
    return {
        unit_price: roundAmount(exactPrice),
        conversion: { file_price, unit_count, tax_rate, exact_price: exactPrice.toNumber() },
    };
};
