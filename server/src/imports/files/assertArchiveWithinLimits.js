import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";
import { assertSheetRowCount } from "./assertSheetRowCount.js";
import { createTooMuchDataError } from "./fileErrors.js";

// 200,000 customers with every column filled unpack to about 100 MB.
const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;

// The end of a row, and of a cell's value, in the XML of an XLSX or ODS file.
const ROW_END_PATTERN = /<\/(?:row|table:table-row)>/;
const VALUE_END_PATTERN = /[^>]<\/(?:v|t|text:p)>/;

// A sheet's declared range is no substitute, since it includes empty rows that are formatted.
const countFilledRows = xml =>
    xml.split(ROW_END_PATTERN).filter(rowXml => VALUE_END_PATTERN.test(rowXml)).length;

/** Refuses an oversized ZIP workbook before SheetJS spends seconds and gigabytes on reading it. */
export const assertArchiveWithinLimits = async bytes => {
    const archive = await yauzl.fromBufferPromise(bytes);
    let unpackedBytes = 0;
    for await (const entry of archive.eachEntry()) {
        unpackedBytes += entry.uncompressedSize;
        if (unpackedBytes > MAX_UNPACKED_BYTES) {
            throw createTooMuchDataError();
        }
        // The stream fails as soon as an entry exceeds the size that it declares.
        const content = await buffer(await archive.openReadStreamPromise(entry));
        assertSheetRowCount(countFilledRows(content.toString("latin1")));
    }
};
