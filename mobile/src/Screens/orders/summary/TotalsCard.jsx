import { formatMoney, formatNumber } from "@sambang/domain/formats";
import { StyleSheet } from "react-native";
import { Card } from "../../../Components/Card.jsx";
import { Divider } from "../../../Components/Divider.jsx";
import { LabelledValue } from "../../../Components/LabelledValue.jsx";
import { spacing } from "../../../Config/theme.js";
import { TotalRow } from "../TotalRow.jsx";

export const TotalsCard = ({ order: { subtotal, discount_total, tax_total, grand_total } }) => (
    <Card style={styles.card}>
        <LabelledValue label="Subtotal" value={formatNumber(subtotal)} />
        <LabelledValue
            label="Discount"
            value={`${discount_total > 0 ? "−" : ""}${formatNumber(discount_total)}`}
        />
        <LabelledValue label="Tax" value={formatNumber(tax_total)} />
        <Divider style={styles.divider} />
        <TotalRow label="Grand total" amount={formatMoney(grand_total)} />
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    divider: { marginVertical: spacing.xs },
});
