import { formatNumber } from "@sambang/domain/formats";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../Components/Icon.jsx";
import { ProgressBar } from "../../Components/ProgressBar.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { spacing } from "../../Config/theme.js";

const describeProgress = progress => {
    if (!progress) {
        return { text: "Waiting", fraction: 0 };
    }
    const { rowCount, totalCount, isDone } = progress;
    if (isDone) {
        return { text: formatNumber(rowCount), fraction: 1, isDone };
    }
    if (totalCount === 0) {
        return { text: "Starting", fraction: 0 };
    }
    return {
        text: `${formatNumber(rowCount)} of ${formatNumber(totalCount)}`,
        fraction: rowCount / totalCount,
    };
};

export const EntityProgress = ({ label, progress }) => {
    const { text, fraction, isDone } = describeProgress(progress);
    return (
        <View style={styles.entity}>
            <Row>
                <Text weight="medium">{label}</Text>
                <Row gap="xs">
                    <Text variant="caption" color="secondary">
                        {text}
                    </Text>
                    {isDone && <Icon name="check-circle" size={16} color="success" />}
                </Row>
            </Row>
            <ProgressBar label={label} fraction={fraction} tone={isDone ? "success" : "info"} />
        </View>
    );
};

const styles = StyleSheet.create({
    entity: { gap: spacing.xs, marginBottom: spacing.xs },
});
