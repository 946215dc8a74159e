import { uploadFile } from "./uploadFile.js";

/** Posts `file` with the query `options`. `onProgress` gets the uploaded fraction, from 0 to 1. */
export const postImport = ({ resource, file, options, signal, onProgress }) => {
    const formData = new FormData();
    formData.append("file", file);
    onProgress(0);
    return uploadFile(`/imports/${resource}`, formData, { params: options, signal, onProgress });
};
