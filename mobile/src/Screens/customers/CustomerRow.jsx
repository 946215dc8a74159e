import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../Components/Badge.jsx";
import { Card } from "../../Components/Card.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";
import { describeLastVisit } from "./describeLastVisit.js";
import { useOpenCustomer } from "./useOpenCustomer.js";

const CustomerCard = ({ customer, ...visitState }) => {
    const openCustomer = useOpenCustomer(customer);
    const { text, status } = describeLastVisit(visitState);

    return (
        <Card stripeTone={status?.tone} onPress={openCustomer}>
            <Row>
                <Text variant="title" numberOfLines={3} style={styles.name}>
                    {customer.name}
                </Text>
                <Icon name="chevron-right" />
            </Row>
            {Boolean(customer.address) && (
                <Text variant="small" color="secondary" numberOfLines={1}>
                    {customer.address}
                </Text>
            )}
            <Row canWrap style={styles.visit}>
                <Text variant="caption" color="secondary">
                    {customer.code} · {text}
                </Text>
                {status && <Badge {...status} />}
            </Row>
        </Card>
    );
};

export const CustomerRow = memo(CustomerCard);

const styles = StyleSheet.create({
    name: { flex: 1 },
    visit: { rowGap: spacing.xs, marginTop: spacing.xs },
});
