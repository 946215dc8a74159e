import { PriceUnit } from "@sambang/domain/imports";
import { roundAmount } from "@sambang/domain/totals";
import Big from "big.js";
import { CellError, quoteText } from "../cells/CellError.js";
import { isFilledCell, normalizeKey, normalizeWords } from "../cells/cells.js";

const LARGE_UNIT_WORDS = "karton|krt|ktn|carton|ctn|case|dus|box|bal|lusin|besar|large";
const LARGE_UNIT_HEADER_PATTERN = new RegExp(`\\b(${LARGE_UNIT_WORDS})\\b`);
const LARGE_UNIT_NOTE_PATTERN = new RegExp(`\\b(per|harga) (${LARGE_UNIT_WORDS})\\b`);
const TAX_PATTERN = /\b(ppn|pajak|tax|vat)\b/;
const TAX_EXCLUDED_PATTERN = /\b(ex|exc\w*|belum|sebelum|tanpa|tidak|non|not|before|without)\b/;

const suggestsTaxIncluded = text => TAX_PATTERN.test(text) && !TAX_EXCLUDED_PATTERN.test(text);

/** Returns the texts above the header, and those alone in their row, such as a footnote. */
const listNotes = ({ titleRows, rows }) =>
    [...titleRows, ...rows.filter(row => row.cells.filter(isFilledCell).length === 1)].map(row =>
        normalizeWords(row.cells.map(cell => cell.text).join(" ")),
    );

/**
 * Returns what the file's prices are for, as `{ price_unit, includes_tax }`. A value is null when
 * `options` lacks it and the file contradicts the default, as with the header "Harga/Dus" or the
 * footnote "Harga sudah termasuk PPN".
 */
export const resolvePriceBasis = (table, options) => {
    const header = normalizeWords(table.headers[table.mapping.unit_price] ?? "");
    const notes = listNotes(table);
    const mayBePerLargeUnit =
        LARGE_UNIT_HEADER_PATTERN.test(header) ||
        notes.some(note => LARGE_UNIT_NOTE_PATTERN.test(note));
    const mayIncludeTax = [header, ...notes].some(suggestsTaxIncluded);

    const hasUnitColumn = "unit" in table.mapping;
    const defaultUnit = hasUnitColumn ? PriceUnit.COLUMN : PriceUnit.BASE;
    const unit = options.price_unit ?? (mayBePerLargeUnit ? null : defaultUnit);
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
