import { setImmediate } from "node:timers/promises";
import Joi from "joi";
import { buildWorkbook } from "./buildWorkbook.js";
import { createCsvStream, CSV_DIALECTS } from "./createCsvStream.js";

const CSV_CONTENT_TYPE = "text/csv; charset=utf-8";
const XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const ROWS_PER_CHUNK = 500;
const IDLE_TIMEOUT_MS = 2 * 60_000;

/** The query parameters of every route that calls sendSpreadsheet. */
export const spreadsheetFormatFields = {
    format: Joi.valid("csv", "xlsx").default("csv"),
    delimiter: Joi.valid(...Object.keys(CSV_DIALECTS)).default("comma"),
};

/** Yields arrays of records, where a record is a row's values in the order of `columns`. */
async function* readRecordChunks(columns, rows) {
    let records = [];
    for await (const row of rows) {
        records.push(columns.map(column => row[column.name]));
        if (records.length === ROWS_PER_CHUNK) {
            yield records;
            records = [];
            // Lets other requests run when `rows` is in memory and never waits for I/O.
            await setImmediate();
        }
    }
    yield records;
}

/**
 * Sends `rows` as a download. A route handler must return the result.
 *
 * - `fileName` is ASCII, has no extension, and contains no user input.
 * - `columns` is `[{ name, type: "text" | "number", width? }]`. `name` is both the header and the
 *   key in each row, and `width` is the XLSX column's width in characters.
 * - `rows` is an array or async iterable of objects. Null and undefined become empty cells.
 * - `format` and `delimiter` are parsed with `spreadsheetFormatFields`.
 *
 * When `rows` throws after the first CSV chunk, Fastify destroys the socket without the final HTTP
 * chunk, so the client sees a failed download instead of a short file.
 */
export const sendSpreadsheet = async (reply, { fileName, columns, rows, format, delimiter }) => {
    const recordChunks = readRecordChunks(columns, rows);
    const isWorkbook = format === "xlsx";
    const body = isWorkbook
        ? await buildWorkbook(columns, recordChunks)
        : await createCsvStream(columns, recordChunks, delimiter);

    reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());
    return reply
        .type(isWorkbook ? XLSX_CONTENT_TYPE : CSV_CONTENT_TYPE)
        .header("content-disposition", `attachment; filename="${fileName}.${format}"`)
        .send(body);
};
