import { validateInput } from "@sambang/domain/validation";

/** An action that a business rule refuses. Its message is written for the salesperson. */
export class RuleError extends Error {}

/** Returns `input` as converted by the joi `schema`, or throws a RuleError. */
export const parseRuleInput = (schema, input) => {
    const { value, fields } = validateInput(schema, input);
    if (fields) {
        throw new RuleError(Object.values(fields)[0]);
    }
    return value;
};
