import { Button } from "@mantine/core";
import { Z_INDEXES } from "../../Config/theme.js";
import { Dialog } from "../Dialog.jsx";

export const DiscardDialog = ({ onDiscard, onClose }) => (
    <Dialog
        zIndex={Z_INDEXES.discardDialog}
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
