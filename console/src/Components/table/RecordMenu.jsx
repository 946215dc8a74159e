import { mdiCancel, mdiPencilOutline, mdiRestore } from "@mdi/js";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../ConfirmDialog.jsx";
import { showErrorToast, showToast } from "../toasts.jsx";
import { RowMenu } from "./RowMenu.jsx";

/**
 * The RowMenu of a `record` at `path` that has `name` and `active`: Edit, `extraItems`, and
 * Deactivate or Reactivate. `deactivationText` says what stops and what stays, in a confirmation
 * that `onDeactivate` replaces.
 */
export const RecordMenu = ({
    path,
    record,
    onEdit,
    editLabel = "Edit",
    extraItems = [],
    deactivationText,
    onDeactivate,
}) => {
    const [isConfirming, setIsConfirming] = useState(false);
    const setActive = active => api.patch(`${path}/${record.id}`, { active });
    const reactivation = useMutation({
        mutationFn: () => setActive(true),
        onSuccess: () => showToast(`${record.name} reactivated`),
        onError: showErrorToast,
    });

    const editItem = { label: editLabel, icon: mdiPencilOutline, onClick: onEdit };
    const activationItem = record.active
        ? {
              label: "Deactivate",
              icon: mdiCancel,
              isDestructive: true,
              onClick: onDeactivate ?? (() => setIsConfirming(true)),
          }
        : { label: "Reactivate", icon: mdiRestore, onClick: reactivation.mutate };

    return (
        <>
            <RowMenu name={record.name} items={[editItem, ...extraItems, activationItem]} />
            {isConfirming && (
                <ConfirmDialog
                    title={`Deactivate ${record.name}?`}
                    confirmLabel="Deactivate"
                    successMessage={`${record.name} deactivated`}
                    onConfirm={() => setActive(false)}
                    onClose={() => setIsConfirming(false)}
                >
                    {deactivationText}
                </ConfirmDialog>
            )}
        </>
    );
};
