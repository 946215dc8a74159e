import { utils } from "@e965/xlsx";
import { createFieldError } from "@sambang/domain/errors";
import { MAX_IMPORT_ROWS, NO_COLUMN, NO_HEADER_ROW } from "@sambang/domain/imports";
import { truncateText } from "../cells/CellError.js";
import { getCell, isFilledCell } from "../cells/cells.js";
import { createTooManyRowsError } from "../files/fileErrors.js";
import { matchColumns } from "./columnNames.js";
import { findSheetHeader } from "./findHeader.js";

export const countUsedCells = row => row.cells.findLastIndex(isFilledCell) + 1;

const selectHeaderRow = (sheet, columnNames, rowNumber) => {
    if (rowNumber === undefined) {
        return sheet.rows[findSheetHeader(sheet, columnNames).index];
    }
    if (rowNumber === NO_HEADER_ROW) {
        return { number: NO_HEADER_ROW, cells: [] };
    }
    const headerRow = sheet.rows.find(row => row.number === rowNumber);
    if (!headerRow) {
        throw createFieldError("header_row", `Row ${rowNumber} is empty`);
    }
    return headerRow;
};

const mapColumns = (headers, columnNames, options) => {
    const mapping = {};
    const ambiguousColumns = {};
    for (const [field, indexes] of Object.entries(matchColumns(headers, columnNames))) {
        const option = `column_${field}`;
        const chosenIndex = options[option];
        if (chosenIndex === NO_COLUMN) {
            continue;
        }
        if (chosenIndex >= headers.length) {
            throw createFieldError(option, `The file has no column with index ${chosenIndex}`);
        }
        if (chosenIndex !== undefined || indexes.length === 1) {
            mapping[field] = chosenIndex ?? indexes[0];
        } else if (indexes.length > 1) {
            ambiguousColumns[field] = indexes;
        }
    }
    return { mapping, ambiguousColumns };
};

/**
 * Splits `sheet` at its header row. `mapping` has the column index of each field that the file
 * has, and `ambiguousColumns` the indexes for each field that several columns match.
 */
export const buildTable = (sheet, columnNames, options) => {
    const headerRow = selectHeaderRow(sheet, columnNames, options.header_row);
    const titleRows = sheet.rows.filter(row => row.number < headerRow.number);
    const rows = sheet.rows.filter(row => row.number > headerRow.number);
    if (rows.length > MAX_IMPORT_ROWS) {
        throw createTooManyRowsError();
    }
    const columnCount = rows.reduce(
        (count, row) => Math.max(count, countUsedCells(row)),
        countUsedCells(headerRow),
    );
    const headers = Array.from(
        { length: columnCount },
        (_, index) =>
            truncateText(getCell(headerRow, index).text) || `Column ${utils.encode_col(index)}`,
    );
    return { titleRows, headerRow, headers, rows, ...mapColumns(headers, columnNames, options) };
};
