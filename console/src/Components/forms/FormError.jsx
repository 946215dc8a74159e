import { useFormikContext } from "formik";
import { Notice } from "../Notice.jsx";

const findMessageWithoutField = (fields, values) =>
    Object.entries(fields).find(([name]) => !(name in values))?.[1];

const getServerMessage = ({ fields, message }, values) =>
    fields ? findMessageWithoutField(fields, values) : message;

/** Shows the error of the enclosing ValidatedForm that belongs to none of its fields. */
export const FormError = noticeProps => {
    const { values, errors, status, submitCount } = useFormikContext();
    const message =
        findMessageWithoutField(errors, values) ??
        (status && getServerMessage(status.error, values));
    if (submitCount === 0 || !message) {
        return null;
    }
    return (
        <Notice tone="error" {...noticeProps}>
            {message}
        </Notice>
    );
};
