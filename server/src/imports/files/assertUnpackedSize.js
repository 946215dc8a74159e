import { finished } from "node:stream/promises";
import yauzl from "yauzl";
import { createTooMuchDataError } from "./fileErrors.js";

// 200,000 customers with every column filled unpack to about 100 MB.
const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;

/** Refuses a ZIP archive that unpacks to more than the workbook reader may hold in memory. */
export const assertUnpackedSize = async bytes => {
    const archive = await yauzl.fromBufferPromise(bytes);
    let unpackedBytes = 0;
    for await (const entry of archive.eachEntry()) {
        unpackedBytes += entry.uncompressedSize;
        if (unpackedBytes > MAX_UNPACKED_BYTES) {
            throw createTooMuchDataError();
        }
        // The stream fails as soon as an entry exceeds the size that it declares.
        const stream = await archive.openReadStreamPromise(entry);
        await finished(stream.resume());
    }
};
