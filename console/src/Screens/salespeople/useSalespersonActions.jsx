import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../Api/client.js";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { showErrorToast, showToast } from "../../Components/toasts.jsx";
import { ActivationCodesDialog } from "./ActivationCodesDialog.jsx";
import { DeviceResetDialog } from "./DeviceResetDialog.jsx";
import { SalespersonDisableDialog } from "./SalespersonDisableDialog.jsx";

const PinDrawer = createLazyComponent(() => import("./PinDrawer.jsx"), "PinDrawer");
const SalespersonDrawer = createLazyComponent(
    () => import("./SalespersonDrawer.jsx"),
    "SalespersonDrawer",
);

/**
 * Returns the page's `actions`, and the `dialog` element that one of them has opened. The dialog
 * belongs to the page, because its row can leave the filter before a new PIN has been shown.
 */
export const useSalespersonActions = () => {
    const [dialog, setDialog] = useState(null);
    const openDialog = (Component, props) =>
        setDialog(<Component {...props} onClose={() => setDialog(null)} />);
    const openPinDialog = (Component, salesperson) =>
        openDialog(Component, {
            salesperson,
            onPinSaved: pin => openDialog(ActivationCodesDialog, { salesperson, pin }),
        });
    const setPin = salesperson => openPinDialog(PinDrawer, salesperson);

    const enableMutation = useMutation({
        mutationFn: ({ id }) => api.patch(`/salespeople/${id}`, { status: "active" }),
        onSuccess: ({ name }) => showToast(`${name} enabled`),
        onError: showErrorToast,
    });

    const actions = {
        setPin,
        addSalesperson: () => openDialog(SalespersonDrawer, { onSaved: setPin }),
        editSalesperson: salesperson => openDialog(SalespersonDrawer, { salesperson }),
        resetDevice: salesperson => openPinDialog(DeviceResetDialog, salesperson),
        disableSalesperson: salesperson => openDialog(SalespersonDisableDialog, { salesperson }),
        enableSalesperson: enableMutation.mutate,
    };
    return { actions, dialog };
};
