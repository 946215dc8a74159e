import { validateInput } from "@sambang/domain/validation";

const MAX_QUOTED_LENGTH = 60;

/** The reason, in the user's words, that a cell cannot be imported. */
export class CellError extends Error {}

export const truncateText = text =>
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

export const quoteText = text => `“${truncateText(text)}”`;

/** Returns `input` as the joi `schema` converts it, or throws the message that a form would show. */
export const validateCellValue = (schema, input) => {
    const { value, fields } = validateInput(schema, input);
    if (fields) {
        throw new CellError(Object.values(fields)[0]);
    }
    return value;
};
