import { formatMoney, formatNumber, formatQuantity } from "@sambang/domain/formats";
import { hasLargeUnit } from "@sambang/domain/quantities";
import { StyleSheet } from "react-native";
import { Badge } from "../../../Components/Badge.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { Touchable } from "../../../Components/Touchable.jsx";
import { sizes, spacing } from "../../../Config/theme.js";
import {
    formatBaseQuantity,
    formatDiscount,
    formatProductName,
    joinDetails,
} from "../../../Formats/orders.js";
import { AmountRow } from "../AmountRow.jsx";

const formatPackSize = line =>
    hasLargeUnit(line) ? `${formatNumber(line.units_per_large)} per ${line.large_unit}` : null;

/** The name and figures of a line. A tap shows its steppers or, when `isActive`, opens its sheet. */
export const LineHeading = ({ line, isActive, onPress }) => {
    const discount = line.discount_pct > 0 ? formatDiscount(line.discount_pct) : null;
    const details = [
        `${formatBaseQuantity(line)} × ${formatMoney(line.unit_price)}`,
        isActive ? formatPackSize(line) : discount,
    ];

    return (
        <Touchable
            aria-expanded={isActive}
            accessibilityHint={
                isActive ? "Sets a discount or removes the line" : "Changes the quantity"
            }
            hitSlop={spacing.sm}
            onPress={onPress}
            style={styles.heading}
        >
            <AmountRow
                title={formatProductName(line.product_name)}
                amount={formatNumber(line.line_total)}
            />
            <Row canWrap style={styles.detailRow}>
                <Text variant="caption" color="secondary" style={styles.details}>
                    {joinDetails(...details)}
                </Text>
                {isActive ? (
                    <Badge label={formatDiscount(line.discount_pct)} icon="pencil" />
                ) : (
                    <Badge label={formatQuantity(line)} icon="check" />
                )}
            </Row>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    heading: { justifyContent: "center", gap: spacing.xs, minHeight: sizes.touchTarget },
    detailRow: { justifyContent: "flex-end" },
    details: { flexGrow: 1, flexBasis: "50%" },
});
