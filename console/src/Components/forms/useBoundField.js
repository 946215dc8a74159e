import { useFormikContext } from "formik";

/**
 * Returns `{ name, value, error, onChange(value) }` for a field of the enclosing ValidatedForm.
 * Validation errors appear from the first submit. A server error lasts until the value changes.
 */
export const useBoundField = name => {
    const { values, errors, status, submitCount, setFieldValue } = useFormikContext();
    const value = values[name];
    const validationError = submitCount > 0 ? errors[name] : undefined;
    const serverError =
        status?.submittedValues[name] === value ? status?.error.fields?.[name] : undefined;
    return {
        name,
        value,
        error: validationError ?? serverError,
        onChange: nextValue => setFieldValue(name, nextValue),
    };
};
