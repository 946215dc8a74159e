import { NO_HEADER_ROW } from "@sambang/domain/imports";
import { countUsedCells } from "./buildTable.js";

/**
 * Returns the Set of rows with more cells than the header. An extra empty cell counts too, since
 * an unquoted comma shifts the values after it, unless every row ends with one.
 */
export const findOverlongRows = ({ headerRow, rows, mapping }) => {
    if (headerRow.number === NO_HEADER_ROW) {
        return new Set();
    }
    const columnCount = Math.max(
        countUsedCells(headerRow),
        ...Object.values(mapping).map(index => index + 1),
    );
    const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
    const maxCellCount = Math.max(columnCount, headerRow.cells.length, minCellCount);
    return new Set(
        rows.filter(row => countUsedCells(row) > columnCount || row.cells.length > maxCellCount),
    );
};
