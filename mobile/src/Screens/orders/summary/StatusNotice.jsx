import { OrderStatus } from "@sambang/domain/orderStatus";
import { Notice } from "../../../Components/Notice.jsx";
import { useAccount } from "../../../Hooks/useAccount.js";

const describeStatus = (order, salespersonId) => {
    if (order.void_reason) {
        return {
            tone: "error",
            icon: "cancel",
            title: "The office voided this order.",
            message: order.void_reason,
        };
    }
    if (order.salesperson_id !== salespersonId) {
        return { icon: "account-outline", message: "Another salesperson took this order." };
    }
    if (order.is_cancel_refused) {
        return {
            tone: "warning",
            icon: "phone-outline",
            title: "Not cancelled: the office already had this order.",
            message: "Call the office to cancel it.",
        };
    }
    switch (order.status) {
        case OrderStatus.DRAFT:
            return {
                icon: "pencil-outline",
                title: "Not submitted yet.",
                message: "Edit this draft to finish and submit it.",
            };
        case OrderStatus.QUEUED:
            return {
                tone: "warning",
                icon: "cloud-upload-outline",
                title: "Saved on this phone.",
                message: "Keep Sambang open to send it when you have signal.",
            };
        case OrderStatus.REJECTED:
            return {
                tone: "error",
                title: "The office could not accept this order.",
                message: order.reject_reason,
            };
        case OrderStatus.CANCELLED:
            return {
                icon: "close-circle-outline",
                title: "You cancelled this order.",
                message: order.is_pending ? "The office is told when you have signal." : null,
            };
        default:
            return {
                tone: "success",
                title: "The office has this order.",
                message: `Reference ${order.order_reference}`,
            };
    }
};

/** Says what the order's status means, and what to do next. */
export const StatusNotice = ({ order }) => {
    const { salespersonId } = useAccount();
    return <Notice {...describeStatus(order, salespersonId)} />;
};
