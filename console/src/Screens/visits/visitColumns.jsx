import { Anchor, Text } from "@mantine/core";
import { mdiAlertCircleOutline, mdiCartOff, mdiCheck, mdiClockOutline } from "@mdi/js";
import { formatMoney, formatNumber } from "@sambang/domain/formats";
import { ORDER_STATUS_LABELS, OrderStatus } from "@sambang/domain/orderStatus";
import { VISIT_RESULT_LABELS, VisitResult } from "@sambang/domain/visitResults";
import dayjs from "dayjs";
import { Link } from "react-router";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";

const RESULT_BADGE_PROPS = {
    ordered: { tone: "success", icon: mdiCheck },
    no_order: { tone: "warning", icon: mdiCartOff },
    open: { tone: "info", icon: mdiClockOutline },
    order_not_counted: { tone: "neutral", icon: mdiAlertCircleOutline },
};

const formatDuration = ({ check_in_at, check_out_at }) => {
    // The phone's clock can be set back during a visit.
    if (!check_out_at || check_out_at < check_in_at) {
        return "–";
    }
    return `${formatNumber(dayjs(check_out_at).diff(check_in_at, "minute"))} min`;
};

const formatOrder = ({ grand_total, status, is_voided }) => {
    if (is_voided) {
        return "Voided order";
    }
    return status === OrderStatus.SYNCED
        ? formatMoney(grand_total)
        : `${ORDER_STATUS_LABELS[status]} order`;
};

const renderOrder = order => (
    <Anchor
        key={order.id}
        component={Link}
        to={`/orders/${order.id}`}
        title={order.order_reference}
        display="block"
        w="fit-content"
        lh="1.5rem"
    >
        {formatOrder(order)}
    </Anchor>
);

const renderOrdersOrReason = ({ result, orders, no_order_reason }) => {
    if (result === VisitResult.ORDER_NOT_COUNTED && orders.length === 0) {
        return "Not received yet";
    }
    return (
        <>
            {no_order_reason}
            {orders.map(renderOrder)}
        </>
    );
};

export const buildVisitColumns = ({ formatTime, formatDate }, { isSingleDay }) => [
    {
        key: "time",
        header: "Time",
        isNoWrap: true,
        render: ({ check_in_at, check_out_at }) => (
            <>
                {!isSingleDay && <div>{formatDate(check_in_at)}</div>}
                {formatTime(check_in_at)}
                {check_out_at && `–${formatTime(check_out_at)}`}
            </>
        ),
    },
    {
        key: "duration",
        header: "Length",
        align: "right",
        isHiddenOnPhone: true,
        render: formatDuration,
    },
    {
        key: "customer",
        header: "Customer",
        isPrimary: true,
        render: visit => <NameWithCode name={visit.customer_name} code={visit.customer_code} />,
    },
    {
        key: "salesperson",
        header: "Salesperson",
        width: 140,
        render: visit => (
            <NameWithCode name={visit.salesperson_name} code={visit.salesperson_code} />
        ),
    },
    {
        key: "result",
        header: "Outcome",
        render: ({ result }) => (
            <StatusBadge {...RESULT_BADGE_PROPS[result]}>{VISIT_RESULT_LABELS[result]}</StatusBadge>
        ),
    },
    { key: "orders", header: "Order or reason", isNoWrap: true, render: renderOrdersOrReason },
    {
        key: "note",
        header: "Note",
        render: ({ note }) =>
            note && (
                <Text inherit c="dimmed" miw={120} style={{ overflowWrap: "anywhere" }}>
                    {note}
                </Text>
            ),
    },
];
