import Papa from "papaparse";
import { createTextCell, isFilledCell, MAX_COLUMN_COUNT } from "../cells/cells.js";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "../layout/findHeader.js";
import { assertSheetRowCount } from "./assertSheetRowCount.js";
import { createFileError } from "./fileErrors.js";

const HEADER_SEARCH_LENGTH = 100_000;

// Excel neither shows nor numbers this line.
const SEPARATOR_LINE_PATTERN = /^"?sep=.\S*\n/i;

const parseSample = text => Papa.parse(text, { skipEmptyLines: "greedy" });

const parseLine = line => parseSample(line).data.flat().slice(0, MAX_COLUMN_COUNT);

/** Gives papaparse the header line alone, since a title or commas in the data would mislead it. */
const detectDelimiter = (text, columnNames) => {
    const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/\n+/, HEADER_SEARCH_ROW_COUNT);
    const { index, isRecognized } = findHeader(lines.map(parseLine), columnNames);
    const sample = isRecognized ? lines[index] : lines.slice(index).join("\n");
    return parseSample(sample).meta.delimiter;
};

/** People type `a, "b, c"`, but papaparse sees an opening quote only right after the delimiter. */
const trimQuotedCells = (text, delimiter) =>
    text.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*")+)`, "g"), "$1$2");

const createQuoteError = rowNumber =>
    createFileError(
        `Row ${rowNumber} has a quotation mark (") that is not closed where its cell ends. ` +
            "Remove the mark, or save the file as XLSX.",
    );

const convertRow = ({ number, values }) => ({
    number,
    cells: values.slice(0, MAX_COLUMN_COUNT).map(createTextCell),
});

export const readCsvRows = (fileText, columnNames) => {
    const text = fileText.replace(/\r\n?/g, "\n").replace(SEPARATOR_LINE_PATTERN, "");
    const delimiter = detectDelimiter(text, columnNames);
    const rows = [];
    let rowNumber = 0;

    const addRow = ({ data: values, errors }) => {
        rowNumber += 1;
        if (errors.length > 0) {
            throw createQuoteError(rowNumber);
        }
        if (values.some(value => value.trim() !== "")) {
            rows.push({ number: rowNumber, values });
            assertSheetRowCount(rows.length);
        }
    };

    Papa.parse(trimQuotedCells(text, delimiter), { delimiter, newline: "\n", step: addRow });
    return rows.map(convertRow).filter(row => row.cells.some(isFilledCell));
};
