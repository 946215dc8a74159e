import { Group, Modal, Stack } from "@mantine/core";
import { useOpenOnMount } from "../Hooks/useOpenOnMount.js";

/** A modal that is open while it is mounted. `actions` are its buttons. */
export const Dialog = ({ actions, children, ...modalProps }) => (
    <Modal {...useOpenOnMount()} {...modalProps}>
        <Stack style={{ overflowWrap: "anywhere" }}>
            {children}
            {actions && (
                <Group justify="flex-end" gap={10} mt="xs">
                    {actions}
                </Group>
            )}
        </Stack>
    </Modal>
);
