import { MAX_IMPORT_ROWS } from "@sambang/domain/imports";
import { CsvError, parse } from "csv-parse/sync";
import Papa from "papaparse";
import { createTextCell, isFilledCell, MAX_COLUMN_COUNT } from "../cells/cells.js";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "../layout/findHeader.js";
import { createFileError, createTooManyRowsError } from "./fileErrors.js";

const DELIMITERS = [",", ";", "\t", "|"];
const ANY_DELIMITER_PATTERN = /[,;\t|]/;

// Excel neither shows nor numbers this line.
const SEPARATOR_LINE_PATTERN = /^"?sep=.\S*\n/i;

/** A title above the header misleads the detection, and so do commas in the data. */
const detectDelimiter = (text, columnNames) => {
    const lines = text.split(/\n+/, HEADER_SEARCH_ROW_COUNT);
    const { index, isRecognized } = findHeader(
        lines.map(line => line.split(ANY_DELIMITER_PATTERN, MAX_COLUMN_COUNT)),
        columnNames,
    );
    const sample = isRecognized ? lines[index] : lines.slice(index).join("\n");
    return Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: "greedy" }).meta
        .delimiter;
};

const createSyntaxError = ({ records, empty_lines }) =>
    createFileError(
        `Row ${records + empty_lines + 1} has a quotation mark (") that is not closed where its ` +
            "cell ends. Remove the mark, or save the file as XLSX.",
    );

export const readCsvRows = (fileText, columnNames) => {
    const text = fileText.replace(/\r\n?/g, "\n").replace(SEPARATOR_LINE_PATTERN, "");
    const rows = [];
    const addRow = (values, { records, empty_lines }) => {
        const cells = values.slice(0, MAX_COLUMN_COUNT).map(createTextCell);
        if (cells.some(isFilledCell)) {
            rows.push({ number: records + empty_lines, cells });
        }
        if (rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT) {
            throw createTooManyRowsError();
        }
    };
    try {
        parse(text, {
            delimiter: detectDelimiter(text, columnNames),
            ltrim: true,
            relax_quotes: true,
            relax_column_count: true,
            skip_empty_lines: true,
            on_record: addRow,
        });
    } catch (error) {
        throw error instanceof CsvError ? createSyntaxError(error) : error;
    }
    return rows;
};
