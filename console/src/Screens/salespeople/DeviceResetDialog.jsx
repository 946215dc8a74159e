import { Checkbox, Text } from "@mantine/core";
import { useState } from "react";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../../Components/ConfirmDialog.jsx";
import { generatePin, savePin } from "./pins.js";
import { UnsentOrdersNotice } from "./UnsentOrdersNotice.jsx";

export const DeviceResetDialog = ({ salesperson, onPinSaved, onClose }) => {
    const [shouldReplacePin, setShouldReplacePin] = useState(false);

    const resetDevice = async () => {
        // The PIN changes first, so that a failure never leaves the old PIN able to bind a device.
        const newPin = shouldReplacePin ? await savePin(salesperson, generatePin()) : null;
        await api.delete(`/salespeople/${salesperson.id}/device`);
        return newPin;
    };

    return (
        <ConfirmDialog
            title={`Reset the device of ${salesperson.name}?`}
            confirmLabel="Reset device"
            successMessage="Device reset"
            onConfirm={resetDevice}
            onConfirmed={newPin => newPin && onPinSaved(newPin)}
            onClose={onClose}
        >
            <Text>
                Their phone is signed out, and the next phone to activate takes its place. Their
                customers and synced orders stay.
            </Text>
            <UnsentOrdersNotice salesperson={salesperson} />
            <Checkbox
                label="Also generate a new PIN"
                description="Do this if the phone was lost or someone else knows the PIN."
                checked={shouldReplacePin}
                onChange={event => setShouldReplacePin(event.target.checked)}
            />
        </ConfirmDialog>
    );
};
