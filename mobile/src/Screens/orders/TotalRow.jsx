import { StyleSheet } from "react-native";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";

export const TotalRow = ({ label, amount }) => (
    <Row canWrap accessible aria-label={`${label}: ${amount}`}>
        <Text variant="label">{label}</Text>
        <Text variant="headline" align="right" style={styles.amount}>
            {amount}
        </Text>
    </Row>
);

const styles = StyleSheet.create({
    amount: { flexGrow: 1 },
});
