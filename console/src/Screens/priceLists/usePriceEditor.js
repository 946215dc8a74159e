import { formatCount } from "@sambang/domain/formats";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../Api/client.js";
import { formatAmountText } from "../../Components/forms/fieldValues.js";
import { showToast } from "../../Components/toasts.jsx";
import { buildPriceEdit } from "./priceEdits.js";

const savePriceEdits = (itemsPath, edits) => {
    const invalidEdit = edits.find(edit => edit.error);
    if (invalidEdit) {
        throw new Error(`${invalidEdit.item.name}: ${invalidEdit.error}`);
    }
    const items = edits.map(({ item, unit_price }) => ({
        product_id: item.product_id,
        unit_price,
    }));
    return api.patch(itemsPath, { items });
};

/** Holds the unsaved prices of the list at `itemsPath`, across its pages and filters. */
export const usePriceEditor = itemsPath => {
    const [editsByProductId, setEditsByProductId] = useState({});
    const changedEdits = Object.values(editsByProductId).filter(edit => edit?.isChanged);

    const mutation = useMutation({
        mutationFn: edits => savePriceEdits(itemsPath, edits),
        onSuccess: (result, edits) => {
            setEditsByProductId({});
            showToast(`${formatCount(edits.length, "price")} saved`);
        },
    });

    const setEdit = (item, edit) => {
        // A successful save clears every edit, so the grid is read-only until it ends.
        if (!mutation.isPending) {
            mutation.reset();
            setEditsByProductId(edits => ({ ...edits, [item.product_id]: edit }));
        }
    };

    return {
        changeCount: changedEdits.length,
        isSaving: mutation.isPending,
        saveError: mutation.error,
        getEdit: item =>
            editsByProductId[item.product_id] ??
            buildPriceEdit(item, formatAmountText(item.unit_price)),
        setText: (item, text) => setEdit(item, buildPriceEdit(item, text)),
        revertEdit: item => setEdit(item, undefined),
        saveChanges: () => {
            if (changedEdits.length > 0 && !mutation.isPending) {
                mutation.mutate(changedEdits);
            }
        },
        discardChanges: () => setEditsByProductId({}),
    };
};
