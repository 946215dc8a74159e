import { StyleSheet } from "react-native";
import { spacing } from "../Config/theme.js";
import { Row } from "./Row.jsx";
import { Text } from "./Text.jsx";

/** `children` sit at the right of the title. */
export const SectionTitle = ({ title, children }) => (
    <Row canWrap style={styles.row}>
        <Text role="heading" variant="label">
            {title}
        </Text>
        {children}
    </Row>
);

const styles = StyleSheet.create({
    row: { marginTop: spacing.xs },
});
