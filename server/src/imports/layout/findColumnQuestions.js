import { quoteText } from "../cells/CellError.js";

/** Returns a message for each `column_<field>` option that the user must set before importing. */
export const findColumnQuestions = (table, fieldLabels, requiredFields) => {
    const questions = {};
    for (const [field, label] of Object.entries(fieldLabels)) {
        const candidates = table.ambiguousColumns[field];
        if (candidates) {
            const headers = candidates.map(index => quoteText(table.headers[index])).join(" or ");
            questions[`column_${field}`] = `Choose the column for ${label}: ${headers}`;
        } else if (requiredFields.includes(field) && !(field in table.mapping)) {
            questions[`column_${field}`] = `No column is named ${label}. Choose the column for it`;
        }
    }
    return questions;
};
