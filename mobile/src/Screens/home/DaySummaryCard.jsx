import { formatCount, formatMoney, formatNumber } from "@sambang/domain/formats";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../Components/Badge.jsx";
import { Card } from "../../Components/Card.jsx";
import { Divider } from "../../Components/Divider.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { usePendingCounts } from "../../Hooks/usePendingCounts.js";
import { useDaySummary } from "./useDaySummary.js";

const Figure = ({ label, count, style }) => (
    <View accessible aria-label={`${label}: ${formatNumber(count)}`} style={style}>
        <Text variant="heading">{formatNumber(count)}</Text>
        <Text variant="caption" color="secondary">
            {label}
        </Text>
    </View>
);

export const DaySummaryCard = ({ customerCount }) => {
    const { orderCount, orderTotal, visitCount } = useDaySummary();
    const { pendingOrderCount } = usePendingCounts();
    const totalText = formatMoney(orderTotal);
    const countText = formatCount(orderCount, "order");

    return (
        <Card>
            <View accessible aria-label={`Orders today: ${totalText}, ${countText}`}>
                <Row>
                    <Text variant="caption" color="secondary">
                        Orders today
                    </Text>
                    <Badge label={countText} />
                </Row>
                <Text variant="display">{totalText}</Text>
            </View>
            <Divider style={styles.divider} />
            <Row align="flex-start" gap="md">
                <Figure label="Visits today" count={visitCount} style={styles.wrappingFigure} />
                <Figure
                    label="Waiting to sync"
                    count={pendingOrderCount}
                    style={styles.wrappingFigure}
                />
                <Figure label="Customers" count={customerCount} />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    divider: { marginVertical: spacing.sm },
    wrappingFigure: { flexShrink: 1 },
});
