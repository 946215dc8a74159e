import { useCallback, useMemo, useState } from "react";
import { useAccount } from "../../../Hooks/useAccount.js";
import { searchCatalogue } from "../../../Stores/productSelectors.js";
import {
    getInitialFilter,
    IN_ORDER_FILTER,
    listFilterProducts,
    listLineRows,
} from "./productFilters.js";
import { useLineProductIds } from "./useDraft.js";

/** Holds the selected chip and the active row. A `query` searches all products, whatever the chip. */
export const useProductRows = ({ catalogue, usualQuantities, query }) => {
    const { draftStore } = useAccount();
    const lineProductIds = useLineProductIds();
    const [filter, setFilter] = useState(() =>
        getInitialFilter({ lineCount: lineProductIds.length, usualCount: usualQuantities.size }),
    );
    const listKey = query ? `search/${query}` : filter.key;

    const [lastActiveRow, setLastActiveRow] = useState(null);
    const activeRow = lastActiveRow?.listKey === listKey ? lastActiveRow : null;

    const setActiveProductId = useCallback(
        productId => {
            const lineIndex = draftStore
                .getState()
                .order.lines.findIndex(line => line.product_id === productId);
            setLastActiveRow(productId && { productId, lineIndex, listKey });
        },
        [draftStore, listKey],
    );

    const selectFilter = newFilter => {
        setFilter(newFilter);
        setLastActiveRow(null);
    };

    const productRows = useMemo(
        () =>
            query
                ? searchCatalogue(catalogue, query, usualQuantities)
                : listFilterProducts(filter, catalogue.products, usualQuantities),
        [catalogue, filter, query, usualQuantities],
    );
    const showsLines = listKey === IN_ORDER_FILTER.key;

    return {
        rows: showsLines ? listLineRows(lineProductIds, activeRow) : productRows,
        listKey,
        lineCount: lineProductIds.length,
        activeProductId: activeRow?.productId,
        setActiveProductId,
        selectFilter,
    };
};
