import { RowResult } from "@sambang/domain/imports";
import { truncateText } from "./cells/CellError.js";
import { getCell, isFilledCell } from "./cells/cells.js";
import { countUsedCells } from "./layout/buildTable.js";
import { findIgnoredRows } from "./layout/findIgnoredRows.js";
import { findOverlongRows } from "./layout/findOverlongRows.js";
import { RowReader } from "./RowReader.js";

const OVERLONG_ROW_MESSAGE =
    "The row has more cells than the header, which ends at this column. " +
    "Remove the extra cell, or put a value with a comma in quotes";

/** Finds a header that is not a repeat of the first. The mapping would misread the rows under it. */
const findSecondTableHeader = ({ headerRow, rows, mapping }, keyField, isKnownRow) => {
    const headers = new Set(headerRow.cells.map(cell => cell.text.toLowerCase()));
    return rows.find(row => {
        const key = getCell(row, mapping[keyField]).text;
        return key !== "" && headers.has(key.toLowerCase()) && !isKnownRow(row, key);
    });
};

/**
 * Returns a plan for each row of `table`: `{ row, result, key, name, errors, warnings }`, and what
 * `planRow(reader)` returns for a data row.
 */
export const planRows = (table, { keyField, storedIndex, planRow }) => {
    const ignoredRows = findIgnoredRows(table, keyField, storedIndex);
    const overlongRows = findOverlongRows(table);
    const secondHeaderRow = findSecondTableHeader(
        table,
        keyField,
        (row, key) => ignoredRows.has(row) || storedIndex.find(key),
    );
    const lastHeader = table.headers[countUsedCells(table.headerRow) - 1];

    return table.rows.map(row => {
        const reader = new RowReader(table, row);
        const rowPlan = {
            row: row.number,
            result: RowResult.INVALID,
            key: truncateText(reader.getCell(keyField).text),
            name: truncateText(reader.getCell("name").text),
            errors: reader.errors,
            warnings: reader.warnings,
        };
        if (ignoredRows.has(row)) {
            reader.addWarning(null, `${ignoredRows.get(row)}, so the row is left out`);
            const name = truncateText(row.cells.find(isFilledCell).text);
            return { ...rowPlan, result: RowResult.IGNORED, key: "", name };
        }
        if (secondHeaderRow && row.number >= secondHeaderRow.number) {
            reader.addError(
                keyField,
                `Row ${secondHeaderRow.number} starts a table with other columns. Move it to its own sheet`,
            );
            return rowPlan;
        }
        if (overlongRows.has(row)) {
            const error = { row: row.number, column: lastHeader, message: OVERLONG_ROW_MESSAGE };
            return { ...rowPlan, errors: [error] };
        }
        return Object.assign(rowPlan, planRow(reader));
    });
};

/** Returns a function that adds an error to the `field` of each row that repeats a `key`. */
export const createDuplicateCheck = field => {
    const firstRowNumbers = new Map();
    return (reader, key) => {
        if (firstRowNumbers.has(key)) {
            const { text } = reader.getCell(field);
            reader.addError(field, `${text} is also in row ${firstRowNumbers.get(key)}`);
        } else {
            firstRowNumbers.set(key, reader.row.number);
        }
    };
};

export const isChangedRow = ({ result }) =>
    result === RowResult.CREATED || result === RowResult.UPDATED;
