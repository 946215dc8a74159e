import { CellError, quoteText } from "./CellError.js";
import { isDashCell, isFilledCell, normalizeWords } from "./cells.js";

// A spreadsheet keeps 15 digits of a number, and replaces the rest with zeros.
const MIN_TRUNCATED_NUMBER = 1e15;
const SHORTENED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Indexed by `visit_day`. */
const VISIT_DAY_WORDS = [
    ["0", "sunday", "sun", "minggu", "min", "mgg", "ahad"],
    ["1", "monday", "mon", "senin", "sen"],
    ["2", "tuesday", "tue", "tues", "selasa", "sel"],
    ["3", "wednesday", "wed", "rabu", "rab"],
    ["4", "thursday", "thu", "thur", "thurs", "kamis", "kam"],
    ["5", "friday", "fri", "jumat", "jum at", "jum"],
    ["6", "saturday", "sat", "sabtu", "sab"],
];

// "T" is in neither list, because it can mean "true" or "tidak".
const TRUE_WORDS = ["1", "true", "yes", "y", "active", "ya", "aktif", "benar"];
const FALSE_WORDS = [
    "0",
    "false",
    "no",
    "n",
    "inactive",
    "tidak",
    "tidak aktif",
    "non aktif",
    "nonaktif",
    "salah",
];

/** Keeps the sign of "-1", which would otherwise be read as the word "1". */
const readKeyword = ({ text }) => (/\d/.test(text) ? text : normalizeWords(text));

export const hasValue = cell => isFilledCell(cell) && !isDashCell(cell);

/** Returns "" for a dash. */
export const parseTextCell = cell => (hasValue(cell) ? cell.text : "");

/** Reads a code or a phone number, which a spreadsheet may have treated as a number. */
export const parseCodeCell = (cell, noun = "code") => {
    if (SHORTENED_NUMBER_PATTERN.test(cell.text) || cell.number >= MIN_TRUNCATED_NUMBER) {
        throw new CellError(
            `The spreadsheet shortened this ${noun} to ${quoteText(cell.text)}. ` +
                `Format the column as Text and type the ${noun} again`,
        );
    }
    return parseTextCell(cell);
};

export const parseVisitDayCell = cell => {
    const keyword = readKeyword(cell);
    const visitDay = VISIT_DAY_WORDS.findIndex(words => words.includes(keyword));
    if (visitDay === -1) {
        throw new CellError(`${quoteText(cell.text)} is not one day, such as Senin or Monday`);
    }
    return visitDay;
};

export const parseBooleanCell = cell => {
    const keyword = readKeyword(cell);
    if (!TRUE_WORDS.includes(keyword) && !FALSE_WORDS.includes(keyword)) {
        throw new CellError(`${quoteText(cell.text)} is not yes or no (ya or tidak)`);
    }
    return TRUE_WORDS.includes(keyword);
};

/** Returns undefined for an empty cell, which leaves `active` as it is. */
export const parseActiveCell = cell => (isFilledCell(cell) ? parseBooleanCell(cell) : undefined);
