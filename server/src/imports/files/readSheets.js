import { ApiError } from "@sambang/domain/errors";
import { filetypeextension } from "magic-bytes.js";
import { assertArchiveWithinLimits } from "./assertArchiveWithinLimits.js";
import { decodeText } from "./decodeText.js";
import { createFileError, createUnreadableFileError } from "./fileErrors.js";
import { readCsvRows } from "./readCsvRows.js";
import { isMarkupWorkbook, readWorkbookSheets } from "./readWorkbookSheets.js";

const SIGNATURE_LENGTH = 100;

const parseFile = async (bytes, columnNames) => {
    const extensions = filetypeextension(bytes.subarray(0, SIGNATURE_LENGTH));
    if (extensions.includes("zip")) {
        await assertArchiveWithinLimits(bytes);
        return readWorkbookSheets(bytes, "buffer");
    }
    if (extensions.includes("xls")) {
        return readWorkbookSheets(bytes, "buffer");
    }
    const text = decodeText(bytes);
    if (isMarkupWorkbook(text)) {
        return readWorkbookSheets(text.trimStart(), "string");
    }
    return [{ name: null, rows: readCsvRows(text, columnNames) }];
};

/**
 * Returns the file's sheets as `{ name, rows }`. A row is `{ number, cells }`, where `number` is the
 * row number that a spreadsheet shows. Empty rows and empty sheets are left out.
 */
export const readSheets = async (bytes, columnNames) => {
    const sheets = await parseFile(bytes, columnNames).catch(error => {
        // The libraries throw a plain Error for a binary, damaged or encrypted file.
        throw error instanceof ApiError ? error : createUnreadableFileError();
    });
    const filledSheets = sheets.filter(sheet => sheet.rows.length > 0);
    if (filledSheets.length === 0) {
        throw createFileError("The file is empty.");
    }
    return filledSheets;
};
