import { parse as parseContentDisposition } from "content-disposition";
import { FILE_TRANSFER_TIMEOUT_MS, httpClient, omitEmptyParams } from "./client.js";

// Safari reads the object URL some time after the click.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Saves the response of `GET path` under the server's file name, or throws RequestError. */
export const downloadFile = async (path, params) => {
    const { data, headers } = await httpClient.get(path, {
        params: omitEmptyParams(params),
        responseType: "blob",
        timeout: FILE_TRANSFER_TIMEOUT_MS,
    });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(data);
    link.download = parseContentDisposition(headers["content-disposition"]).parameters.filename;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
};
