import Papa from "papaparse";

/** Returns the rows of a downloaded CSV file as objects of strings, keyed by its header. */
export const parseCsvRows = bytes =>
    Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export const listReferences = rows => rows.map(row => row.order_reference);
