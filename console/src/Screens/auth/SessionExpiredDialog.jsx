import { Button, Text } from "@mantine/core";
import { Form } from "react-router";
import { Dialog } from "../../Components/Dialog.jsx";
import { Z_INDEXES } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import { SignInForm } from "./SignInForm.jsx";

export const SessionExpiredDialog = () => (
    <Dialog
        zIndex={Z_INDEXES.sessionDialog}
        title="Your session has ended"
        withCloseButton={false}
        closeOnEscape={false}
        closeOnClickOutside={false}
        overlayProps={{ gradient: "var(--brand-gradient)" }}
    >
        <Text c="dimmed">Sign in to continue where you left off.</Text>
        <SignInForm fixedEmail={useSession().admin.email} />
        <Form method="post" action="/sign-out">
            <Button type="submit" variant="subtle" fullWidth>
                Use another account
            </Button>
        </Form>
    </Dialog>
);
