import { SSF } from "@e965/xlsx";
import { parseAmount } from "@sambang/domain/typedNumbers";
import Big from "big.js";
import { CellError, quoteText } from "./CellError.js";
import { isDashCell, normalizeWords } from "./cells.js";

const EXPONENT_PATTERN = /^\d(?:[.,](\d+))?E\+(\d+)$/i;
const TAX_RATE_PATTERN = /^(?:ppn *)?(\d+(?:[.,]\d+)?) *(%)?$/i;
const TAX_EXEMPT_PATTERN = /^((non|bebas|tanpa) ?(ppn|pajak)|bebas|exempt|none)$/;

// Rates of 0.5% and 1% exist, so a number from 0.5 to 1 may be a percentage or a fraction.
const MIN_AMBIGUOUS_TAX_RATE = 0.5;

/** 1.2500E+04 has every digit of 12500, but 1.25E+04 may be a rounded 12,499 and returns NaN. */
const parseWholeNumber = text => {
    const [, decimals = "", exponent] = text.match(EXPONENT_PATTERN) ?? [];
    return exponent && decimals.length >= Number(exponent)
        ? Number(text.replace(",", "."))
        : parseAmount(text.normalize("NFKC"));
};

/** An English-language spreadsheet stores a typed "12.000" as 12, and may still show "12.000". */
const assertDisplayedAmountMatches = ({ number, format }) => {
    const displayedText = SSF.format(format, number).trim();
    if (parseAmount(displayedText) > number) {
        throw new CellError(
            `The cell shows ${quoteText(displayedText)} but holds ${number}. ` +
                "Type the amount without separators",
        );
    }
};

export const parseAmountCell = cell => {
    const amount = cell.number ?? parseWholeNumber(cell.text);
    if (!Number.isInteger(amount)) {
        throw new CellError(
            `${quoteText(cell.text)} is not valid: rupiah amounts are whole numbers, such as 12.500`,
        );
    }
    if (cell.format) {
        assertDisplayedAmountMatches(cell);
    }
    return amount;
};

/** Reads "24", or "24 pcs" when `unit` is "pcs". */
export const parseCountCell = (cell, unit) => {
    const hasUnit = unit && cell.text.toLowerCase().endsWith(unit.toLowerCase());
    const digits = hasUnit ? cell.text.slice(0, -unit.length).trim() : cell.text;
    const count = cell.number ?? parseWholeNumber(digits);
    if (!Number.isInteger(count)) {
        throw new CellError(`${quoteText(cell.text)} is not a whole number`);
    }
    return count;
};

/** Reads "11%", "11" and "0,11" as 0.11. */
export const parseTaxRateCell = cell => {
    if (isDashCell(cell) || TAX_EXEMPT_PATTERN.test(normalizeWords(cell.text))) {
        return 0;
    }
    const [, digits, percentSign] = cell.text.normalize("NFKC").match(TAX_RATE_PATTERN) ?? [];
    const number = digits && new Big(digits.replace(",", "."));
    if (!number || number.gt(100)) {
        throw new CellError(`${quoteText(cell.text)} is not a tax rate such as 11%`);
    }
    if (!percentSign && number.gte(MIN_AMBIGUOUS_TAX_RATE) && number.lte(1)) {
        throw new CellError(
            `${quoteText(cell.text)} can mean ${digits}% or ${number.times(100)}%. Add the % sign`,
        );
    }
    return (percentSign || number.gt(1) ? number.div(100) : number).toNumber();
};
