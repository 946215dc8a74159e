import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { runMasterDataChange } from "../database/transactions.js";
import { readSheets } from "./files/readSheets.js";
import { describeTable, selectPreviewRows, summarizeRows } from "./importReport.js";
import { buildTable } from "./layout/buildTable.js";
import { selectSheet } from "./layout/selectSheet.js";
import { isChangedRow } from "./planRows.js";
import { customerImport } from "./resources/customerImport.js";
import { priceImport } from "./resources/priceImport.js";
import { productImport } from "./resources/productImport.js";

const IMPORTERS = {
    products: productImport,
    customers: customerImport,
    "price-items": priceImport,
};

/** Rolls back a master-data change that saves no row, so that `data_version` does not advance. */
class NothingToSave extends Error {}

/** `questions` has a message for each option that the user must set before the rows can be read. */
const readLayout = async (importer, { bytes, options }) => {
    const sheets = await readSheets(bytes, importer.columnNames);
    const sheetNames = sheets.flatMap(({ name }) => name ?? []);
    const sheet = selectSheet(sheets, importer.columnNames, options.sheet);
    if (!sheet) {
        return { sheetNames, questions: { sheet: `Choose a sheet: ${sheetNames.join(", ")}` } };
    }
    const table = buildTable(sheet, importer.columnNames, options);
    return { sheetNames, sheet, table, questions: importer.findQuestions(table, options) };
};

/** Compares inside the change, so that no other edit comes between the comparison and the save. */
const saveTable = async (database, importer, table, { distributorId, options }) => {
    let report;
    try {
        await runMasterDataChange(database, distributorId, async change => {
            const rowPlans = await importer.planImport(
                change.transaction,
                distributorId,
                table,
                options,
            );
            const summary = summarizeRows(rowPlans);
            const records = rowPlans.filter(isChangedRow).map(rowPlan => rowPlan.record);
            report = {
                is_committed: summary.invalid_count === 0 || options.skip_invalid,
                ...summary,
            };
            if (!report.is_committed || records.length === 0) {
                throw new NothingToSave();
            }
            await importer.saveRecords(change, records);
        });
    } catch (error) {
        if (!(error instanceof NothingToSave)) {
            throw error;
        }
    }
    return report;
};

const describePreview = (importer, { sheetNames, sheet, table, questions }, options, rowPlans) => ({
    sheets: sheetNames,
    questions,
    table: table
        ? { ...describeTable(sheet, table), ...importer.describeOptions?.(table, options) }
        : null,
    rows: selectPreviewRows(rowPlans),
});

/** Runs `task`, which is `{ distributorId, resource, bytes, options }`, and returns the response. */
export const runImport = async (database, task) => {
    const { distributorId, resource, options } = task;
    const importer = IMPORTERS[resource];
    const layout = await readLayout(importer, task);
    const [question] = Object.values(layout.questions);
    if (question && !options.preview) {
        throw new ApiError(ErrorCode.VALIDATION_FAILED, {
            message: question,
            fields: layout.questions,
        });
    }
    if (!options.dry_run && !options.preview) {
        return saveTable(database, importer, layout.table, task);
    }
    const rowPlans = question
        ? []
        : await importer.planImport(database, distributorId, layout.table, options);
    return {
        is_committed: false,
        ...summarizeRows(rowPlans),
        ...(options.preview && describePreview(importer, layout, options, rowPlans)),
    };
};
