import { Anchor, Box, Flex, Text } from "@mantine/core";
import { formatNumber } from "@sambang/domain/formats";
import { Link } from "react-router";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import { isSingleDayRange } from "../../Components/table/dateRanges.js";
import { TotalAmount } from "../../Components/TotalAmount.jsx";
import { ExportBadge } from "./ExportBadge.jsx";
import { FlagBadge } from "./FlagBadge.jsx";

const CUSTOMER_COLUMN = {
    key: "customer_name",
    header: "Customer",
    isPrimary: true,
    render: order => (
        <Flex wrap="wrap" align="center" columnGap={6} rowGap={2} fw={500}>
            <Box maw="100%">{order.customer_name}</Box>
            {order.flags.map(flag => (
                <FlagBadge key={flag} flag={flag} />
            ))}
        </Flex>
    ),
};

const SALESPERSON_COLUMN = {
    key: "salesperson",
    header: "Salesperson",
    render: order => <NameWithCode name={order.salesperson_name} code={order.salesperson_code} />,
};

const LINES_COLUMN = { key: "line_count", header: "Lines", align: "right", isHiddenOnPhone: true };

const DISCOUNT_COLUMN = {
    key: "discount_total",
    header: "Discount",
    align: "right",
    isHiddenOnPhone: true,
    render: order => formatNumber(order.discount_total),
};

const TOTAL_COLUMN = {
    key: "grand_total",
    header: "Grand total",
    align: "right",
    render: order => <TotalAmount amount={order.grand_total} />,
};

const REASON_COLUMN = {
    key: "reason",
    header: "Reason",
    render: order => (
        <Text inherit lineClamp={2}>
            {order.void_reason ?? order.reject_reason}
        </Text>
    ),
};

const EXPORT_COLUMN = {
    key: "export",
    header: "Export",
    width: 110,
    render: order => <ExportBadge order={order} />,
};

const STATUS_COLUMNS = {
    synced: [LINES_COLUMN, DISCOUNT_COLUMN, TOTAL_COLUMN, EXPORT_COLUMN],
    rejected: [REASON_COLUMN, TOTAL_COLUMN],
    cancelled: [LINES_COLUMN, DISCOUNT_COLUMN, TOTAL_COLUMN],
    voided: [REASON_COLUMN, TOTAL_COLUMN, EXPORT_COLUMN],
};

/** Returns the columns for a list with `filters`. `dates` comes from useDates. */
export const buildOrderColumns = ({ filters, dates, linkState }) => {
    const isSingleDay = isSingleDayRange(filters);
    const formatOrderTime = isSingleDay ? dates.formatTime : dates.formatDateTime;
    return [
        {
            key: "order_reference",
            header: "Order",
            isNoWrap: true,
            render: order => (
                <Anchor component={Link} to={`/orders/${order.id}`} state={linkState}>
                    {order.order_reference}
                </Anchor>
            ),
        },
        {
            key: "ordered_at",
            header: isSingleDay ? "Time" : "Date",
            isNoWrap: true,
            render: order => formatOrderTime(order.ordered_at),
        },
        CUSTOMER_COLUMN,
        SALESPERSON_COLUMN,
        ...(STATUS_COLUMNS[filters.status] ?? STATUS_COLUMNS.synced),
    ];
};
