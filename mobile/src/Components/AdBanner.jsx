import { Image, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../Config/theme.js";
import { useCurrentAd } from "../Hooks/useCurrentAd.js";
import { useIsKeyboardVisible } from "../Hooks/useIsKeyboardVisible.js";
import { useOpenLink } from "../Hooks/useOpenLink.js";
import { useServices } from "../Hooks/useServices.js";
import { Badge } from "./Badge.jsx";
import { Fill } from "./Fill.jsx";
import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";
import { Touchable } from "./Touchable.jsx";

/** Collapses without a current ad, when its image fails to load, and while the keyboard is open. */
export const AdBanner = () => {
    const { serverUrl } = useServices();
    const { ad, skipAd } = useCurrentAd();
    const isKeyboardVisible = useIsKeyboardVisible();
    const openLink = useOpenLink(ad?.link_url, "Could not open the link on this phone.");

    if (!ad || isKeyboardVisible) {
        return null;
    }

    const content = (
        <>
            <Badge label="Ad" tone="accent" />
            <Fill>
                <Text variant="small" weight="medium" numberOfLines={1}>
                    {ad.title}
                </Text>
                <Text variant="caption" color="secondary" numberOfLines={2}>
                    {ad.text}
                </Text>
            </Fill>
            {ad.image_path && (
                <Image
                    testID="ad-image"
                    source={{ uri: serverUrl + ad.image_path }}
                    onError={skipAd}
                    style={styles.image}
                />
            )}
        </>
    );

    if (ad.link_url) {
        return (
            <Touchable role="link" onPress={openLink} style={styles.banner}>
                {content}
                <Icon name="chevron-right" />
            </Touchable>
        );
    }
    return (
        <View accessible style={styles.banner}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        backgroundColor: colors.accentTint,
    },
    image: { width: 40, height: 40, borderRadius: radii.input },
});
