import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ConfirmSheet } from "../../Components/ConfirmSheet.jsx";
import { useServices } from "../../Hooks/useServices.js";

/**
 * While `hasSaveFailed`, leaving the screen tries `saveChanges` again, and asks before the changes
 * are lost. `saveChanges` resolves to whether it succeeded.
 */
export const UnsavedChangesGuard = ({ title, hasSaveFailed, saveChanges }) => {
    const navigation = useNavigation();
    const { appState } = useServices();
    const [blockedAction, setBlockedAction] = useState(null);

    // Space is freed in another app, so the return to this one is the moment to try again.
    useEffect(
        () => (hasSaveFailed ? appState.subscribeToForeground(saveChanges) : undefined),
        [appState, hasSaveFailed, saveChanges],
    );

    usePreventRemove(hasSaveFailed, async ({ data }) => {
        if (await saveChanges()) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    return (
        <ConfirmSheet
            isVisible={hasSaveFailed && blockedAction !== null}
            title={title}
            message="This phone's storage is full. Free up some space and come back, or your latest changes are lost."
            confirmLabel="Leave without saving"
            cancelLabel="Stay here"
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
};
