import { ConfirmSheet } from "../../Components/ConfirmSheet.jsx";
import { useAccount } from "../../Hooks/useAccount.js";
import { useSnackbar } from "../../Hooks/useSnackbar.js";
import { isDraftOrder } from "../../Stores/orderListSelectors.js";

const DRAFT_TEXTS = {
    title: "Discard this draft?",
    message: "It is deleted from this phone. The office has not seen it.",
    confirmLabel: "Discard draft",
};

const REJECTED_ORDER_TEXTS = {
    title: "Discard this order?",
    message: "The office will see it as cancelled. You can still copy it to a new order.",
    confirmLabel: "Discard order",
};

export const DiscardOrderSheet = ({ order, onDiscarded, onClose }) => {
    const { orderStore } = useAccount();
    const { showSnackbar } = useSnackbar();

    const discardOrder = async () => {
        await orderStore.discardOrder(order);
        onDiscarded();
        showSnackbar({ message: isDraftOrder(order) ? "Draft discarded" : "Order cancelled" });
    };

    return (
        <ConfirmSheet
            {...(isDraftOrder(order) ? DRAFT_TEXTS : REJECTED_ORDER_TEXTS)}
            cancelLabel="Keep it"
            isDestructive
            onConfirm={discardOrder}
            onClose={onClose}
        />
    );
};
