import { staffPasswordSchema } from "@sambang/domain/schemas/account";
import { api } from "../../Api/client.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { NewPasswordField } from "../../Components/forms/NewPasswordField.jsx";
import { Notice } from "../../Components/Notice.jsx";

export const PasswordResetDrawer = ({ account, onClose }) => (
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
