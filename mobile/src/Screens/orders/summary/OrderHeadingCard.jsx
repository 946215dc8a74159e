import { Card } from "../../../Components/Card.jsx";
import { Fill } from "../../../Components/Fill.jsx";
import { OrderStatusBadge } from "../../../Components/OrderStatusBadge.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { formatDayAndTime } from "../../../Formats/dates.js";
import { useToday } from "../../../Hooks/useToday.js";
import { buildOrderHeader } from "../../../Stores/orderSelectors.js";

export const OrderHeadingCard = ({ order }) => {
    const today = useToday();
    const { customer_name, number, ordered_at } = buildOrderHeader(order);

    return (
        <Card>
            <Row align="flex-start">
                <Fill>
                    <Text variant="title">{customer_name}</Text>
                </Fill>
                <OrderStatusBadge order={order} />
            </Row>
            <Text variant="caption" color="secondary">
                {number} · {formatDayAndTime(ordered_at, today)}
            </Text>
        </Card>
    );
};
