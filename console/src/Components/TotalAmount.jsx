import { Text } from "@mantine/core";
import { formatMoney } from "@sambang/domain/formats";

export const TotalAmount = ({ amount }) => (
    <Text span inherit fw={600}>
        {formatMoney(amount)}
    </Text>
);
