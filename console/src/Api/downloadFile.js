import { parse as parseContentDisposition } from "content-disposition";
import { api, FILE_TRANSFER_TIMEOUT_MS } from "./client.js";

// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

const readFile = async response => {
    const { parameters } = parseContentDisposition(response.headers.get("content-disposition"));
    return { blob: await response.blob(), fileName: parameters.filename };
};

/** Saves the response of `GET path` under the server's file name, or throws RequestError. */
export const downloadFile = async (path, params) => {
    const { blob, fileName } = await api.get(path, params, {
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        readResponse: readFile,
    });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
};
