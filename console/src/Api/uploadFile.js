import axios from "axios";
import { buildUrl, FILE_TRANSFER_TIMEOUT_MS, handleFailure } from "./client.js";

/**
 * Like `api.post`, and calls `onProgress(fraction)` while `formData` is sent. It uses axios because
 * fetch reports no upload progress.
 */
export const uploadFile = async (path, formData, { params, signal, onProgress }) => {
    try {
        const response = await axios.post(buildUrl(path, params), formData, {
            signal,
            timeout: FILE_TRANSFER_TIMEOUT_MS,
            onUploadProgress: ({ progress }) => onProgress(progress),
        });
        return response.data;
    } catch (error) {
        return handleFailure(error.response?.data, error);
    }
};
