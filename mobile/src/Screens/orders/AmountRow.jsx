import { StyleSheet } from "react-native";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";

/** A `title` that wraps beside its `amount`. A very long amount moves below the title. */
export const AmountRow = ({ title, amount, weight }) => (
    <Row canWrap align="flex-start" style={styles.row}>
        <Text variant="label" weight={weight} style={styles.title}>
            {title}
        </Text>
        <Text variant="label" weight={weight}>
            {amount}
        </Text>
    </Row>
);

const styles = StyleSheet.create({
    row: { justifyContent: "flex-end" },
    title: { flexGrow: 1, flexBasis: "54%" },
});
