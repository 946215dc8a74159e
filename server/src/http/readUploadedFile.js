import { createFieldError, ErrorCode } from "@sambang/domain/errors";

/** Returns the bytes of the request's multipart file. `sizeLabel` is `maxBytes` as users read it. */
export const readUploadedFile = async (request, { maxBytes, sizeLabel }) => {
    let bytes;
    try {
        const file = await request.file({ limits: { fileSize: maxBytes, files: 1 } });
        bytes = await file?.toBuffer();
    } catch (error) {
        if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
            const message = `The file is larger than ${sizeLabel}`;
            throw createFieldError("file", message, ErrorCode.PAYLOAD_TOO_LARGE);
        }
        throw createFieldError("file", `The upload could not be read: ${error.message}`);
    }
    if (!bytes) {
        throw createFieldError("file", "Choose a file");
    }
    return bytes;
};
