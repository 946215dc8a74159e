import { formatNumber } from "@sambang/domain/formats";
import { ORDER_STATUS_LABELS, OrderStatus } from "@sambang/domain/orderStatus";
import { Chip } from "../../../Components/Chip.jsx";

// The statuses that still need something from the salesperson come first, and show their count.
const UNFINISHED_STATUSES = [OrderStatus.DRAFT, OrderStatus.QUEUED, OrderStatus.REJECTED];
const STATUSES = [...UNFINISHED_STATUSES, OrderStatus.SYNCED, OrderStatus.CANCELLED];

const formatChipLabel = (status, headers) => {
    const label = ORDER_STATUS_LABELS[status];
    const orderCount = headers.filter(header => header.status === status).length;
    return orderCount > 0 && UNFINISHED_STATUSES.includes(status)
        ? `${label} ${formatNumber(orderCount)}`
        : label;
};

export const StatusChips = ({ headers, selectedStatus, onSelect }) => (
    <>
        <Chip label="All" isSelected={!selectedStatus} onPress={() => onSelect(undefined)} />
        {STATUSES.map(status => (
            <Chip
                key={status}
                label={formatChipLabel(status, headers)}
                isSelected={status === selectedStatus}
                onPress={() => onSelect(status)}
            />
        ))}
    </>
);
