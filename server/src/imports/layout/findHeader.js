import { matchColumns } from "./columnNames.js";

export const HEADER_SEARCH_ROW_COUNT = 30;

// One match can be a title, such as "Daftar Harga".
const MIN_MATCHED_FIELD_COUNT = 2;

const countMatchedColumns = (texts, columnNames) => {
    const matches = Object.values(matchColumns(texts, columnNames)).filter(
        indexes => indexes.length > 0,
    );
    return matches.length >= MIN_MATCHED_FIELD_COUNT ? matches.flat().length : 0;
};

const findMaximumIndex = numbers => numbers.indexOf(Math.max(...numbers));

/**
 * Returns the `index` of the first of `textRows` with the most known column names. When none has
 * any, it is that of the first of the fullest rows, and `isRecognized` is false.
 */
export const findHeader = (textRows, columnNames) => {
    const matchCounts = textRows.map(texts => countMatchedColumns(texts, columnNames));
    if (matchCounts.some(count => count > 0)) {
        return { index: findMaximumIndex(matchCounts), isRecognized: true };
    }
    const filledCounts = textRows.map(texts => texts.filter(text => text !== "").length);
    return { index: findMaximumIndex(filledCounts), isRecognized: false };
};

const getRowTexts = row => row.cells.map(cell => cell.text);

export const findSheetHeader = (sheet, columnNames) =>
    findHeader(sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(getRowTexts), columnNames);
