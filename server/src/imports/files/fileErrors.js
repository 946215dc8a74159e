import { createFieldError } from "@sambang/domain/errors";
import { formatNumber } from "@sambang/domain/formats";
import { MAX_IMPORT_ROWS } from "@sambang/domain/imports";

export const createFileError = message => createFieldError("file", message);

export const createUnreadableFileError = () =>
    createFileError(
        "This file cannot be read as a spreadsheet. Save it as XLSX or CSV UTF-8, without a password.",
    );

export const createTooManyRowsError = () =>
    createFileError(
        `The file has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into smaller files.`,
    );

export const createTooMuchDataError = () =>
    createFileError(
        "The file holds too much data to import. Copy the table to a new file, or split it.",
    );
