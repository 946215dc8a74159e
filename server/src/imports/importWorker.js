import { ApiError } from "@sambang/domain/errors";
import { connectDatabase } from "../database/connectDatabase.js";
import { runImport } from "./runImport.js";

/**
 * The worker thread's task. It has its own database connection, so that no row crosses to the main
 * thread. An ApiError is returned as data, because cloning an Error drops its `code` and `fields`.
 */
export const runImportTask = async ({ databaseUrl, bytes, ...task }) => {
    const database = await connectDatabase(databaseUrl);
    try {
        return { report: await runImport(database, { ...task, bytes: Buffer.from(bytes) }) };
    } catch (error) {
        if (!(error instanceof ApiError)) {
            throw error;
        }
        return { apiError: { code: error.code, message: error.message, fields: error.fields } };
    } finally {
        await database.end();
    }
};
