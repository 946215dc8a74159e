import { Text } from "@mantine/core";
import { formatCount } from "@sambang/domain/formats";
import { TotalAmount } from "../../Components/TotalAmount.jsx";

export const OrderListTotal = ({ list, status }) => (
    <Text>
        {formatCount(list.total_count, "order")} ·{" "}
        {status === "synced" ? (
            <TotalAmount amount={list.grand_total} />
        ) : (
            <Text span c="dimmed">
                not in totals or exports
            </Text>
        )}
    </Text>
);
