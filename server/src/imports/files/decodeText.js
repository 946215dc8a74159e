import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { MAX_IMPORT_BYTES } from "@sambang/domain/imports";
import { chardet } from "jschardet";

const DETECTION_OPTIONS = {
    // Among all encodings, a file with few accents often matches a wrong one, such as ISO-8859-2.
    includeEncodings: ["utf-8", "utf-16", "windows-1252"],
    // The only accent can be in the last row.
    maxBytes: MAX_IMPORT_BYTES,
};

/** Throws for a binary file, which has no encoding. A BOM outranks the detected encoding. */
export const decodeText = bytes =>
    legacyHookDecode(bytes, chardet.detect(bytes, DETECTION_OPTIONS).encoding);
