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

/** Answers a request that Node's HTTP parser refused, for which there is no `reply`. */
export const handleMalformedHttp = (error, socket) => {
    if (socket.writable) {
        const { status, code, message } = new ApiError(ErrorCode.MALFORMED_REQUEST);
        const body = JSON.stringify({ code, message });
        socket.write(
            `HTTP/1.1 ${status} Bad Request\r\nConnection: close\r\n` +
                `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
        );
    }
    socket.destroy(error);
};

export const handleUnknownRoute = async () => {
    throw new ApiError(ErrorCode.NOT_FOUND, { message: "No route matches this method and path." });
};
