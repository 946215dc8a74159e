import { Text } from "@mantine/core";
import {
    formatNumber,
    formatPercent,
    formatQuantity,
    formatTaxRate,
} from "@sambang/domain/formats";
import { findLineFlags, OrderFlag } from "@sambang/domain/orderFlags";
import { splitQtyBase } from "@sambang/domain/quantities";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { TotalAmount } from "../../Components/TotalAmount.jsx";

const ValueWithCaption = ({ value, caption }) => (
    <>
        <Text inherit fw={500}>
            {value}
        </Text>
        <Text size="xs" c="dimmed">
            {caption}
        </Text>
    </>
);

const formatBaseQuantity = line =>
    splitQtyBase(line).largeUnitCount > 0 && `${formatNumber(line.qty_base)} ${line.base_unit}`;

const buildColumns = order => {
    const markFlagged = (line, flag, text) => {
        const isFlagged =
            order.flags.includes(flag) &&
            findLineFlags(line, order.max_discount_pct).includes(flag);
        return isFlagged ? (
            <StatusBadge tone="warning" fz="sm" mr={-8}>
                {text}
            </StatusBadge>
        ) : (
            text
        );
    };
    return [
        {
            key: "product",
            header: "Product",
            render: line => <ValueWithCaption value={line.product_name} caption={line.sku} />,
        },
        {
            key: "quantity",
            header: "Quantity",
            align: "right",
            render: line => (
                <ValueWithCaption value={formatQuantity(line)} caption={formatBaseQuantity(line)} />
            ),
        },
        {
            key: "unit_price",
            header: "Unit price",
            align: "right",
            render: line => (
                <ValueWithCaption
                    value={markFlagged(
                        line,
                        OrderFlag.PRICE_MISMATCH,
                        formatNumber(line.unit_price),
                    )}
                    caption={`per ${line.base_unit}`}
                />
            ),
        },
        {
            key: "discount_pct",
            header: "Discount",
            align: "right",
            render: line =>
                markFlagged(
                    line,
                    OrderFlag.DISCOUNT_EXCEEDS_LIMIT,
                    formatPercent(line.discount_pct),
                ),
        },
        {
            key: "tax_rate",
            header: "Tax",
            align: "right",
            isHiddenOnPhone: true,
            render: line =>
                markFlagged(line, OrderFlag.TAX_RATE_MISMATCH, formatTaxRate(line.tax_rate)),
        },
        {
            key: "line_total",
            header: "Line total",
            align: "right",
            render: line => <TotalAmount amount={line.line_total} />,
        },
    ];
};

export const OrderLineTable = ({ order }) => (
    <RowTable
        label={`Lines of ${order.order_reference}`}
        columns={buildColumns(order)}
        rows={order.lines}
    />
);
