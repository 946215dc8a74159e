import { RowResult } from "@sambang/domain/imports";
import { CellError } from "../cells/CellError.js";
import { normalizeText } from "../cells/cells.js";
import { parseCodeCell } from "../cells/textParsers.js";
import { KeyIndex } from "../KeyIndex.js";
import { createDuplicateCheck, planRows } from "../planRows.js";

/** Reads a code that is not in `storedIndex`, and refuses one that a spreadsheet has damaged. */
export const parseUnknownKeyCell = (cell, storedIndex) => {
    const zeroPaddedKey = storedIndex.findZeroPaddedKey(cell.text);
    if (zeroPaddedKey) {
        throw new CellError(
            `${cell.text} looks like ${zeroPaddedKey} without its leading zeros. ` +
                "Format the column as Text and type the code again",
        );
    }
    return parseCodeCell(cell);
};

/** A stored text stays as it is, even one such as "-" that would mean something else if new. */
const repeatsStoredText = (cell, storedValue) =>
    typeof storedValue === "string" && cell.text === normalizeText(storedValue);

const readChangedValues = (reader, storedRecord, { parsers, schemas }) => {
    const values = {};
    for (const [field, parseCell] of Object.entries(parsers)) {
        if (repeatsStoredText(reader.getCell(field), storedRecord?.[field])) {
            continue;
        }
        const value = reader.readField(
            field,
            cell => parseCell(cell, { reader, storedRecord }),
            schemas[field],
        );
        if (value !== undefined && value !== storedRecord?.[field]) {
            values[field] = value;
        }
    }
    return values;
};

const checkRequiredColumns = (reader, record, { requiredFields, fieldLabels, noun }) => {
    for (const field of requiredFields) {
        if (!reader.hasColumn(field) && record[field] === undefined) {
            const label = fieldLabels[field].toLowerCase();
            reader.addError(field, `A new ${noun} needs a ${label}, and no column has it`);
        }
    }
};

const describeResult = (storedRecord, values) => {
    if (!storedRecord) {
        return { result: RowResult.CREATED };
    }
    const changes = Object.entries(values).map(([field, value]) => ({
        field,
        from: storedRecord[field],
        to: value,
    }));
    return { result: changes.length > 0 ? RowResult.UPDATED : RowResult.UNCHANGED, changes };
};

/**
 * Plans the rows of a product or customer file. Each valid row's plan has the whole `record`.
 * `rules.parsers` has a cell parser for each field, which returns undefined to leave it alone.
 */
export const planRecords = (table, storedRecords, rules) => {
    const { keyField, schemas, defaults, checkRecord } = rules;
    const storedIndex = new KeyIndex(storedRecords, keyField);
    const checkDuplicate = createDuplicateCheck(keyField);
    const parseKeyCell = cell => parseUnknownKeyCell(cell, storedIndex);

    const planRow = reader => {
        const storedRecord = storedIndex.find(reader.getCell(keyField).text);
        const key =
            storedRecord?.[keyField] ?? reader.readField(keyField, parseKeyCell, schemas[keyField]);
        if (key !== undefined) {
            checkDuplicate(reader, key.toLowerCase());
        }
        const values = readChangedValues(reader, storedRecord, rules);
        const record = { ...(storedRecord ?? defaults), [keyField]: key, ...values };
        checkRequiredColumns(reader, record, rules);
        checkRecord?.(reader, record);
        if (reader.errors.length > 0) {
            return { result: RowResult.INVALID };
        }
        return { ...describeResult(storedRecord, values), key, name: record.name, record };
    };

    return planRows(table, { keyField, storedIndex, planRow });
};
