import { formatNumber } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.jsx";
import { Card } from "../../../Components/Card.jsx";
import { Fill } from "../../../Components/Fill.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { spacing } from "../../../Config/theme.js";
import { formatLineCalculation, formatProductName } from "../../../Formats/orders.js";
import { AmountRow } from "../AmountRow.jsx";
import { LineWarning } from "../LineWarning.jsx";
import { useDraftLine } from "./useDraft.js";
import { useRemoveLines } from "./useRemoveLines.js";

/** A product that cannot be added. When the order already has a line of it, the line can be removed. */
export const UnavailableProductRow = ({ productId, product, warning }) => {
    const line = useDraftLine(productId);
    const removeLines = useRemoveLines();

    if (line) {
        return (
            <Card stripeTone="error">
                <AmountRow
                    title={formatProductName(line.product_name)}
                    amount={formatNumber(line.line_total)}
                />
                <Row style={styles.details}>
                    <Fill>
                        <Text variant="caption" color="secondary">
                            {formatLineCalculation(line)}
                        </Text>
                        <LineWarning warning={warning} />
                    </Fill>
                    <Button
                        label="Remove"
                        accessibilityLabel={`Remove ${line.product_name}`}
                        variant="dangerOutline"
                        onPress={() => removeLines([line])}
                    />
                </Row>
            </Card>
        );
    }
    if (!product) {
        return null;
    }
    return (
        <Card accessible>
            <Text variant="label" color="secondary">
                {product.name}
            </Text>
            <Text variant="caption" color="secondary">
                {product.sku} · {warning}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    details: { marginTop: spacing.xs },
});
