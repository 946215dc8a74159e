import { createFieldError, ErrorCode } from "@sambang/domain/errors";

const readFilePart = async (request, maxBytes) => {
    try {
        // throwFileSizeLimit misses a limit that falls on a chunk boundary. `truncated` does not.
        const part = await request.file({
            limits: { fileSize: maxBytes, files: 1 },
            throwFileSizeLimit: false,
        });
        return part && { bytes: await part.toBuffer(), isTruncated: part.file.truncated };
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
