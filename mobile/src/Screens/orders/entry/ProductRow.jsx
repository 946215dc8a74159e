import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.jsx";
import { Card } from "../../../Components/Card.jsx";
import { Row } from "../../../Components/Row.jsx";
import { Text } from "../../../Components/Text.jsx";
import { Touchable } from "../../../Components/Touchable.jsx";
import { sizes, spacing } from "../../../Config/theme.js";
import { formatProductName, formatUnitPrices } from "../../../Formats/orders.js";
import { useAccount } from "../../../Hooks/useAccount.js";
import { AddButtons } from "./AddButtons.jsx";
import { LineHeading } from "./LineHeading.jsx";
import { QuantitySteppers } from "./QuantitySteppers.jsx";
import { useDraftLine } from "./useDraft.js";
import { useRowQuantity } from "./useRowQuantity.js";

/** The name and prices of a product that is not in the order, with `children` at their right. */
const ProductHeading = ({ product, unitPrice, isActive, onPress, children }) => (
    <Row>
        <Touchable
            aria-expanded={isActive}
            hitSlop={spacing.sm}
            onPress={onPress}
            style={styles.product}
        >
            <Text variant="label">{formatProductName(product.name)}</Text>
            <Text variant="caption" color="secondary">
                {formatUnitPrices(product, unitPrice)}
            </Text>
        </Touchable>
        {children}
    </Row>
);

const InactiveContent = ({ product, line, unitPrice, usualQuantity, onActivate, onAdded }) => {
    const { draftStore } = useAccount();
    const activateRow = () => onActivate(product.id);

    const addProduct = qty_base => {
        draftStore.setLine(product.id, { qty_base });
        activateRow();
        onAdded();
    };

    if (line) {
        return <LineHeading line={line} isActive={false} onPress={activateRow} />;
    }
    return (
        <ProductHeading
            product={product}
            unitPrice={unitPrice}
            isActive={false}
            onPress={activateRow}
        >
            <AddButtons product={product} usualQuantity={usualQuantity} onAdd={addProduct} />
        </ProductHeading>
    );
};

// Undo is in the row, because a snackbar would cover the steppers above an open keyboard.
const ActiveContent = ({ product, line, unitPrice, onActivate, onAdded, onEditLine }) => {
    const { undoRemoval, stepperProps } = useRowQuantity(product, line);

    return (
        <>
            {line ? (
                <LineHeading line={line} isActive onPress={() => onEditLine(line)} />
            ) : (
                <ProductHeading
                    product={product}
                    unitPrice={unitPrice}
                    isActive
                    onPress={() => onActivate(null)}
                >
                    {undoRemoval && (
                        <Button label="Undo" icon="undo" variant="text" onPress={undoRemoval} />
                    )}
                </ProductHeading>
            )}
            <QuantitySteppers {...stepperProps} onSubmitEditing={onAdded} />
        </>
    );
};

// FlashList reuses this component for other products, so the part that holds state has a key.
const ProductCard = ({ product, isActive, ...contentProps }) => {
    const line = useDraftLine(product.id);

    return (
        <Card stripeTone={line && "info"} style={styles.card}>
            {isActive ? (
                <ActiveContent key={product.id} product={product} line={line} {...contentProps} />
            ) : (
                <InactiveContent product={product} line={line} {...contentProps} />
            )}
        </Card>
    );
};

export const ProductRow = memo(ProductCard);

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    product: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
});
