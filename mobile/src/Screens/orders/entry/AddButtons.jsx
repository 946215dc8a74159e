import { formatQuantity } from "@sambang/domain/formats";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "../../../Components/Icon.jsx";
import { Text } from "../../../Components/Text.jsx";
import { colors, radii, sizes, spacing } from "../../../Config/theme.js";
import { formatQuantityLabel } from "../../../Formats/orders.js";
import { useAction } from "../../../Hooks/useAction.js";
import { listOrderUnits } from "../../../Stores/lineInput.js";

const AddButton = ({ product, qty_base, onAdd, style, children }) => (
    <Pressable
        role="button"
        aria-label={`Add ${formatQuantity({ ...product, qty_base })} of ${product.name}`}
        onPress={() => onAdd(qty_base)}
        style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
        {children}
    </Pressable>
);

/** Adds the customer's last quantity of a usual product, or else one of either unit. */
export const AddButtons = ({ product, usualQuantity, onAdd }) => {
    const [addProduct] = useAction(onAdd);

    if (usualQuantity) {
        return (
            <View style={styles.group}>
                <AddButton
                    product={product}
                    qty_base={usualQuantity}
                    onAdd={addProduct}
                    style={styles.usualButton}
                >
                    <Icon name="plus" size={18} color="link" />
                    <Text variant="label" color="link" style={styles.usualLabel}>
                        {formatQuantityLabel({ ...product, qty_base: usualQuantity })}
                    </Text>
                </AddButton>
            </View>
        );
    }
    return (
        <View style={styles.group}>
            {listOrderUnits(product).map((unit, index) => (
                <AddButton
                    key={unit.field}
                    product={product}
                    qty_base={unit.qty_base}
                    onAdd={addProduct}
                    style={index > 0 && styles.divided}
                >
                    <Icon name="plus" size={18} color="link" />
                    <Text variant="caption" weight="semiBold" color="link" numberOfLines={1}>
                        {unit.name}
                    </Text>
                </AddButton>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    group: {
        flexDirection: "row",
        maxWidth: "42%",
        overflow: "hidden",
        borderWidth: 1,
        borderColor: colors.primary,
        borderRadius: radii.card,
    },
    button: {
        flexShrink: 1,
        alignItems: "center",
        justifyContent: "center",
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.xs,
    },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.primary },
    pressed: { backgroundColor: colors.tint },
    usualButton: {
        flexDirection: "row",
        gap: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: spacing.md,
    },
    usualLabel: { flexShrink: 1 },
});
