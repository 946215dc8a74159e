// A cell is `{ text }`. A workbook's numeric cell also has `number` and `format`, and a cell that no
// field can use has the reason as `error`.

export const MAX_COLUMN_COUNT = 256;

export const EMPTY_CELL = { text: "" };

const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#{2,})$/;

/** Removes what a keyboard, a web page or a CSV writer adds to a text without changing its meaning. */
export const normalizeText = text =>
    text
        .replace(/[\u200b\ufeff]/g, "")
        .replace(/[\u00a0\u2007\u202f]/g, " ")
        .replace(/\r\n?/g, "\n")
        .normalize("NFC")
        .trim()
        // CSV writers keep a value as text by writing '+62812, '0017 or ="0017".
        .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, "")
        .replace(/^="(.*)"$/, "$1");

/** Returns the form in which codes and names are compared. */
export const normalizeKey = text => normalizeText(text).toLowerCase();

/** Returns the lower-case words of `text`, so that "No. Telp" and "NO_TELP" are both "no telp". */
export const normalizeWords = text =>
    text
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim();

export const createTextCell = rawText => {
    const text = normalizeText(rawText);
    if (FORMULA_ERROR_PATTERN.test(text)) {
        return { text, error: `“${text}” is a spreadsheet error, not a value` };
    }
    if (text.includes("\ufffd")) {
        return { text, error: "A character cannot be read. Save the file as XLSX or CSV UTF-8" };
    }
    return { text };
};

export const isFilledCell = cell => cell.text !== "";

/** People type a dash for "none", and Excel's accounting format shows zero as "Rp -". */
export const isDashCell = cell => /^(rp\.? *)?[-–—]+$/i.test(cell.text);

export const getCell = (row, columnIndex) => row.cells[columnIndex] ?? EMPTY_CELL;
