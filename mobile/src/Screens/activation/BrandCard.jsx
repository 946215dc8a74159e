import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../Config/theme.js";

export const BrandCard = ({ children }) => <View style={styles.card}>{children}</View>;

const styles = StyleSheet.create({
    card: {
        alignSelf: "center",
        gap: spacing.md,
        width: "100%",
        maxWidth: 420,
        padding: spacing.lg,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
});
