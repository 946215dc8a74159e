import { Fill } from "../../Components/Fill.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";

export const LineWarning = ({ warning }) => (
    <Row gap="xs">
        <Icon name="alert-circle-outline" size={14} color="error" />
        <Fill>
            <Text variant="caption" weight="medium" color="error">
                {warning}
            </Text>
        </Fill>
    </Row>
);
