import { utils, write } from "@e965/xlsx";

/** Builds the text of a file from its `lines`. */
export const buildCsv = (...lines) => `${lines.join("\n")}\n`;

/**
 * Builds a workbook from `{ [sheetName]: rows }`. A cell is a value, or a SheetJS cell object.
 * `editWorkbook` can change the SheetJS workbook before it is written.
 */
export const buildWorkbookFile = (rowsBySheet, { bookType = "xlsx", editWorkbook } = {}) => {
    const workbook = utils.book_new();
    for (const [name, rows] of Object.entries(rowsBySheet)) {
        utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { dense: true }), name);
    }
    editWorkbook?.(workbook);
    return write(workbook, { type: "buffer", bookType, compression: true });
};

/** Builds a cell that holds `value` and shows it in the Excel number `format`. */
export const buildNumberCell = (value, format) => ({ t: "n", v: value, z: format });

/** Uploads `content`, a string or bytes, with the query `options`, and returns the report. */
export const importFile = (adminClient, resource, content, options) => {
    const form = new FormData();
    form.append("file", new Blob([content]), "upload");
    return adminClient.post(`/admin/imports/${resource}?${new URLSearchParams(options)}`, form);
};

/** Returns the first page of `/admin/<resource>`, with only the `fields` of each record. */
export const listFields = async (adminClient, resource, fields) => {
    const { rows } = await adminClient.get(`/admin/${resource}`);
    return rows.map(row => Object.fromEntries(fields.map(field => [field, row[field]])));
};
