import { NO_ORDER_REASONS } from "@sambang/domain/visits";
import { StyleSheet, View } from "react-native";
import { Fill } from "../../Components/Fill.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { Text } from "../../Components/Text.jsx";
import { Touchable } from "../../Components/Touchable.jsx";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";

const REASON_ICONS = {
    Closed: "door-closed-lock",
    "Stock sufficient": "package-variant-closed-check",
    "Owner absent": "account-off-outline",
    Other: "dots-horizontal",
};

const ReasonOption = ({ reason, isSelected, onPress }) => (
    <Touchable
        role="radio"
        aria-label={reason}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.option, isSelected && styles.selectedOption]}
    >
        <Icon name={REASON_ICONS[reason]} color={isSelected ? "link" : "secondary"} />
        <Fill>
            <Text weight="medium">{reason}</Text>
        </Fill>
        <Icon
            name={isSelected ? "radiobox-marked" : "radiobox-blank"}
            size={24}
            color={isSelected ? "primary" : "secondary"}
        />
    </Touchable>
);

export const ReasonOptions = ({ selectedReason, onSelect }) => (
    <View role="radiogroup" aria-label="Reason" style={styles.options}>
        {NO_ORDER_REASONS.map(reason => (
            <ReasonOption
                key={reason}
                reason={reason}
                isSelected={reason === selectedReason}
                onPress={() => onSelect(reason)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        padding: spacing.md,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.input,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
});
