import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineChip } from "../../Components/OfflineChip.jsx";
import { Row } from "../../Components/Row.jsx";
import { Text } from "../../Components/Text.jsx";
import { colors, spacing } from "../../Config/theme.js";
import { formatLongDate } from "../../Formats/dates.js";
import { useToday } from "../../Hooks/useToday.js";

export const HomeHeader = () => {
    const insets = useSafeAreaInsets();
    const today = useToday();

    return (
        <View style={[styles.header, { paddingTop: insets.top }]}>
            <Row canWrap style={styles.row}>
                <Text variant="small" color="inverse" style={styles.date}>
                    {formatLongDate(today)}
                </Text>
                <OfflineChip />
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    header: { backgroundColor: colors.primary },
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    // Keeps the row at least as high as the chip, so that going offline moves nothing.
    date: { paddingVertical: 2 },
});
