import { useNavigation } from "@react-navigation/native";
import { canCancelOrder, canEditOrder } from "@sambang/domain/orderStatus";
import { useState } from "react";
import { Button } from "../../../Components/Button.jsx";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.jsx";
import { useAccount } from "../../../Hooks/useAccount.js";
import { DiscardOrderSheet } from "../DiscardOrderSheet.jsx";

// The sheet stays open when the order syncs behind it, so that confirming says why it is too late.
const CancelButton = ({ order }) => {
    const { orderStore } = useAccount();
    const [isConfirming, setIsConfirming] = useState(false);
    const closeSheet = () => setIsConfirming(false);

    return (
        <>
            {canCancelOrder(order) && (
                <Button
                    label="Cancel order"
                    variant="inverseText"
                    onPress={() => setIsConfirming(true)}
                />
            )}
            <ConfirmSheet
                isVisible={isConfirming}
                title="Cancel this order?"
                message="It will not be delivered. It stays under Orders, where you can copy it to a new order."
                confirmLabel="Yes, cancel it"
                cancelLabel="Keep it"
                isDestructive
                onConfirm={() => orderStore.cancelOrder(order.id).finally(closeSheet)}
                onClose={closeSheet}
            />
        </>
    );
};

const DiscardButton = ({ order }) => {
    const navigation = useNavigation();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <Button label="Discard" variant="inverseText" onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <DiscardOrderSheet
                    order={order}
                    onDiscarded={navigation.goBack}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
};

/** Discards an editable order, or cancels a queued one. */
export const WithdrawOrderButton = ({ order }) =>
    canEditOrder(order) ? <DiscardButton order={order} /> : <CancelButton order={order} />;
