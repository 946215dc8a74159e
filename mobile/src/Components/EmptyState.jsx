import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme.js";
import { IconTile } from "./IconTile.jsx";
import { Text } from "./Text.jsx";

/** `children` hold the next step, usually an outline Button. */
export const EmptyState = ({ icon, tone, title, message, children }) => (
    <View style={styles.container}>
        <IconTile icon={icon} tone={tone} size={88} isRound />
        <View style={styles.texts}>
            <Text role="heading" variant="title" weight="medium" align="center">
                {title}
            </Text>
            {Boolean(message) && (
                <Text variant="small" color="secondary" align="center">
                    {message}
                </Text>
            )}
        </View>
        {children}
    </View>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.lg,
        padding: spacing.lg,
    },
    texts: { alignSelf: "stretch", gap: spacing.xs },
});
