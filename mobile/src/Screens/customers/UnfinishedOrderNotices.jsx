import { formatMoney } from "@sambang/domain/formats";
import { canEditOrder, OrderStatus } from "@sambang/domain/orderStatus";
import { Notice } from "../../Components/Notice.jsx";
import { formatItemCount } from "../../Formats/orders.js";
import { useAccount } from "../../Hooks/useAccount.js";
import { useOpenOrder } from "../../Hooks/useOpenOrder.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";

const NOTICE_PROPS = {
    [OrderStatus.DRAFT]: { title: "Draft not submitted", icon: "pencil-outline" },
    [OrderStatus.REJECTED]: { title: "Rejected order", tone: "error" },
};

/** Leads to each draft and rejected order of `customer`. */
export const UnfinishedOrderNotices = ({ customer }) => {
    const openOrder = useOpenOrder();
    const orders = useRecordsWhileFocused(useAccount().orderStore);

    return [...orders.values()]
        .filter(order => order.customer_id === customer.id && canEditOrder(order))
        .map(order => (
            <Notice
                key={order.id}
                {...NOTICE_PROPS[order.status]}
                message={`${formatItemCount(order.lines.length)} · ${formatMoney(order.grand_total)}`}
                onPress={() => openOrder(order)}
            />
        ));
};
