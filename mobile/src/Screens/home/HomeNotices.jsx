import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@sambang/domain/formats";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { Notice } from "../../Components/Notice.jsx";
import { SYNC_FAILURE_TEXTS } from "../../Formats/failures.js";
import { useAccount, useSyncStatus } from "../../Hooks/useAccount.js";
import { useOpenOrder } from "../../Hooks/useOpenOrder.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { SyncFailure } from "../../Stores/syncStatusStore.js";
import { UnreadableOrdersNotice } from "../orders/UnreadableOrdersNotice.jsx";

/** Everything that needs the salesperson's attention. */
export const HomeNotices = () => {
    const navigation = useNavigation();
    const openOrder = useOpenOrder();
    const { orderStore } = useAccount();
    const orders = [...useRecordsWhileFocused(orderStore).values()];
    const rejectedOrders = orders.filter(order => order.status === OrderStatus.REJECTED);
    const drafts = orders.filter(order => order.status === OrderStatus.DRAFT);
    const isStorageFull = useSyncStatus(status => status.failure === SyncFailure.STORAGE);

    const openOrders = ([firstOrder, ...otherOrders]) => {
        if (otherOrders.length > 0) {
            navigation.navigate("Orders", { status: firstOrder.status });
        } else {
            openOrder(firstOrder);
        }
    };

    return (
        <>
            {rejectedOrders.length > 0 && (
                <Notice
                    tone="error"
                    title={formatCount(rejectedOrders.length, "rejected order")}
                    message="See why, then edit and resubmit."
                    onPress={() => openOrders(rejectedOrders)}
                />
            )}
            <UnreadableOrdersNotice />
            {isStorageFull && (
                <Notice tone="warning" {...SYNC_FAILURE_TEXTS[SyncFailure.STORAGE]} />
            )}
            {drafts.length > 0 && (
                <Notice
                    icon="pencil-outline"
                    title={`${formatCount(drafts.length, "draft")} not submitted`}
                    onPress={() => openOrders(drafts)}
                />
            )}
        </>
    );
};
