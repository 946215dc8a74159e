import { MAX_XLSX_ROWS } from "@sambang/domain/downloadLimits";
import { createFieldError } from "@sambang/domain/errors";
import { formatNumber } from "@sambang/domain/formats";
import { Piscina } from "piscina";

// write-excel-file is synchronous and holds the whole workbook in memory. One worker thread keeps
// it off the event loop and builds one workbook at a time. The thread exits when it is idle.
const workerPool = new Piscina({
    filename: new URL("./workbookWorker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
});

/** A caller that can count its rows cheaply calls this before reading them. */
export const assertWorkbookRowCount = rowCount => {
    if (rowCount > MAX_XLSX_ROWS) {
        throw createFieldError(
            "format",
            `An Excel download holds at most ${formatNumber(MAX_XLSX_ROWS)} rows. ` +
                "Choose CSV, which has no limit.",
        );
    }
};

/** Returns the bytes of an XLSX file with a header row and the records in `recordChunks`. */
export const buildWorkbook = async (columns, recordChunks) => {
    // Cloning all records to the worker at once would block the event loop; strings copy quickly.
    const jsonChunks = [];
    let rowCount = 0;
    for await (const records of recordChunks) {
        rowCount += records.length;
        assertWorkbookRowCount(rowCount);
        jsonChunks.push(JSON.stringify(records));
    }
    return Buffer.from(await workerPool.run({ columns, jsonChunks }));
};
