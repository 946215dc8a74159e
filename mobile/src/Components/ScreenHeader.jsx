import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../Config/theme.js";
import { Fill } from "./Fill.jsx";
import { IconButton } from "./IconButton.jsx";
import { OfflineChip } from "./OfflineChip.jsx";
import { Text } from "./Text.jsx";

export const ScreenHeader = ({ title, maxTitleLines, subtitle, hasBackButton, action }) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();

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
                <Fill style={[styles.titles, !hasBackButton && styles.leadingTitles]}>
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
                </Fill>
                {!hasBackButton && <OfflineChip style={!action && styles.trailingChip} />}
                {action}
            </View>
            {hasBackButton && <OfflineChip style={styles.chipUnderTitle} />}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.xs, backgroundColor: colors.primary },
    row: { flexDirection: "row", alignItems: "center", minHeight: sizes.header },
    titles: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
    leadingTitles: { paddingLeft: spacing.md },
    trailingChip: { marginRight: spacing.md },
    chipUnderTitle: {
        alignSelf: "flex-start",
        marginLeft: sizes.touchTarget,
        marginBottom: spacing.sm,
    },
});
