import { canEditOrder } from "@sambang/domain/orderStatus";
import { useMemo } from "react";
import { useStore } from "zustand";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { LoadingState } from "../../Components/LoadingState.jsx";
import { Screen } from "../../Components/Screen.jsx";
import { ScrollContent } from "../../Components/ScrollContent.jsx";
import { SyncRefreshControl } from "../../Components/SyncRefreshControl.jsx";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { MissingCustomerNotice } from "./MissingCustomerNotice.jsx";
import { EditableLinesCard, LinesCard } from "./summary/LinesCard.jsx";
import { OrderHeadingCard } from "./summary/OrderHeadingCard.jsx";
import { StatusNotice } from "./summary/StatusNotice.jsx";
import { SummaryActions } from "./summary/SummaryActions.jsx";
import { TotalsCard } from "./summary/TotalsCard.jsx";
import { WithdrawOrderButton } from "./summary/WithdrawOrderButton.jsx";
import { useStoredOrders } from "./useStoredOrders.js";

const TITLE = "Order summary";

const OrderSummary = ({ order }) => (
    <Screen
        title={TITLE}
        maxTitleLines={2}
        hasBackButton
        headerAction={<WithdrawOrderButton order={order} />}
        footer={<SummaryActions order={order} />}
    >
        <ScrollContent refreshControl={<SyncRefreshControl />}>
            <StatusNotice order={order} />
            {canEditOrder(order) && <MissingCustomerNotice order={order} />}
            <OrderHeadingCard order={order} />
            {canEditOrder(order) ? (
                <EditableLinesCard order={order} />
            ) : (
                <LinesCard lines={order.lines} />
            )}
            <TotalsCard order={order} />
        </ScrollContent>
    </Screen>
);

/** Takes the route parameter `orderId`, of a current order or of one in a customer's history. */
export const OrderSummaryScreen = ({ route }) => {
    const { orderId } = route.params;
    const { orderStore, voidStore } = useAccount();
    const currentOrder = useStore(orderStore, ({ records }) => records.get(orderId));
    const isCurrent = currentOrder !== undefined;
    const archivedOrders = useStoredOrders(
        useMemo(() => (isCurrent ? null : [orderId]), [isCurrent, orderId]),
    );
    const orderVoid = useRecords(voidStore).get(orderId);
    const order = currentOrder ?? archivedOrders?.[0];

    if (order) {
        return <OrderSummary order={{ ...order, ...orderVoid }} />;
    }
    return (
        <Screen title={TITLE} hasBackButton>
            {archivedOrders ? (
                <EmptyState
                    icon="file-question-outline"
                    title="This order is no longer on this phone"
                    message="Your office can look it up on the console."
                />
            ) : (
                <LoadingState label="Loading the order" />
            )}
        </Screen>
    );
};
