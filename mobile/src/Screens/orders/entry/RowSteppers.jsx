import { useRef, useState } from "react";
import { useAccount } from "../../../Hooks/useAccount.js";
import { useAction } from "../../../Hooks/useAction.js";
import { useSnackbar } from "../../../Hooks/useSnackbar.js";
import { buildUnitTexts, parseQuantity } from "../../../Stores/lineInput.js";
import { RuleError } from "../../../Stores/RuleError.js";
import { QuantitySteppers } from "./QuantitySteppers.jsx";
import { useRemoveLine } from "./useRemoveLine.js";

/**
 * The steppers of the active row. Every tap and keystroke goes straight into the order, and an
 * invalid one is refused, so the fields never differ from what Submit sends.
 */
export const RowSteppers = ({ product, line, onEntered }) => {
    const { draftStore } = useAccount();
    const { hideSnackbar } = useSnackbar();
    const removeLine = useRemoveLine();
    const restoreLineRef = useRef(null);
    const [typedInput, setTypedInput] = useState(null);
    const units = line ?? product;
    const currentQuantity = line?.qty_base ?? 0;

    const setQuantity = qty_base => {
        if (qty_base === currentQuantity) {
            return;
        }
        if (qty_base === 0) {
            restoreLineRef.current = removeLine(line);
            return;
        }
        // A line that passes through zero keeps its discount and its index.
        if (!line && restoreLineRef.current) {
            restoreLineRef.current();
            hideSnackbar();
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

    return (
        <QuantitySteppers
            units={units}
            unitTexts={
                isTypedInputCurrent ? typedInput.unitTexts : buildUnitTexts(units, currentQuantity)
            }
            onChange={changeUnitTexts}
            onBlur={() => setTypedInput(null)}
            onSubmitEditing={onEntered}
        />
    );
};
