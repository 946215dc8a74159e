const CURRENCY_PREFIX_PATTERN = /^(Rp\.?|IDR)\s*/i;

// A separator before three digits groups thousands. Any fraction must be zero: ",00", ".0" or ",-".
const AMOUNT_PATTERNS = [
    /^(?<digits>\d+)([.,](0{1,2}|-))?$/,
    /^(?<digits>[1-9]\d{0,2}(\.\d{3})+)(,(0{1,2}|-))?$/,
    /^(?<digits>[1-9]\d{0,2}(,\d{3})+)(\.(0{1,2}|-))?$/,
    /^(?<digits>[1-9]\d{0,2}([ \u00a0\u2009\u202f]\d{3})+)([.,](0{1,2}|-))?$/,
];

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads a whole amount such as "12.500", "12,500" or "Rp 12.500,00". Returns NaN otherwise. */
export const parseAmount = text => {
    const numberText = text.trim().replace(CURRENCY_PREFIX_PATTERN, "");
    const match = AMOUNT_PATTERNS.map(pattern => numberText.match(pattern)).find(Boolean);
    return match ? Number(match.groups.digits.replace(/\D/g, "")) : NaN;
};

/** Reads an ungrouped number such as "2.5", "2,5" or "-10". Returns NaN otherwise. */
export const parseDecimal = text =>
    DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(",", ".")) : NaN;
