import { formatProductName } from "../../../Formats/orders.js";
import { useAccount } from "../../../Hooks/useAccount.js";
import { useSnackbar } from "../../../Hooks/useSnackbar.js";

/** Returns a function that removes a line and offers Undo in a snackbar. */
export const useRemoveLine = () => {
    const { draftStore } = useAccount();
    const { showSnackbar } = useSnackbar();

    return line => {
        const restoreLine = draftStore.removeLine(line.product_id);
        showSnackbar({
            message: `${formatProductName(line.product_name)} removed`,
            actionLabel: "Undo",
            onAction: restoreLine,
        });
    };
};
