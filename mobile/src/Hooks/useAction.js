import { useRef, useState } from "react";
import { formatActionError } from "../Formats/failures.js";
import { useSnackbar } from "./useSnackbar.js";

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores a call while the previous one is pending.
 * When `action` fails, a snackbar says why. Pass `failureMessage` if it is not a write to storage.
 */
export const useAction = (action, failureMessage) => {
    const { showSnackbar } = useSnackbar();
    const [isRunning, setIsRunning] = useState(false);
    // A second tap can arrive before React renders `isRunning`.
    const isRunningRef = useRef(false);

    const runAction = async (...actionArguments) => {
        if (isRunningRef.current) {
            return;
        }
        try {
            const result = action(...actionArguments);
            if (result?.then) {
                isRunningRef.current = true;
                setIsRunning(true);
                await result;
            }
        } catch (error) {
            console.debug("Action failed", error);
            showSnackbar({ message: formatActionError(error, failureMessage), isError: true });
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    };

    return [runAction, isRunning];
};
