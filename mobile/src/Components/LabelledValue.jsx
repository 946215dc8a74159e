import { Row } from "./Row.jsx";
import { Text } from "./Text.jsx";

/** A label at the left and its value at the right, which a screen reader reads as one item. */
export const LabelledValue = ({ label, value }) => (
    <Row canWrap accessible aria-label={`${label}: ${value}`}>
        <Text variant="small" color="secondary">
            {label}
        </Text>
        <Text variant="small" weight="medium">
            {value}
        </Text>
    </Row>
);
