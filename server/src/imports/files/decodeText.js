import { MAX_IMPORT_BYTES } from "@sambang/domain/imports";
import iconv from "iconv-lite";
import { chardet } from "jschardet";

const DETECTION_OPTIONS = {
    // Among all encodings, a file with few accents often matches a wrong one, such as ISO-8859-2.
    includeEncodings: ["utf-8", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"],
    // The only accent can be in the last row.
    maxBytes: MAX_IMPORT_BYTES,
};

/** Throws for a binary file, which has no encoding. */
export const decodeText = bytes =>
    iconv.decode(bytes, chardet.detect(bytes, DETECTION_OPTIONS).encoding);
