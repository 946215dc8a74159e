import { formatCount, formatMoney } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card.jsx";
import { Fill } from "../../Components/Fill.jsx";
import { ListItem } from "../../Components/ListItem.jsx";
import { Row } from "../../Components/Row.jsx";
import { SectionTitle } from "../../Components/SectionTitle.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { formatDay } from "../../Formats/dates.js";
import { formatProductName, formatQuantityLabel } from "../../Formats/orders.js";
import { useOpenOrder } from "../../Hooks/useOpenOrder.js";
import { useToday } from "../../Hooks/useToday.js";

const MAX_PREVIEW_LINE_COUNT = 4;

/** Shows what "Repeat last" would order. `order` is undefined for a customer without one. */
export const LastOrderSection = ({ order }) => {
    const openOrder = useOpenOrder();
    const today = useToday();

    if (!order) {
        return (
            <Card>
                <ListItem
                    icon="history"
                    title="No order to repeat yet"
                    caption="Take one now to repeat next time."
                />
            </Card>
        );
    }

    const previewLines = order.lines.slice(0, MAX_PREVIEW_LINE_COUNT);
    const hiddenLineCount = order.lines.length - previewLines.length;

    return (
        <>
            <SectionTitle title={`Last order · ${formatDay(order.submitted_at, today)}`}>
                <Text variant="caption" color="secondary">
                    {formatMoney(order.grand_total)}
                </Text>
            </SectionTitle>
            <Card onPress={() => openOrder(order)} style={styles.card}>
                {previewLines.map(line => (
                    <Row key={line.id} align="flex-start">
                        <Fill>
                            <Text variant="small" color="secondary">
                                {formatProductName(line.product_name)}
                            </Text>
                        </Fill>
                        <Text variant="small" weight="medium" align="right" style={styles.quantity}>
                            {formatQuantityLabel(line)}
                        </Text>
                    </Row>
                ))}
                {hiddenLineCount > 0 && (
                    <Text variant="small" weight="medium" color="link">
                        {formatCount(hiddenLineCount, "more item")}
                    </Text>
                )}
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    quantity: { maxWidth: "40%" },
});
