import { StyleSheet, View } from "react-native";
import { Icon } from "../../Components/Icon.jsx";
import { Text } from "../../Components/Text.jsx";
import { colors, radii, spacing } from "../../Config/theme.js";

export const BrandMark = () => (
    <View style={styles.brand}>
        <View style={styles.logo}>
            <Icon name="storefront-check" size={38} color="primaryDark" />
        </View>
        <Text role="heading" variant="display" color="inverse">
            Sambang
        </Text>
        <Text color="inverse" align="center">
            Take orders anywhere, signal or not
        </Text>
    </View>
);

const styles = StyleSheet.create({
    brand: { alignItems: "center" },
    logo: {
        alignItems: "center",
        justifyContent: "center",
        width: 64,
        height: 64,
        marginBottom: spacing.sm,
        borderRadius: radii.sheet,
        backgroundColor: colors.accent,
    },
});
