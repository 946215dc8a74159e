import { PasswordInput } from "@mantine/core";
import { TextField } from "./TextField.jsx";

export const PasswordField = props => (
    <TextField
        component={PasswordInput}
        visibilityToggleButtonProps={{ "aria-label": "Show characters", tabIndex: 0 }}
        {...props}
    />
);
