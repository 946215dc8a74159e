import { getCell, isFilledCell, normalizeWords } from "../cells/cells.js";
import { hasValue } from "../cells/textParsers.js";

const TOTAL_PATTERN =
    /^(sub ?total|grand total|totals?|jumlah)( (total|harga|barang|produk|items?|pelanggan|data|semua|keseluruhan|products|customers|\d+))*$/;
const NOTE_PATTERN =
    /^([*#]+\)? |(catatan|keterangan|ket|nb|notes?) ?:|(dicetak|printed)\b|(halaman|hal\.?|page) \d)/i;
const NUMERIC_PATTERN = /^(rp\.?)?[\d\s.,%:-]+$/i;
const UNIT_LABEL_PATTERN = /^\(?(rp\.?|idr|%)\)?$/i;
const SENTENCE_PATTERN = /\S\s+\S+\s+\S/;

const getFilledTexts = row => row.cells.filter(isFilledCell).map(cell => cell.text);

const joinTexts = texts => texts.join().toLowerCase();

const isTotalRow = (texts, key) => {
    const labels = texts.filter(text => text === key || !NUMERIC_PATTERN.test(text));
    return labels.length === 1 && TOTAL_PATTERN.test(normalizeWords(labels[0]));
};

/**
 * Returns a Map from each row of `table` that is not data to the reason. A row that could be an
 * incomplete record is not in it, so that it gets an error. `storedIndex` is a KeyIndex.
 */
export const findIgnoredRows = ({ titleRows, headerRow, rows, mapping }, keyField, storedIndex) => {
    const headingLines = new Set(
        [...titleRows, headerRow].map(row => joinTexts(getFilledTexts(row))),
    );
    const lastTableRow = rows.findLast(row => getFilledTexts(row).length > 1);
    const keyHeader = getCell(headerRow, mapping[keyField]).text;
    const mappedIndexes = Object.values(mapping);

    const findReason = row => {
        const key = getCell(row, mapping[keyField]).text;
        if (storedIndex.find(key)) {
            return undefined;
        }
        const texts = getFilledTexts(row);
        // A header cell that is merged down over two rows repeats in the second.
        const isSecondHeaderRow = row === rows[0] && key !== "" && key === keyHeader;
        const isUnitRow = texts.every(text => UNIT_LABEL_PATTERN.test(text));
        if (isSecondHeaderRow || isUnitRow || headingLines.has(joinTexts(texts))) {
            return "A heading";
        }
        if (isTotalRow(texts, key)) {
            return "A total";
        }
        const isUnderTable = row.number > lastTableRow?.number + 1;
        const isNote =
            NOTE_PATTERN.test(texts[0]) || (isUnderTable && SENTENCE_PATTERN.test(texts[0]));
        if (texts.length === 1 && isNote) {
            return "A note";
        }
        if (!mappedIndexes.some(index => hasValue(getCell(row, index)))) {
            return "Nothing in the imported columns";
        }
        return undefined;
    };

    return new Map(rows.map(row => [row, findReason(row)]).filter(([, reason]) => reason));
};
