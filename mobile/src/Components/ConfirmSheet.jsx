import { BottomSheet } from "./BottomSheet.jsx";
import { Button } from "./Button.jsx";
import { Text } from "./Text.jsx";

/** Asks before an action. `onConfirm` may be asynchronous, and closes the sheet itself. */
export const ConfirmSheet = ({
    message,
    confirmLabel,
    cancelLabel = "Not now",
    isDestructive = false,
    onConfirm,
    onClose,
    children,
    ...sheetProps
}) => (
    <BottomSheet
        onClose={onClose}
        footer={
            <>
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? "danger" : "primary"}
                    onPress={onConfirm}
                />
                <Button label={cancelLabel} variant="text" onPress={onClose} />
            </>
        }
        {...sheetProps}
    >
        <Text color="secondary">{message}</Text>
        {children}
    </BottomSheet>
);
