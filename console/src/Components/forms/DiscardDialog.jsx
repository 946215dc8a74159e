import { Button } from "@mantine/core";
import { Dialog } from "../Dialog.jsx";

export const DiscardDialog = ({ onDiscard, onClose }) => (
    <Dialog
        title="Discard your changes?"
        onClose={onClose}
        actions={
            <>
                <Button variant="subtle" onClick={onClose} data-autofocus>
                    Keep editing
                </Button>
                <Button color="red" onClick={onDiscard}>
                    Discard
                </Button>
            </>
        }
    >
        What you typed has not been saved.
    </Dialog>
);
