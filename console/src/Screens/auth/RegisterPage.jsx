import { Anchor, Stack } from "@mantine/core";
import { DEFAULT_TIME_ZONE } from "@sambang/domain/timeZones";
import { parseInput } from "@sambang/domain/validation";
import { Link } from "react-router";
import { registerDistributor } from "../../Api/session.js";
import { FormError } from "../../Components/forms/FormError.jsx";
import { NewPasswordField } from "../../Components/forms/NewPasswordField.jsx";
import { SubmitButton } from "../../Components/forms/SubmitButton.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { ValidatedForm } from "../../Components/forms/ValidatedForm.jsx";
import { ValueField } from "../../Components/forms/ValueField.jsx";
import { TimeZoneSelect } from "../../Components/TimeZoneSelect.jsx";
import { AuthLayout } from "./AuthLayout.jsx";

const INITIAL_VALUES = {
    distributor_name: "",
    time_zone: DEFAULT_TIME_ZONE,
    email: "",
    password: "",
};

// An invalid request would count against the registration rate limit, so it is not sent. The schema
// is imported on submit to keep joi out of the first load.
const submitRegistration = async values => {
    const { registrationSchema } = await import("@sambang/domain/schemas/account");
    return registerDistributor(parseInput(registrationSchema, values));
};

export const RegisterPage = () => (
    <AuthLayout
        title="Register your company"
        subtitle="You become its owner, and can add staff later."
        footer={
            <>
                Already registered?{" "}
                <Anchor component={Link} to="/sign-in" underline="always">
                    Sign in
                </Anchor>
            </>
        }
    >
        <ValidatedForm initialValues={INITIAL_VALUES} onSubmit={submitRegistration}>
            <Stack gap="sm">
                <TextField
                    name="distributor_name"
                    label="Company name"
                    autoComplete="organization"
                    autoFocus
                />
                <ValueField component={TimeZoneSelect} name="time_zone" label="Time zone" />
                <TextField name="email" label="Email" type="email" autoComplete="username" />
                <NewPasswordField name="password" label="Password" />
                <FormError />
                <SubmitButton mt={4}>Register</SubmitButton>
            </Stack>
        </ValidatedForm>
    </AuthLayout>
);
