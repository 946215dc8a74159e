// A workbook is built in memory, at about 7 KB an order line. CSV is streamed and has no limit.
export const MAX_XLSX_ROWS = 50_000;

export const MAX_PRINTED_ORDERS = 1000;
