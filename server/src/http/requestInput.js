import { ApiError, ErrorCode } from "@sambang/domain/errors";
import { MAX_LIST_PAGE_SIZE } from "@sambang/domain/limits";
import { createTextField, idField } from "@sambang/domain/schemas/fields";
import Joi from "joi";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE = 1_000_000;
const MAX_SEARCH_LENGTH = 200;

export const searchField = createTextField(MAX_SEARCH_LENGTH).empty("");

export const listQuerySchema = Joi.object({
    search: searchField,
    page: Joi.number().integer().min(1).max(MAX_PAGE).default(1),
    page_size: Joi.number().integer().min(1).max(MAX_LIST_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

/** Adds `sort` and `direction` to the list query. The first key of `sortExpressions` is the default. */
export const createSortedListSchema = (sortExpressions, filterFields) => {
    const sortKeys = Object.keys(sortExpressions);
    return listQuerySchema.keys({
        sort: Joi.valid(...sortKeys).default(sortKeys[0]),
        direction: Joi.valid("asc", "desc").default("asc"),
        ...filterFields,
    });
};

/** Returns the `:id` path parameter. A malformed id is treated like an unknown one. */
export const parseIdParameter = request => {
    const { value, error } = idField.validate(request.params.id);
    if (error) {
        throw new ApiError(ErrorCode.NOT_FOUND);
    }
    return value;
};
