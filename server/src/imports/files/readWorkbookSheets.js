import { read, SSF } from "@e965/xlsx";
import Big from "big.js";
import { createTextCell, EMPTY_CELL, isFilledCell, MAX_COLUMN_COUNT } from "../cells/cells.js";

// Enough for every amount, and few enough to read a formula's 12500.000000001 as 12500.
const SIGNIFICANT_DIGITS = 13;

const READ_OPTIONS = {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetStubs: true,
    // Keeps the cells of an HTML table as text, so that 12.500 is not read as 12.5.
    raw: true,
};

// A format such as 0000 or "BRG-"000 is part of a code. Grouping and decimals only decorate.
const CODE_FORMAT_PATTERN = /^(?=.*0)([0#\-+() ]|"[^"]*"|\\.)+$/;

const roundFormulaResult = value =>
    Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS));

const convertNumberCell = ({ v: value, z: format = "General" }) => {
    if (SSF.is_date(format)) {
        const text = SSF.format(format, value);
        return { text, error: `The spreadsheet holds “${text}” as a date. Type it again as text` };
    }
    const number = roundFormulaResult(value);
    if (/0%/.test(format)) {
        return { text: `${new Big(number).times(100)}%` };
    }
    const isCode = Number.isInteger(number) && CODE_FORMAT_PATTERN.test(format);
    return { text: isCode ? SSF.format(format, number).trim() : String(number), number, format };
};

// SheetJS names a cell's type `t`, its value `v`, its formula `f` and its number format `z`.
const convertCell = cell => {
    if (!cell) {
        return EMPTY_CELL;
    }
    if (cell.t === "e" || (cell.f && (cell.t === "z" || cell.v === undefined))) {
        return { text: "#ERROR", error: "The cell's formula has no result, or shows an error" };
    }
    return cell.t === "n" ? convertNumberCell(cell) : createTextCell(String(cell.v ?? ""));
};

/** A cell that is merged down several rows, such as a category, holds the value of each of them. */
const fillMergedCells = (grid, merges) => {
    for (const { s: start, e: end } of merges) {
        grid.slice(start.r + 1, end.r + 1).forEach(gridRow => {
            gridRow[start.c] = grid[start.r]?.[start.c];
        });
    }
};

const readRows = ({ "!data": grid = [], "!merges": merges = [] }) => {
    fillMergedCells(grid, merges);
    return grid.flatMap((gridRow, rowIndex) => {
        const cells = Array.from(gridRow.slice(0, MAX_COLUMN_COUNT), convertCell);
        const cellCount = cells.findLastIndex(isFilledCell) + 1;
        return cellCount === 0 ? [] : { number: rowIndex + 1, cells: cells.slice(0, cellCount) };
    });
};

/** Many accounting programs export an HTML or XML table under the extension .xls. */
export const isMarkupWorkbook = text => {
    const { bookType, SheetNames } = read(text, { type: "string", sheetRows: 1 });
    return ["html", "xlml"].includes(bookType) && SheetNames.length > 0;
};

/** Returns the visible sheets of `content`, whose `type` is "buffer" or "string". */
export const readWorkbookSheets = (content, type) => {
    const { SheetNames, Sheets, Workbook } = read(content, { ...READ_OPTIONS, type });
    return SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden).map(name => ({
        name,
        rows: readRows(Sheets[name]),
    }));
};
