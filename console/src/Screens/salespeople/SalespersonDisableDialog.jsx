import { Text } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../../Components/ConfirmDialog.jsx";
import { UnsentOrdersNotice } from "./UnsentOrdersNotice.jsx";

export const SalespersonDisableDialog = ({ salesperson, onClose }) => {
    const { id, name, customer_count, device_id, last_sync_at } = salesperson;
    return (
        <ConfirmDialog
            title={`Disable ${name}?`}
            confirmLabel="Disable"
            successMessage={`${name} disabled`}
            onConfirm={() => api.patch(`/salespeople/${id}`, { status: "disabled" })}
            onClose={onClose}
        >
            <Text>
                They can no longer use the app. Their past orders and visits stay, and you can
                enable them again at any time.
            </Text>
            {customer_count > 0 && (
                <Text>
                    No other phone shows their {formatCount(customer_count, "customer")} until you
                    assign another salesperson.
                </Text>
            )}
            {(device_id || last_sync_at) && <UnsentOrdersNotice salesperson={salesperson} />}
        </ConfirmDialog>
    );
};
