import { api } from "./client.js";
import { downloadFile } from "./downloadFile.js";

export const createExportBatch = max_flag_count => api.post("/export-batches", { max_flag_count });

/** Saves the file of `batch`, and then tells the server that it arrived. */
export const downloadExportBatch = async (batch, formatParams) => {
    await downloadFile(`/export-batches/${batch.id}/file`, formatParams);
    try {
        await api.put(`/export-batches/${batch.id}/downloaded`, {});
    } catch (cause) {
        throw new Error(
            "The file was saved, but could not be marked as downloaded. If you download it again, use only one copy.",
            { cause },
        );
    }
};
