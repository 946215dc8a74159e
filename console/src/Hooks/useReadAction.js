import { useState } from "react";
import { showErrorToast } from "../Components/toasts.jsx";

/**
 * Returns `[runAction, isPending]` for an async `action` that, unlike a mutation, needs no refetch
 * afterwards. An error that it throws is shown in a toast.
 */
export const useReadAction = action => {
    const [isPending, setIsPending] = useState(false);
    const runAction = async argument => {
        setIsPending(true);
        try {
            await action(argument);
        } catch (error) {
            showErrorToast(error);
        }
        setIsPending(false);
    };
    return [runAction, isPending];
};
