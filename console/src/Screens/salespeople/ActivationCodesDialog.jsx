import { Button, FocusTrap, Group, Paper, Text } from "@mantine/core";
import { useClipboard } from "@mantine/hooks";
import { mdiCheck, mdiContentCopy } from "@mdi/js";
import { Dialog } from "../../Components/Dialog.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { useSession } from "../../Hooks/useSession.js";

export const ActivationCodesDialog = ({ salesperson, pin, onClose }) => {
    const { distributor } = useSession();
    const clipboard = useClipboard();
    const codes = [
        ["Distributor code", distributor.code],
        ["Salesperson code", salesperson.code],
        ["Activation PIN", pin],
    ];
    const copyCodes = () =>
        clipboard.copy(codes.map(([label, code]) => `${label}: ${code}`).join("\n"));

    // The Clipboard API exists only in a secure context.
    const actions = (
        <>
            {window.isSecureContext && (
                <Button
                    variant="outline"
                    leftSection={<Icon path={clipboard.copied ? mdiCheck : mdiContentCopy} />}
                    onClick={copyCodes}
                >
                    {clipboard.copied ? "Copied" : "Copy"}
                </Button>
            )}
            <Button onClick={onClose}>Done</Button>
        </>
    );

    return (
        <Dialog
            title={`Activation codes for ${salesperson.name}`}
            actions={actions}
            closeOnClickOutside={false}
            onClose={onClose}
        >
            {/* With the focus on a button, a repeated Enter would close the dialog and lose the PIN. */}
            <FocusTrap.InitialFocus />
            <Text>They open Sambang on their phone and enter these three codes.</Text>
            <Paper component="dl" m={0} px="md" py="xs" bg="blue.0">
                {codes.map(([label, code]) => (
                    <Group key={label} justify="space-between" py="xs">
                        <Text component="dt" c="dimmed">
                            {label}
                        </Text>
                        <Text component="dd" fz={20} fw={600} lts={2} c="blue.9">
                            {code}
                        </Text>
                    </Group>
                ))}
            </Paper>
            <Notice tone="warning">
                The PIN is shown only this once. If it is lost, set a new one.
            </Notice>
        </Dialog>
    );
};
