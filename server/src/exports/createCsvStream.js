import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";

/** csv-stringify options for each `delimiter`. */
export const CSV_DIALECTS = {
    // LibreOffice splits at semicolons too, which would start a formula in the text "a;=1+1".
    comma: { delimiter: ",", quoted_match: ";" },
    // Excel expects semicolons in the locales whose decimal mark is a comma.
    semicolon: { delimiter: ";", cast: { number: value => String(value).replace(".", ",") } },
};

/**
 * Returns a stream of CSV text. It first waits for one of `recordChunks`, so that an early failure
 * is thrown while an error response can still be sent.
 */
export const createCsvStream = async (columns, recordChunks, delimiter) => {
    const options = {
        ...CSV_DIALECTS[delimiter],
        record_delimiter: "windows",
        quote_record_delimiter: true,
        escape_formulas: true,
    };
    const header = columns.map(column => column.name);
    const { value: firstRecords } = await recordChunks.next();

    async function* generateText() {
        // Without the BOM, Excel decodes the file as Windows-1252.
        yield stringify([header, ...firstRecords], { ...options, bom: true });
        for await (const records of recordChunks) {
            yield stringify(records, options);
        }
    }
    return Readable.from(generateText(), { objectMode: false });
};
