import { Stack } from "@mantine/core";
import { signIn } from "../../Api/session.js";
import { FormError } from "../../Components/forms/FormError.jsx";
import { PasswordField } from "../../Components/forms/PasswordField.jsx";
import { SubmitButton } from "../../Components/forms/SubmitButton.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { ValidatedForm } from "../../Components/forms/ValidatedForm.jsx";

/**
 * With `fixedEmail`, only that account can sign in. The server validates the fields, which keeps
 * joi out of the first load.
 */
export const SignInForm = ({ fixedEmail }) => (
    <ValidatedForm initialValues={{ email: fixedEmail ?? "", password: "" }} onSubmit={signIn}>
        <Stack gap="sm">
            <TextField
                name="email"
                label="Email"
                type="email"
                autoComplete="username"
                readOnly={Boolean(fixedEmail)}
                variant={fixedEmail ? "filled" : "default"}
                autoFocus={!fixedEmail}
            />
            <PasswordField
                name="password"
                label="Password"
                autoComplete="current-password"
                data-autofocus
                description="Forgot it? Ask the owner, or whoever runs this server."
            />
            <FormError />
            <SubmitButton mt={4}>Sign in</SubmitButton>
        </Stack>
    </ValidatedForm>
);
