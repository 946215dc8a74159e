import { formatMoney, formatNumber } from "@sambang/domain/formats";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../Components/Button.jsx";
import { Icon } from "../../../Components/Icon.jsx";
import { Notice } from "../../../Components/Notice.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { spacing } from "../../../Config/theme.js";
import { formatCreditWarning } from "../../../Formats/orders.js";
import { useIsKeyboardVisible } from "../../../Hooks/useIsKeyboardVisible.js";
import { useDraft } from "./useDraft.js";

// A total of Rp 100,000,000 or more needs smaller type to fit beside Submit at 360 dp.
const MAX_HEADLINE_LENGTH = 13;

const Figure = ({ label, amount }) => (
    <Text variant="caption" color="secondary">
        {label} {formatNumber(amount)}
    </Text>
);

const findWarning = ({ order, hasSaveFailed }) => {
    if (hasSaveFailed) {
        return { tone: "error", message: "Not saved. Free up space on this phone." };
    }
    const message = formatCreditWarning(order);
    return message && { tone: "warning", message };
};

/** The running totals and Submit. While the keyboard is open, it shrinks to one line. */
export const OrderFooter = ({ onSubmit }) => {
    const order = useDraft(state => state.order);
    const warning = useDraft(findWarning);
    const isCompact = useIsKeyboardVisible();
    const grandTotal = formatMoney(order.grand_total);

    return (
        <>
            {!isCompact && warning && <Notice {...warning} style={styles.warning} />}
            {!isCompact && (
                <Row canWrap>
                    <Figure label="Subtotal" amount={order.subtotal} />
                    <Figure label="Discount" amount={order.discount_total} />
                    <Figure label="Tax" amount={order.tax_total} />
                </Row>
            )}
            <Row style={isCompact && styles.compactRow}>
                {isCompact && warning && (
                    <View accessible role="alert" aria-label={warning.message}>
                        <Icon name="alert-outline" color={warning.tone} />
                    </View>
                )}
                <View accessible aria-label={`Grand total: ${grandTotal}`} style={styles.total}>
                    {!isCompact && (
                        <Text variant="caption" color="secondary">
                            Grand total
                        </Text>
                    )}
                    <Text variant={grandTotal.length > MAX_HEADLINE_LENGTH ? "title" : "headline"}>
                        {grandTotal}
                    </Text>
                </View>
                <Button
                    label="Submit"
                    isDisabled={order.lines.length === 0}
                    onPress={onSubmit}
                    style={styles.submit}
                />
            </Row>
        </>
    );
};

const styles = StyleSheet.create({
    warning: { paddingVertical: spacing.xs },
    compactRow: { marginVertical: -spacing.sm },
    total: { flexShrink: 1, minWidth: "44%" },
    submit: { flexGrow: 1 },
});
