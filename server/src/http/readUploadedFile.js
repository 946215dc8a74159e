import { createFieldError, ErrorCode } from "@sambang/domain/errors";

const readFilePart = async (request, maxBytes) => {
    try {
        const parts = request.files({
            // An option sent as a form field, such as dry_run, must not be ignored.
            limits: { fileSize: maxBytes, files: 1, fields: 0 },
            // This check misses a limit that falls on a chunk boundary. `truncated` does not.
            throwFileSizeLimit: false,
        });
        let file;
        // The loop runs to its end, which throws for a field or a second file.
        for await (const part of parts) {
            file = { bytes: await part.toBuffer(), isTruncated: part.file.truncated };
        }
        return file;
    } catch (error) {
        throw createFieldError("file", `The upload could not be read: ${error.message}`);
    }
};

/** Returns the bytes of the request's multipart file. `sizeLabel` is `maxBytes` as users read it. */
export const readUploadedFile = async (request, { maxBytes, sizeLabel }) => {
    const file = await readFilePart(request, maxBytes);
    if (!file) {
        throw createFieldError("file", "Choose a file");
    }
    if (file.isTruncated) {
        const message = `The file is larger than ${sizeLabel}`;
        throw createFieldError("file", message, ErrorCode.PAYLOAD_TOO_LARGE);
    }
    return file.bytes;
};
