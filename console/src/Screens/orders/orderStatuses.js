import { mdiAlertCircleOutline, mdiCancel, mdiCheckAll, mdiCloseCircleOutline } from "@mdi/js";
import { ORDER_STATUS_LABELS } from "@sambang/domain/orderStatus";

/** Keyed by the values of the list's `status` filter. */
export const ORDER_STATUSES = {
    synced: { label: ORDER_STATUS_LABELS.synced, tone: "success", icon: mdiCheckAll },
    rejected: { label: ORDER_STATUS_LABELS.rejected, tone: "error", icon: mdiAlertCircleOutline },
    cancelled: {
        label: ORDER_STATUS_LABELS.cancelled,
        tone: "neutral",
        icon: mdiCloseCircleOutline,
    },
    voided: { label: "Voided", tone: "neutral", icon: mdiCancel },
};

/** A voided order keeps the stored status "synced". */
export const getOrderStatus = order => ORDER_STATUSES[order.voided_at ? "voided" : order.status];

/** True for an order that counts in totals and exports. */
export const isCountedOrder = order => getOrderStatus(order) === ORDER_STATUSES.synced;
