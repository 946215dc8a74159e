import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme.js";
import { BrandScreen } from "./BrandScreen.jsx";
import { Button } from "./Button.jsx";
import { IconTile } from "./IconTile.jsx";
import { Text } from "./Text.jsx";

/** A full-screen message with at most one action. */
export const BlockingMessage = ({ icon, title, message, actionLabel, onAction, children }) => (
    <BrandScreen
        footer={onAction && <Button label={actionLabel} variant="inverse" onPress={onAction} />}
    >
        <View style={styles.message}>
            <IconTile icon={icon} tone="inverse" size={96} isRound />
            <Text role="heading" variant="display" weight="semiBold" color="inverse" align="center">
                {title}
            </Text>
            <Text color="inverse" align="center">
                {message}
            </Text>
            {children}
        </View>
    </BrandScreen>
);

const styles = StyleSheet.create({
    message: { alignItems: "center", gap: spacing.md, paddingHorizontal: spacing.sm },
});
