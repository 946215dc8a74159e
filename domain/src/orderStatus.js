export const OrderStatus = {
    DRAFT: "draft",
    QUEUED: "queued",
    SYNCED: "synced",
    REJECTED: "rejected",
    CANCELLED: "cancelled",
};

export const ORDER_STATUS_LABELS = {
    draft: "Draft",
    queued: "Queued",
    synced: "Synced",
    rejected: "Rejected",
    cancelled: "Cancelled",
};

export const canEditOrder = ({ status }) =>
    status === OrderStatus.DRAFT || status === OrderStatus.REJECTED;

export const canCancelOrder = ({ status }) =>
    status === OrderStatus.QUEUED || status === OrderStatus.REJECTED;
