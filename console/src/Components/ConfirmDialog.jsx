import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { Dialog } from "./Dialog.jsx";
import { Notice } from "./Notice.jsx";
import { showToast } from "./toasts.jsx";

/**
 * Asks before running the request `onConfirm`. On success it calls `onClose`, then
 * `onConfirmed(result)`. On failure it stays open with the server's message.
 */
export const ConfirmDialog = ({
    title,
    confirmLabel,
    isDestructive = true,
    successMessage,
    onConfirm,
    onConfirmed,
    onClose,
    children,
}) => {
    const mutation = useMutation({
        mutationFn: () => onConfirm(),
        onSuccess: result => {
            if (successMessage) {
                showToast(successMessage);
            }
            onClose();
            onConfirmed?.(result);
        },
    });
    const closeUnlessPending = () => {
        if (!mutation.isPending) {
            onClose();
        }
    };
    const actions = (
        <>
            <Button variant="subtle" onClick={closeUnlessPending} data-autofocus>
                Cancel
            </Button>
            <Button
                color={isDestructive ? "red" : "blue"}
                loading={mutation.isPending}
                onClick={() => mutation.mutate()}
            >
                {confirmLabel}
            </Button>
        </>
    );
    return (
        <Dialog title={title} actions={actions} onClose={closeUnlessPending}>
            {children}
            {mutation.error && <Notice tone="error">{mutation.error.message}</Notice>}
        </Dialog>
    );
};
