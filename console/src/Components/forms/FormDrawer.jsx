import { Button, Drawer, Group, Stack } from "@mantine/core";
import { useRef, useState } from "react";
import { useOpenOnMount } from "../../Hooks/useOpenOnMount.js";
import { useSession } from "../../Hooks/useSession.js";
import { DiscardDialog } from "./DiscardDialog.jsx";
import classes from "./FormDrawer.module.css";
import { FormError } from "./FormError.jsx";
import { SubmitButton } from "./SubmitButton.jsx";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard.jsx";
import { ValidatedForm } from "./ValidatedForm.jsx";

/**
 * A ValidatedForm in a side drawer, open while it is mounted. After a save it calls `onClose`, then
 * `onSaved(result)`. `children` are the fields, or a function of the formik state that returns them.
 */
export const FormDrawer = ({
    title,
    submitLabel = "Save",
    size = 460,
    onClose,
    onSaved,
    children,
    ...formProps
}) => {
    const formikRef = useRef(null);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const { isExpired } = useSession();

    const requestClose = () => {
        const { dirty, isSubmitting } = formikRef.current;
        if (isSubmitting) {
            return;
        }
        if (dirty) {
            setIsConfirmingDiscard(true);
        } else {
            onClose();
        }
    };

    const finishSave = result => {
        onClose();
        return onSaved?.(result);
    };

    const renderForm = formik => (
        <>
            <Stack className={classes.fields}>
                {typeof children === "function" ? children(formik) : children}
            </Stack>
            <Stack gap="sm" className={classes.footer}>
                <FormError />
                <Group justify="flex-end" gap={10}>
                    <Button variant="subtle" onClick={requestClose}>
                        Cancel
                    </Button>
                    <SubmitButton miw={96}>{submitLabel}</SubmitButton>
                </Group>
            </Stack>
            {formik.dirty && !formik.isSubmitting && <UnsavedChangesGuard />}
        </>
    );

    return (
        <>
            <Drawer
                {...useOpenOnMount()}
                title={title}
                position="right"
                size={size}
                closeOnEscape={!isConfirmingDiscard && !isExpired}
                onClose={requestClose}
                classNames={{
                    content: classes.content,
                    header: classes.header,
                    body: classes.body,
                }}
            >
                <ValidatedForm
                    {...formProps}
                    formikRef={formikRef}
                    className={classes.form}
                    onSaved={finishSave}
                >
                    {renderForm}
                </ValidatedForm>
            </Drawer>
            {isConfirmingDiscard && (
                <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
            )}
        </>
    );
};
