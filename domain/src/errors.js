/** The HTTP status and default user-facing message of every error code in the API. */
export const ERROR_CATALOGUE = {
    MALFORMED_REQUEST: {
        status: 400,
        message: "The request is incomplete, or its address and headers are above 16 KB.",
    },
    INVALID_CREDENTIALS: { status: 401, message: "Wrong code or PIN" },
    SESSION_EXPIRED: { status: 401, message: "Your session has ended. Sign in again." },
    DEVICE_MISMATCH: { status: 403, message: "This phone is no longer linked to your account." },
    SALESPERSON_DISABLED: { status: 403, message: "Your account is disabled – ask your admin" },
    OWNER_REQUIRED: { status: 403, message: "Only the owner can do this." },
    CROSS_ORIGIN_REQUEST: { status: 403, message: "This request came from another site." },
    NOT_FOUND: { status: 404, message: "This record does not exist." },
    DEVICE_ALREADY_BOUND: {
        status: 409,
        message: "Salesperson already bound to another device – ask your admin to reset",
    },
    DUPLICATE_VALUE: { status: 409, message: "This value is already in use." },
    PRICE_LIST_IN_USE: { status: 409, message: "Active customers still use this price list." },
    ORDER_NOT_VOIDABLE: { status: 409, message: "Only a synced order can be voided." },
    NO_NEW_ORDERS: { status: 409, message: "There are no new orders to export." },
    PAYLOAD_TOO_LARGE: { status: 413, message: "The request is too large." },
    VALIDATION_FAILED: { status: 422, message: "Some values are not valid." },
    TOO_MANY_ATTEMPTS: { status: 429, message: "Too many attempts. Try again in 15 minutes." },
    INTERNAL_ERROR: { status: 500, message: "Something went wrong on the server. Try again." },
    DATABASE_UNAVAILABLE: { status: 503, message: "The server cannot reach its database." },
};

export const ErrorCode = Object.fromEntries(Object.keys(ERROR_CATALOGUE).map(code => [code, code]));

/** An error that the API reports as `{ code, message, fields? }`. */
export class ApiError extends Error {
    /** `fields` maps a field path, such as `lines.0.qty_base`, to the message for that field. */
    constructor(code, { message = ERROR_CATALOGUE[code].message, fields } = {}) {
        super(message);
        this.name = "ApiError";
        this.code = code;
        this.status = ERROR_CATALOGUE[code].status;
        this.fields = fields;
    }
}

export const createFieldError = (field, message, code = ErrorCode.VALIDATION_FAILED) =>
    new ApiError(code, { message, fields: { [field]: message } });
