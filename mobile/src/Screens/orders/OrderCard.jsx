import { formatMoney } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { OrderStatusBadge } from "../../Components/OrderStatusBadge.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { formatItemCount, joinDetails } from "../../Formats/orders.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useOpenOrder } from "../../Hooks/useOpenOrder.js";
import { AmountRow } from "./AmountRow.jsx";

/** Opens the summary of the order whose `header` it shows. */
export const OrderCard = ({ header, title = header.customer_name }) => {
    const openOrder = useOpenOrder();
    const orderVoid = useRecords(useAccount().voidStore).get(header.id);

    return (
        <Card onPress={() => openOrder(header)} style={styles.card}>
            <AmountRow title={title} amount={formatMoney(header.grand_total)} />
            <Row>
                <Text variant="caption" color="secondary" style={styles.details}>
                    {joinDetails(header.number, formatItemCount(header.line_count))}
                </Text>
                <OrderStatusBadge order={{ ...header, ...orderVoid }} />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    details: { flex: 1 },
});
