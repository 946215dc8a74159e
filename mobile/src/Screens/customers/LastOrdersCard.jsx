import { formatMoney } from "@sambang/domain/formats";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { Divider } from "../../Components/Divider.jsx";
import { ListItem } from "../../Components/ListItem.jsx";
import { OrderStatusBadge } from "../../Components/OrderStatusBadge.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { Touchable } from "../../Components/Touchable.jsx";
import { sizes, spacing } from "../../Config/theme.js";
import { formatShortDate } from "../../Formats/dates.js";
import { useAccount, useRecords } from "../../Hooks/useAccount.js";
import { useOpenOrder } from "../../Hooks/useOpenOrder.js";
import { useRecordsWhileFocused } from "../../Hooks/useRecordsWhileFocused.js";
import { listLastOrderHeaders } from "../../Stores/orderSelectors.js";

const LastOrderRow = ({ order, today }) => {
    const openOrder = useOpenOrder();
    return (
        <Touchable onPress={() => openOrder(order)} style={styles.row}>
            <Row canWrap>
                <View>
                    <Text weight="medium">{formatShortDate(order.ordered_at, today)}</Text>
                    <Text variant="caption" color="secondary">
                        {order.number}
                    </Text>
                </View>
                <View style={styles.total}>
                    <Text variant="label">{formatMoney(order.grand_total)}</Text>
                    {order.status !== OrderStatus.SYNCED && <OrderStatusBadge order={order} />}
                </View>
            </Row>
        </Touchable>
    );
};

export const LastOrdersCard = ({ customer, today }) => {
    const { orderStore, historyStore, voidStore } = useAccount();
    const orders = useRecordsWhileFocused(orderStore);
    const history = useRecords(historyStore);
    const voids = useRecords(voidStore);
    const lastOrders = listLastOrderHeaders({ orders, history, voids }, customer.id);

    if (lastOrders.length === 0) {
        return (
            <Card>
                {history.get(customer.id)?.is_pulled ? (
                    <ListItem
                        icon="clipboard-text-outline"
                        title="No orders yet"
                        caption="Start a visit to take the first one."
                    />
                ) : (
                    <ListItem
                        icon="history"
                        title="Past orders not synced yet"
                        caption="You can already take a new order."
                    />
                )}
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            {lastOrders.map((order, index) => (
                <Fragment key={order.id}>
                    {index > 0 && <Divider />}
                    <LastOrderRow order={order} today={today} />
                </Fragment>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs },
    row: { justifyContent: "center", minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
    total: { flexGrow: 1, alignItems: "flex-end" },
});
