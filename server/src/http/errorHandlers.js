import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { findConstraintError } from "../database/constraintErrors.js";

const convertToApiError = error => {
    if (error instanceof ApiError) {
        return error;
    }
    if (error.statusCode === 413) {
        return new ApiError(ErrorCode.PAYLOAD_TOO_LARGE);
    }
    // Fastify and its plugins set a 4xx statusCode on a request that they cannot parse.
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new ApiError(ErrorCode.VALIDATION_FAILED, { message: error.message });
    }
    return findConstraintError(error) ?? new ApiError(ErrorCode.INTERNAL_ERROR);
};

export const handleError = (error, request, reply) => {
    const { status, code, message, fields } = convertToApiError(error);
    if (code === ErrorCode.INTERNAL_ERROR) {
        request.log.error({ err: error, req: request }, "Request failed");
    }
    return reply.code(status).send({ code, message, fields });
};

export const handleUnknownRoute = async () => {
    throw new ApiError(ErrorCode.NOT_FOUND, { message: "No route matches this method and path." });
};
