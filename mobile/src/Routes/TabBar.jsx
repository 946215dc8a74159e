import { StyleSheet, View } from "react-native";
import { Icon } from "../Components/Icon.jsx";
import { Text } from "../Components/Text.jsx";
import { Touchable } from "../Components/Touchable.jsx";
import { colors, radii, spacing } from "../Config/theme.js";

const MAX_BADGE_COUNT = 99;
// The largest scale at which the five labels fit 360 dp.
const MAX_TAB_FONT_SCALE = 1.3;

const TabButton = ({ name, options, isSelected, onPress }) => {
    const { icon, selectedIcon, badgeCount = 0, badgeDescription } = options;
    const color = isSelected ? "link" : "secondary";

    return (
        <Touchable
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} ${badgeDescription}` : name}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
        >
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selected]}>
                <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
                {badgeCount > 0 && (
                    <View style={styles.badge}>
                        <Text
                            variant="caption"
                            weight="semiBold"
                            color="inverse"
                            maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
                        >
                            {Math.min(badgeCount, MAX_BADGE_COUNT)}
                        </Text>
                    </View>
                )}
            </View>
            <Text
                variant="caption"
                weight="medium"
                color={color}
                maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
                {name}
            </Text>
        </Touchable>
    );
};

const openTab = (navigation, route) => {
    // The list of the tab that is already open returns to its top on this event.
    navigation.emit({ type: "tabPress", target: route.key });
    navigation.navigate(route.name, route.params);
};

/** Reads each tab's `icon`, `selectedIcon`, `badgeCount` and `badgeDescription` options. */
export const TabBar = ({ state, descriptors, navigation, insets }) => (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
            <TabButton
                key={route.key}
                name={route.name}
                options={descriptors[route.key].options}
                isSelected={state.index === index}
                onPress={() => openTab(navigation, route)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        paddingHorizontal: spacing.xs,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
    tab: { flexGrow: 1, alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.xs },
    indicator: {
        alignItems: "center",
        justifyContent: "center",
        width: 52,
        height: 30,
        borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.tint },
    badge: {
        position: "absolute",
        top: -spacing.xs,
        right: 0,
        alignItems: "center",
        minWidth: 18,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.error,
    },
});
