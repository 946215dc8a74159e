import { useState } from "react";
import { useAccount } from "../../../Hooks/useAccount.js";
import { useAction } from "../../../Hooks/useAction.js";
import { buildUnitTexts, parseQuantity } from "../../../Stores/lineInput.js";
import { RuleError } from "../../../Stores/RuleError.js";

/**
 * Edits the quantity of the active row. Every tap and keystroke goes straight into the order, and an
 * invalid one is refused, so the fields never differ from what Submit sends. `undoRemoval` is null
 * until a quantity of zero has removed the line.
 */
export const useRowQuantity = (product, line) => {
    const { draftStore } = useAccount();
    const [undoRemoval, setUndoRemoval] = useState(null);
    const [typedInput, setTypedInput] = useState(null);
    const units = line ?? product;
    const currentQuantity = line?.qty_base ?? 0;

    const setQuantity = qty_base => {
        if (qty_base === currentQuantity) {
            return;
        }
        if (qty_base === 0) {
            const restoreLine = draftStore.removeLine(product.id);
            setUndoRemoval(() => restoreLine);
            return;
        }
        // A line that passes through zero keeps its discount and its index.
        if (!line) {
            undoRemoval?.();
        }
        draftStore.setLine(product.id, { qty_base });
    };

    const [changeUnitTexts] = useAction(unitTexts => {
        const { qty_base, error } = parseQuantity(units, unitTexts);
        if (error) {
            throw new RuleError(error);
        }
        setQuantity(qty_base);
        setTypedInput({ unitTexts, qty_base });
    });

    // "15 pcs" stays as typed until its field loses focus, and then becomes "1 ctn + 3 pcs".
    const isTypedInputCurrent = typedInput?.qty_base === currentQuantity;

    return {
        undoRemoval,
        stepperProps: {
            units,
            unitTexts: isTypedInputCurrent
                ? typedInput.unitTexts
                : buildUnitTexts(units, currentQuantity),
            onChange: changeUnitTexts,
            onBlur: () => setTypedInput(null),
        },
    };
};
