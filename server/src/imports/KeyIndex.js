import { normalizeKey } from "./cells/cells.js";

/** Finds stored records by a code or a name, in any letter case. */
export class KeyIndex {
    #recordsByKey = new Map();
    #zeroPaddedKeys = new Map();

    constructor(records, keyField) {
        for (const record of records) {
            const key = normalizeKey(record[keyField]);
            this.#recordsByKey.set(key, record);
            if (/^0\d+$/.test(key)) {
                this.#zeroPaddedKeys.set(key.replace(/^0+(?=\d)/, ""), key);
            }
        }
    }

    /** `cellText` must be normalized, as the `text` of a cell is. */
    find(cellText) {
        return this.#recordsByKey.get(cellText.toLowerCase());
    }

    /** Returns the stored key, such as "0017", that a spreadsheet would have turned into "17". */
    findZeroPaddedKey(cellText) {
        return this.#zeroPaddedKeys.get(cellText);
    }
}
