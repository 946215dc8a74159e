import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../Config/theme.js";
import { IconButton } from "./IconButton.jsx";
import { OfflineChip } from "./OfflineChip.jsx";
import { Row } from "./Row.jsx";
import { Text } from "./Text.jsx";

export const ScreenHeader = ({ title, maxTitleLines, subtitle, hasBackButton, action }) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const isFull = hasBackButton && Boolean(action);

    return (
        <View style={[styles.header, { paddingTop: insets.top }]}>
            <View style={styles.row}>
                {hasBackButton && (
                    <IconButton
                        icon="arrow-left"
                        label="Back"
                        color="inverse"
                        onPress={() => navigation.goBack()}
                    />
                )}
                <Row
                    canWrap
                    style={[
                        styles.content,
                        !hasBackButton && styles.leadingContent,
                        !action && styles.trailingContent,
                    ]}
                >
                    <View style={styles.titles}>
                        <Text
                            role="heading"
                            variant="title"
                            color="inverse"
                            numberOfLines={maxTitleLines}
                        >
                            {title}
                        </Text>
                        {Boolean(subtitle) && (
                            <Text variant="caption" color="inverse" numberOfLines={1}>
                                {subtitle}
                            </Text>
                        )}
                    </View>
                    {!isFull && <OfflineChip style={styles.chip} />}
                </Row>
                {action}
            </View>
            {isFull && <OfflineChip style={styles.chipUnderTitle} />}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.xs, backgroundColor: colors.primary },
    row: { flexDirection: "row", alignItems: "center", minHeight: sizes.header },
    content: { flex: 1, paddingVertical: spacing.xs },
    leadingContent: { paddingLeft: spacing.md },
    trailingContent: { paddingRight: spacing.md },
    titles: { maxWidth: "100%" },
    chip: { marginVertical: spacing.xs },
    chipUnderTitle: {
        alignSelf: "flex-start",
        marginLeft: sizes.touchTarget,
        marginBottom: spacing.sm,
    },
});
