import { formatCount } from "@sambang/domain/formats";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../Components/Button.jsx";
import { ConfirmSheet } from "../../Components/ConfirmSheet.jsx";
import { Notice } from "../../Components/Notice.jsx";
import { useAccount } from "../../Hooks/useAccount.js";
import { usePendingCounts } from "../../Hooks/usePendingCounts.js";

/** Refuses while an order is unsent, and otherwise asks first. */
export const SignOutButton = ({ onRefusalLayout, style }) => {
    const { signOut } = useAccount();
    const { pendingOrderCount, pendingVisitCount } = usePendingCounts();
    const [isRefused, setIsRefused] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    const hasUnsentOrders = pendingOrderCount > 0;
    if (isRefused && !hasUnsentOrders) {
        setIsRefused(false);
    }

    return (
        <>
            <Button
                label="Sign out"
                icon="logout"
                variant="dangerOutline"
                onPress={() => (hasUnsentOrders ? setIsRefused(true) : setIsConfirming(true))}
                style={style}
            />
            {isRefused && (
                <View onLayout={onRefusalLayout}>
                    <Notice
                        tone="error"
                        title={`${formatCount(pendingOrderCount, "order")} not yet synced`}
                        message="Sync first, then sign out."
                    />
                </View>
            )}
            <ConfirmSheet
                isVisible={isConfirming}
                title="Sign out?"
                message="To sign in again you need your codes, your PIN and a connection. Your drafts stay on this phone."
                confirmLabel="Yes, sign out"
                cancelLabel="Stay signed in"
                isDestructive
                onConfirm={signOut}
                onClose={() => setIsConfirming(false)}
            >
                {pendingVisitCount > 0 && (
                    <Notice
                        tone="warning"
                        message={`${formatCount(pendingVisitCount, "visit")} will reach the office only after you sign in again.`}
                    />
                )}
            </ConfirmSheet>
        </>
    );
};
