import { mdiCancel, mdiPencilOutline, mdiRestore } from "@mdi/js";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../ConfirmDialog.jsx";
import { showErrorToast, showToast } from "../toasts.jsx";
import { RowMenu } from "./RowMenu.jsx";

const DEFAULT_WORDING = {
    deactivate: "Deactivate",
    deactivated: "deactivated",
    reactivate: "Reactivate",
    reactivated: "reactivated",
};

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
    wording = DEFAULT_WORDING,
}) => {
    const [isConfirming, setIsConfirming] = useState(false);
    const setActive = active => api.patch(`${path}/${record.id}`, { active });
    const reactivation = useMutation({
        mutationFn: () => setActive(true),
        onSuccess: () => showToast(`${record.name} ${wording.reactivated}`),
        onError: showErrorToast,
    });

    const editItem = { label: editLabel, icon: mdiPencilOutline, onClick: onEdit };
    const activationItem = record.active
        ? {
              label: wording.deactivate,
              icon: mdiCancel,
              isDestructive: true,
              onClick: onDeactivate ?? (() => setIsConfirming(true)),
          }
        : { label: wording.reactivate, icon: mdiRestore, onClick: reactivation.mutate };

    return (
        <>
            <RowMenu name={record.name} items={[editItem, ...extraItems, activationItem]} />
            {isConfirming && (
                <ConfirmDialog
                    title={`${wording.deactivate} ${record.name}?`}
                    confirmLabel={wording.deactivate}
                    successMessage={`${record.name} ${wording.deactivated}`}
                    onConfirm={() => setActive(false)}
                    onClose={() => setIsConfirming(false)}
                >
                    {deactivationText}
                </ConfirmDialog>
            )}
        </>
    );
};
