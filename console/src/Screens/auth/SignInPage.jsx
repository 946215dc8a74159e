import { Anchor } from "@mantine/core";
import { Link } from "react-router";
import { AuthLayout } from "./AuthLayout.jsx";
import { SignInForm } from "./SignInForm.jsx";

export const SignInPage = () => (
    <AuthLayout
        title="Sign in"
        subtitle="For the office. Salespeople use the phone app."
        footer={
            <>
                New to Sambang?{" "}
                <Anchor component={Link} to="/register" underline="always">
                    Register your company
                </Anchor>
            </>
        }
    >
        <SignInForm />
    </AuthLayout>
);
