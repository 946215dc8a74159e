import { createFieldError, ErrorCode } from "@sambang/domain/errors";

const { DUPLICATE_VALUE, VALIDATION_FAILED } = ErrorCode;

// The constraints that valid-looking input can violate, as [field, message, code].
const FIELD_ERRORS_BY_CONSTRAINT = {
    auth_users_email_key: ["email", "An account with this email already exists", DUPLICATE_VALUE],
    customers_code_key: ["code", "Another customer has this code", DUPLICATE_VALUE],
    price_lists_name_key: ["name", "Another price list has this name", DUPLICATE_VALUE],
    products_sku_key: ["sku", "Another product has this SKU", DUPLICATE_VALUE],
    salespeople_code_key: ["code", "Another salesperson has this code", DUPLICATE_VALUE],
    // A salesperson's id is derived from the code, so parallel inserts of one code violate this key.
    salespeople_pkey: ["code", "Another salesperson has this code", DUPLICATE_VALUE],
    ads_dates_check: ["end_date", "End date cannot be before the start date", VALIDATION_FAILED],
    customers_price_list_fkey: ["price_list_id", "Price list does not exist", VALIDATION_FAILED],
    customers_salesperson_fkey: ["salesperson_id", "Salesperson does not exist", VALIDATION_FAILED],
    price_items_product_fkey: ["items", "One of the products does not exist", VALIDATION_FAILED],
};

/** Returns the ApiError for a PostgreSQL `error` that the request's input caused, or undefined. */
export const findConstraintError = error => {
    const fieldError = FIELD_ERRORS_BY_CONSTRAINT[error.constraint];
    return fieldError && createFieldError(...fieldError);
};
