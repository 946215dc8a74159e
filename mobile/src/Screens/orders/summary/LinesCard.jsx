import { formatNumber } from "@sambang/domain/formats";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../Components/Card.jsx";
import { Divider } from "../../../Components/Divider.jsx";
import { Text } from "../../../Components/Text.jsx";
import { spacing } from "../../../Config/theme.js";
import { formatLineCalculation, formatProductName } from "../../../Formats/orders.js";
import { findProductWarning } from "../../../Stores/orderLines.js";
import { AmountRow } from "../AmountRow.jsx";
import { LineWarning } from "../LineWarning.jsx";
import { useCatalogue } from "../useCatalogue.js";

const SummaryLine = ({ line, warning }) => (
    <View accessible>
        <AmountRow
            title={formatProductName(line.product_name)}
            amount={formatNumber(line.line_total)}
            weight="medium"
        />
        <Text variant="caption" color="secondary">
            {formatLineCalculation(line)}
        </Text>
        {Boolean(warning) && <LineWarning warning={warning} />}
    </View>
);

/** With a `catalogue`, it warns about each product that can no longer be ordered. */
export const LinesCard = ({ lines, catalogue }) => (
    <Card style={styles.card}>
        {lines.map((line, index) => (
            <Fragment key={line.id}>
                {index > 0 && <Divider />}
                <SummaryLine
                    line={line}
                    warning={catalogue && findProductWarning(line.product_id, catalogue)}
                />
            </Fragment>
        ))}
    </Card>
);

export const EditableLinesCard = ({ order }) => {
    const catalogue = useCatalogue(order.price_list_id);
    return <LinesCard lines={order.lines} catalogue={catalogue} />;
};

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});
