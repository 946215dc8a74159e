import { Text } from "@mantine/core";
import { formatCount, formatMoney } from "@sambang/domain/formats";

export const OrderListTotal = ({ list, status }) => (
    <Text>
        {formatCount(list.total_count, "order")} ·{" "}
        {status === "synced" ? (
            <Text span fw={600}>
                {formatMoney(list.grand_total)}
            </Text>
        ) : (
            <Text span c="dimmed">
                not in totals or exports
            </Text>
        )}
    </Text>
);
