import { formatCount } from "@sambang/domain/formats";
import { formatProductName } from "../../../Formats/orders.js";
import { useAccount } from "../../../Hooks/useAccount.js";
import { useSnackbar } from "../../../Hooks/useSnackbar.js";

const describeLines = lines =>
    lines.length === 1
        ? formatProductName(lines[0].product_name)
        : formatCount(lines.length, "product");

/** Returns a function that removes an array of lines and offers Undo in a snackbar. */
export const useRemoveLines = () => {
    const { draftStore } = useAccount();
    const { showSnackbar } = useSnackbar();

    return lines => {
        const restoreFunctions = lines.map(line => draftStore.removeLine(line.product_id));
        showSnackbar({
            message: `${describeLines(lines)} removed`,
            actionLabel: "Undo",
            // In reverse, so that each line gets its original index.
            onAction: () => restoreFunctions.reverse().forEach(restoreLine => restoreLine()),
        });
    };
};
