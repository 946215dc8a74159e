import { MIN_PASSWORD_LENGTH } from "@sambang/domain/limits";
import { PasswordField } from "./PasswordField.jsx";

export const NewPasswordField = props => (
    <PasswordField
        autoComplete="new-password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        {...props}
    />
);
