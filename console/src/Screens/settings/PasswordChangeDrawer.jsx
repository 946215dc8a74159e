import { passwordChangeSchema } from "@sambang/domain/schemas/account";
import { api } from "../../Api/client.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { NewPasswordField } from "../../Components/forms/NewPasswordField.jsx";
import { PasswordField } from "../../Components/forms/PasswordField.jsx";
import { Notice } from "../../Components/Notice.jsx";

export const PasswordChangeDrawer = ({ onClose }) => (
    <FormDrawer
        title="Change password"
        schema={passwordChangeSchema}
        initialValues={{ current_password: "", new_password: "" }}
        successMessage="Password changed"
        onSubmit={passwords => api.put("/password", passwords)}
        onClose={onClose}
    >
        <PasswordField
            name="current_password"
            label="Current password"
            autoComplete="current-password"
            data-autofocus
        />
        <NewPasswordField name="new_password" label="New password" />
        <Notice>You stay signed in here, and are signed out everywhere else.</Notice>
    </FormDrawer>
);
