import { useDisclosure } from "@mantine/hooks";
import { mdiAccountRemoveOutline, mdiLockReset } from "@mdi/js";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../../Components/ConfirmDialog.jsx";
import { RowMenu } from "../../Components/table/RowMenu.jsx";
import { PasswordResetDrawer } from "./settingsDrawers.js";

const RemovalDialog = ({ account, onClose }) => (
    <ConfirmDialog
        title="Remove this staff account?"
        confirmLabel="Remove"
        successMessage="Staff account removed"
        onConfirm={() => api.delete(`/staff/${account.id}`)}
        onClose={onClose}
    >
        {account.email} is signed out at once and can no longer sign in. Everything they entered or
        exported stays.
    </ConfirmDialog>
);

export const StaffMenu = ({ account }) => {
    const [isResetOpen, resetDrawer] = useDisclosure();
    const [isRemovalOpen, removalDialog] = useDisclosure();
    const items = [
        { label: "Reset password", icon: mdiLockReset, onClick: resetDrawer.open },
        {
            label: "Remove",
            icon: mdiAccountRemoveOutline,
            isDestructive: true,
            onClick: removalDialog.open,
        },
    ];
    return (
        <>
            <RowMenu name={account.email} items={items} />
            {isResetOpen && <PasswordResetDrawer account={account} onClose={resetDrawer.close} />}
            {isRemovalOpen && <RemovalDialog account={account} onClose={removalDialog.close} />}
        </>
    );
};
