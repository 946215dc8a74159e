import { CellError, validateCellValue } from "./cells/CellError.js";
import { getCell } from "./cells/cells.js";

/** Reads the fields of one row of a table, and collects its `errors` and `warnings`. */
export class RowReader {
    errors = [];
    warnings = [];

    constructor(table, row) {
        this.table = table;
        this.row = row;
    }

    hasColumn(field) {
        return field in this.table.mapping;
    }

    getCell(field) {
        return getCell(this.row, this.table.mapping[field]);
    }

    addError(field, message) {
        this.errors.push(this.#buildNotice(field, message));
    }

    addWarning(field, message) {
        this.warnings.push(this.#buildNotice(field, message));
    }

    /**
     * Returns `parseCell(cell)`, checked against the optional joi `schema`. Returns undefined
     * when the file lacks the column, or after adding an error.
     */
    readField(field, parseCell, schema) {
        if (!this.hasColumn(field)) {
            return undefined;
        }
        const cell = this.getCell(field);
        if (cell.error) {
            this.addError(field, cell.error);
            return undefined;
        }
        try {
            const value = parseCell(cell);
            return schema ? validateCellValue(schema, value) : value;
        } catch (error) {
            if (!(error instanceof CellError)) {
                throw error;
            }
            this.addError(field, error.message);
            return undefined;
        }
    }

    #buildNotice(field, message) {
        const column = this.table.headers[this.table.mapping[field]] ?? field;
        return { row: this.row.number, column, message };
    }
}
