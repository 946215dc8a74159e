import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tones } from "../Config/theme.js";
import { Fill } from "./Fill.jsx";
import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";
import { Touchable } from "./Touchable.jsx";

const TONE_ICONS = {
    neutral: "information-outline",
    info: "information-outline",
    success: "check-circle-outline",
    warning: "alert-outline",
    error: "alert-circle-outline",
};

/** A tinted box with a bold `title`, a plain `message`, or both. With `onPress` it is a button. */
export const Notice = ({
    tone = "info",
    icon = TONE_ICONS[tone],
    title,
    message,
    onPress,
    style,
}) => {
    const { color, fill } = tones[tone];
    const noticeStyle = [styles.notice, { backgroundColor: fill }, style];
    const content = (
        <>
            <Icon name={icon} color={color} />
            <Fill>
                {Boolean(title) && (
                    <Text variant="small" weight="semiBold" color={color}>
                        {title}
                    </Text>
                )}
                {Boolean(message) && (
                    <Text variant="small" color={color}>
                        {message}
                    </Text>
                )}
            </Fill>
        </>
    );

    if (onPress) {
        return (
            <Touchable onPress={onPress} style={[noticeStyle, styles.touchTarget]}>
                {content}
                <Icon name="chevron-right" color={color} />
            </Touchable>
        );
    }
    return (
        <View accessible role="alert" aria-live="polite" style={noticeStyle}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
    },
    touchTarget: { minHeight: sizes.touchTarget },
});
