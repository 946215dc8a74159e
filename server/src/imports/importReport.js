import { RowResult } from "@sambang/domain/imports";
import { truncateText } from "./cells/CellError.js";
import { getCell, isFilledCell } from "./cells/cells.js";
import { HEADER_SEARCH_ROW_COUNT } from "./layout/findHeader.js";

const MAX_REPORTED_NOTICES = 5000;
const MAX_PREVIEW_ROWS_PER_RESULT = 500;

const filterByResult = (rowPlans, result) => rowPlans.filter(rowPlan => rowPlan.result === result);

export const summarizeRows = rowPlans => ({
    created_count: filterByResult(rowPlans, RowResult.CREATED).length,
    updated_count: filterByResult(rowPlans, RowResult.UPDATED).length,
    unchanged_count: filterByResult(rowPlans, RowResult.UNCHANGED).length,
    invalid_count: filterByResult(rowPlans, RowResult.INVALID).length,
    ignored_count: filterByResult(rowPlans, RowResult.IGNORED).length,
    errors: rowPlans.flatMap(rowPlan => rowPlan.errors).slice(0, MAX_REPORTED_NOTICES),
    warnings: rowPlans.flatMap(rowPlan => rowPlan.warnings).slice(0, MAX_REPORTED_NOTICES),
});

/** Returns the first rows of each result, in the order of RowResult. */
export const selectPreviewRows = rowPlans =>
    Object.values(RowResult).flatMap(result =>
        filterByResult(rowPlans, result).slice(0, MAX_PREVIEW_ROWS_PER_RESULT),
    );

const describeRow = row => ({
    row: row.number,
    text: truncateText(
        row.cells
            .filter(isFilledCell)
            .map(cell => cell.text)
            .join(", "),
    ),
});

/** Returns what the user needs to check, or to choose, the header row and the columns. */
export const describeTable = (sheet, { headerRow, headers, rows, mapping }) => {
    const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
    const findSample = index => sampleRows.map(row => getCell(row, index)).find(isFilledCell);
    return {
        sheet: sheet.name,
        row_count: rows.length,
        header_row: headerRow.number,
        first_rows: sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(describeRow),
        columns: headers.map((header, index) => ({
            header,
            sample: truncateText(findSample(index)?.text ?? ""),
        })),
        mapping,
    };
};
