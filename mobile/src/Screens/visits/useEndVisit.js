import { useState } from "react";
import { useAccount } from "../../Hooks/useAccount.js";
import { useSnackbar } from "../../Hooks/useSnackbar.js";
import { isDraftOrder, listVisitOrders } from "../../Stores/orderListSelectors.js";
import { isSubmittedOrder } from "../../Stores/orderSelectors.js";

/**
 * Ends `visit` and then calls `onEnded`. `endVisit` first asks what to do with each draft, and then
 * for a reason when no order was submitted. Render EndVisitSheet with `sheetProps`.
 */
export const useEndVisit = (visit, onEnded) => {
    const { orderStore, visitStore } = useAccount();
    const { showSnackbar } = useSnackbar();
    // `{ draft, remainingDrafts }`, `{ needsReason }`, or empty while no sheet is open.
    const [prompt, setPrompt] = useState({});

    const listOrders = () => listVisitOrders(orderStore.getState().records, visit.id);

    const saveEndedVisit = async noOrderReason => {
        await visitStore.endVisit(visit.id, noOrderReason);
        setPrompt({});
        await onEnded?.();
        showSnackbar({ message: "Visit ended" });
    };

    const showNextPrompt = async ([draft, ...remainingDrafts]) => {
        if (draft) {
            setPrompt({ draft, remainingDrafts });
        } else if (listOrders().some(isSubmittedOrder)) {
            await saveEndedVisit();
        } else {
            setPrompt({ needsReason: true });
        }
    };

    return {
        endVisit: () => showNextPrompt(listOrders().filter(isDraftOrder)),
        sheetProps: {
            draft: prompt.draft,
            needsReason: prompt.needsReason,
            onDraftResolved: () => showNextPrompt(prompt.remainingDrafts),
            onReasonChosen: saveEndedVisit,
            onClose: () => setPrompt({}),
        },
    };
};
