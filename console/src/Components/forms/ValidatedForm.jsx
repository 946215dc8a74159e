import { validateInput } from "@sambang/domain/validation";
import { useMutation } from "@tanstack/react-query";
import { Form, FormikProvider, useFormik } from "formik";
import { useEffect, useImperativeHandle, useRef } from "react";
import { showToast } from "../toasts.jsx";

/**
 * A formik form. `buildInput(values)` converts the typed values to the request body, which must
 * match the joi `schema`. `onSubmit(input, values)` sends it, and `onSaved(result, formikHelpers)`
 * follows a success. An error appears at the field of the same name, or else in FormError.
 * Without `schema`, all errors come from `onSubmit`.
 */
export const ValidatedForm = ({
    schema,
    initialValues,
    buildInput = values => values,
    successMessage,
    onSubmit,
    onSaved,
    formikRef,
    className,
    children,
}) => {
    const formRef = useRef(null);
    const validateValues = values => {
        const input = buildInput(values);
        return schema ? validateInput(schema, input) : { value: input };
    };
    const mutation = useMutation({
        mutationFn: values => onSubmit(validateValues(values).value, values),
    });

    const submitValues = async (values, helpers) => {
        helpers.setStatus(undefined);
        try {
            const result = await mutation.mutateAsync(values);
            if (successMessage) {
                showToast(successMessage);
            }
            await onSaved?.(result, helpers);
        } catch (error) {
            helpers.setStatus({ error, submittedValues: values });
        }
    };

    const formik = useFormik({
        initialValues,
        validate: values => validateValues(values).fields,
        onSubmit: submitValues,
    });

    useImperativeHandle(formikRef, () => formik);

    const { submitCount, isSubmitting } = formik;
    useEffect(() => {
        if (submitCount > 0 && !isSubmitting) {
            formRef.current.querySelector("[aria-invalid=true]")?.focus();
        }
    }, [submitCount, isSubmitting]);

    return (
        <FormikProvider value={formik}>
            <Form ref={formRef} className={className} noValidate>
                {typeof children === "function" ? children(formik) : children}
            </Form>
        </FormikProvider>
    );
};
