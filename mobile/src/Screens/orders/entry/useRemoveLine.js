import { useAccount } from "../../../Hooks/useAccount.js";
import { useSnackbar } from "../../../Hooks/useSnackbar.js";

/** Returns a function that removes a line, offers Undo, and returns the function that undoes it. */
export const useRemoveLine = () => {
    const { draftStore } = useAccount();
    const { showSnackbar } = useSnackbar();

    return line => {
        const restoreLine = draftStore.removeLine(line.product_id);
        showSnackbar({
            message: `${line.product_name} removed`,
            actionLabel: "Undo",
            onAction: restoreLine,
        });
        return restoreLine;
    };
};
