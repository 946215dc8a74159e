import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../Components/Card.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { Touchable } from "../../../Components/Touchable.jsx";
import { sizes, spacing } from "../../../Config/theme.js";
import { formatUnitPrices } from "../../../Formats/orders.js";
import { useAccount } from "../../../Hooks/useAccount.js";
import { AddButtons } from "./AddButtons.jsx";
import { LineHeading } from "./LineHeading.jsx";
import { RowSteppers } from "./RowSteppers.jsx";
import { useDraftLine } from "./useDraft.js";

// FlashList reuses this component for other products, so it holds no state of its own.
const ProductCard = ({
    product,
    unitPrice,
    usualQuantity,
    isActive,
    onActivate,
    onAdded,
    onEditLine,
}) => {
    const { draftStore } = useAccount();
    const line = useDraftLine(product.id);

    const toggleSteppers = () => onActivate(isActive ? null : product.id);

    const addProduct = qty_base => {
        draftStore.setLine(product.id, { qty_base });
        onActivate(product.id);
        onAdded();
    };

    return (
        <Card stripeTone={line && "info"} style={styles.card}>
            {line ? (
                <LineHeading
                    line={line}
                    isActive={isActive}
                    onPress={isActive ? () => onEditLine(line) : toggleSteppers}
                />
            ) : (
                <Row>
                    <Touchable
                        aria-expanded={isActive}
                        hitSlop={spacing.sm}
                        onPress={toggleSteppers}
                        style={styles.product}
                    >
                        <Text variant="label">{product.name}</Text>
                        <Text variant="caption" color="secondary">
                            {formatUnitPrices(product, unitPrice)}
                        </Text>
                    </Touchable>
                    {!isActive && (
                        <AddButtons
                            product={product}
                            usualQuantity={usualQuantity}
                            onAdd={addProduct}
                        />
                    )}
                </Row>
            )}
            {isActive && (
                <RowSteppers key={product.id} product={product} line={line} onEntered={onAdded} />
            )}
        </Card>
    );
};

export const ProductRow = memo(ProductCard);

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    product: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
});
