import { ApiError, ErrorCode } from "./errors.js";
import { formatNumber } from "./formats.js";

const MAX_REPORTED_FIELDS = 20;
const REPORT_OPTIONS = { abortEarly: false, errors: { wrap: { label: false, array: false } } };

// Replaces those of joi's default messages that are too technical for a form.
const MESSAGE_FORMATTERS = {
    "string.empty": ({ label }) => `${label} is required`,
    "string.min": ({ label, limit }) => `${label} needs at least ${limit} characters`,
    "string.max": ({ label, limit }) =>
        `${label} can have at most ${formatNumber(limit)} characters`,
    "string.email": ({ label }) => `${label} must look like name@company.com`,
    "string.pattern.name": ({ label, name }) => `${label} must be ${name}`,
    "string.pattern.invert.base": ({ label }) => `${label} has a character that cannot be saved`,
    "number.integer": ({ label }) => `${label} must be a whole number`,
    "number.min": ({ label, limit }) => `${label} must be at least ${formatNumber(limit)}`,
    "number.max": ({ label, limit }) => `${label} can be at most ${formatNumber(limit)}`,
    "number.unsafe": ({ label }) => `${label} is too large`,
    "number.precision": ({ label, limit }) => `${label} can have at most ${limit} decimals`,
};

const formatMessage = detail => MESSAGE_FORMATTERS[detail.type]?.(detail.context) ?? detail.message;

/**
 * Validates `input` against a joi `schema`. Returns `{ value }` with the converted input, or
 * `{ fields }` with the first message for each invalid field path.
 */
export const validateInput = (schema, input) => {
    // joi caches each field's preferences only under its default options, so valid input uses those.
    const { value, error } = schema.validate(input);
    if (!error) {
        return { value };
    }
    const { details } = schema.validate(input, REPORT_OPTIONS).error;
    const fields = {};
    for (const detail of details.slice(0, MAX_REPORTED_FIELDS)) {
        fields[detail.path.join(".")] ??= formatMessage(detail);
    }
    return { fields };
};

/** Returns the converted `input`, or throws VALIDATION_FAILED. A missing `input` is invalid. */
export const parseInput = (schema, input = null) => {
    const { value, fields } = validateInput(schema, input);
    if (fields) {
        const [message] = Object.values(fields);
        throw new ApiError(ErrorCode.VALIDATION_FAILED, { message, fields });
    }
    return value;
};
