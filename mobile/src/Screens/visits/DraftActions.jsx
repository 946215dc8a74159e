import { useState } from "react";
import { Button } from "../../Components/Button.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { Row } from "../../Components/Row.jsx";
import { useAccount } from "../../Hooks/useAccount.js";

/** Submits, keeps or discards `draft`, and then calls `onResolved`. */
export const DraftActions = ({ draft, onResolved }) => {
    const { orderStore } = useAccount();
    // Discard appears where "End visit" was, so a double tap must not be enough to delete a draft.
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

    const submitDraft = async () => {
        await orderStore.submitOrder(draft);
        await onResolved();
    };

    const discardDraft = async () => {
        await orderStore.discardOrder(draft);
        await onResolved();
    };

    if (isConfirmingDiscard) {
        return (
            <>
                <Button label="Yes, discard the draft" variant="danger" onPress={discardDraft} />
                <Button
                    label="Not now"
                    variant="text"
                    onPress={() => setIsConfirmingDiscard(false)}
                />
            </>
        );
    }
    return (
        <>
            <Button label="Submit" onPress={submitDraft} />
            <Row>
                <Fill>
                    <Button
                        label="Discard"
                        variant="dangerOutline"
                        onPress={() => setIsConfirmingDiscard(true)}
                    />
                </Fill>
                <Fill>
                    <Button label="Keep" variant="outline" onPress={onResolved} />
                </Fill>
            </Row>
        </>
    );
};
