import writeXlsxFile from "write-excel-file/node";

const DEFAULT_COLUMN_WIDTH = 18;

// With Excel's text format, a code such as 0017 stays text after the user edits its cell.
const TEXT_FORMAT = "@";

const buildCell = (value, column) => {
    if (value === null || column.type === "number") {
        return value;
    }
    return { value: String(value), type: String, format: TEXT_FORMAT };
};

const writeWorkbook = ({ columns, jsonChunks }) => {
    const headerRow = columns.map(column => ({ value: column.name, fontWeight: "bold" }));
    const dataRows = jsonChunks
        .flatMap(json => JSON.parse(json))
        .map(record => record.map((value, index) => buildCell(value, columns[index])));
    return writeXlsxFile([headerRow, ...dataRows], {
        columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
        stickyRowsCount: 1,
    }).toBuffer();
};

export default writeWorkbook;
