import { useDisclosure } from "@mantine/hooks";
import { mdiAccountRemoveOutline, mdiLockReset } from "@mdi/js";
import { staffPasswordSchema } from "@sambang/domain/schemas/account";
import { api } from "../../Api/client.js";
import { ConfirmDialog } from "../../Components/ConfirmDialog.jsx";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { RowMenu } from "../../Components/table/RowMenu.jsx";
import { NewPasswordField } from "./NewPasswordField.jsx";

const PasswordResetDrawer = ({ account, onClose }) => (
    <FormDrawer
        title="Reset staff password"
        submitLabel="Reset password"
        schema={staffPasswordSchema}
        initialValues={{ password: "" }}
        successMessage="Password reset"
        onSubmit={input => api.put(`/staff/${account.id}/password`, input)}
        onClose={onClose}
    >
        <NewPasswordField name="password" label="New password" data-autofocus />
        <Notice style={{ overflowWrap: "anywhere" }}>
            {account.email} is signed out everywhere. Tell them the new password yourself.
        </Notice>
    </FormDrawer>
);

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
