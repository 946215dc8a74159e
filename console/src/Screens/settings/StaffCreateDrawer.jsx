import { staffCreateSchema } from "@sambang/domain/schemas/account";
import { api } from "../../Api/client.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { NewPasswordField } from "../../Components/forms/NewPasswordField.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { Notice } from "../../Components/Notice.jsx";

export const StaffCreateDrawer = ({ onClose }) => (
    <FormDrawer
        title="Add staff account"
        schema={staffCreateSchema}
        initialValues={{ email: "", password: "" }}
        successMessage="Staff account added"
        onSubmit={credentials => api.post("/staff", credentials)}
        onClose={onClose}
    >
        <TextField name="email" label="Email" type="email" data-autofocus />
        <NewPasswordField name="password" label="Password" />
        <Notice>
            Sambang sends no email, so tell your colleague the password. They can change it in
            Settings.
        </Notice>
    </FormDrawer>
);
