import { ORDER_STATUS_LABELS } from "@sambang/domain/orderStatus";
import { Badge } from "./Badge.jsx";

const STATUS_APPEARANCES = {
    draft: { tone: "neutral", icon: "pencil-outline" },
    queued: { tone: "warning", icon: "clock-outline" },
    synced: { tone: "success", icon: "check-all" },
    rejected: { tone: "error", icon: "alert-circle-outline" },
    cancelled: { tone: "neutral", icon: "close-circle-outline" },
};

export const OrderStatusBadge = ({ order }) => {
    if (order.void_reason) {
        return <Badge label="Voided" tone="error" icon="cancel" />;
    }
    return (
        <Badge label={ORDER_STATUS_LABELS[order.status]} {...STATUS_APPEARANCES[order.status]} />
    );
};
