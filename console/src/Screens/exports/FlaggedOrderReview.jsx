import { Anchor, Group, Text, Title } from "@mantine/core";
import { formatCount, formatMoney, formatNumber } from "@sambang/domain/formats";
import { Link } from "react-router";
import { NEW_FLAGGED_ORDERS_PATH } from "../../Routes/listPaths.js";
import { explainFlag } from "../orders/explainFlag.js";
import { FlagBadge } from "../orders/FlagBadge.jsx";
import classes from "./FlaggedOrderReview.module.css";

const FlagSummary = ({ order, flag }) => {
    const [firstCause, ...otherCauses] = explainFlag(order, flag);
    return (
        <Text size="xs" c="dimmed" mt={4}>
            <FlagBadge flag={flag} /> {firstCause}
            {otherCauses.length > 0 && `, and ${formatCount(otherCauses.length, "more line")}`}
        </Text>
    );
};

const FlaggedOrder = ({ order }) => (
    <li className={classes.order}>
        <Group justify="space-between" align="baseline" gap="xs" wrap="nowrap">
            <div>
                <Anchor component={Link} to={`/orders/${order.id}`} mr="xs">
                    {order.order_reference}
                </Anchor>
                <span className={classes.customer}>{order.customer_name}</span>
            </div>
            <Text inherit fw={600} flex="none">
                {formatMoney(order.grand_total)}
            </Text>
        </Group>
        {order.flags.map(flag => (
            <FlagSummary key={flag} order={order} flag={flag} />
        ))}
    </li>
);

export const FlaggedOrderReview = ({ nextBatch, onNavigate }) => {
    const { flagged_orders, flagged_order_count } = nextBatch;
    if (flagged_order_count === 0) {
        return null;
    }
    return (
        <section>
            <Title order={3} fz="md">
                Check {formatCount(flagged_order_count, "flagged order")} first
            </Title>
            <Text size="xs" c="dimmed">
                Flagged orders are exported too. To keep one out, open it and void it.
            </Text>
            <ul className={classes.list}>
                {flagged_orders.map(order => (
                    <FlaggedOrder key={order.id} order={order} />
                ))}
                {flagged_order_count > flagged_orders.length && (
                    <li className={classes.order}>
                        <Anchor component={Link} to={NEW_FLAGGED_ORDERS_PATH} onClick={onNavigate}>
                            See all {formatNumber(flagged_order_count)} flagged orders
                        </Anchor>
                    </li>
                )}
            </ul>
        </section>
    );
};
