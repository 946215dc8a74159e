import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../Components/Button.jsx";
import { FilterBar } from "../../../Components/FilterBar.jsx";
import { SearchField } from "../../../Components/SearchField.jsx";
import { spacing } from "../../../Config/theme.js";
import { useIsKeyboardVisible } from "../../../Hooks/useIsKeyboardVisible.js";
import { findProductWarning } from "../../../Stores/orderLines.js";
import { mapUsualQuantities } from "../../../Stores/productSelectors.js";
import { DraftNotices } from "./DraftNotices.jsx";
import { LineSheet } from "./LineSheet.jsx";
import { NoProductsState } from "./NoProductsState.jsx";
import { ProductChips } from "./ProductChips.jsx";
import { ALL_FILTER, IN_ORDER_FILTER } from "./productFilters.js";
import { ProductList } from "./ProductList.jsx";
import { ProductRow } from "./ProductRow.jsx";
import { UnavailableProductRow } from "./UnavailableProductRow.jsx";
import { useProductRows } from "./useProductRows.js";
import { useSearchField } from "./useSearchField.js";

/** The body of Order Entry: search, chips, product rows and the line sheet. */
export const ProductBrowser = ({ catalogue, lastOrders, onDiscard }) => {
    const { products, prices } = catalogue;
    const usualQuantities = useMemo(
        () => mapUsualQuantities(lastOrders, products),
        [lastOrders, products],
    );
    const { query, selectQuery, clearQuery, fieldProps } = useSearchField();
    const { rows, listKey, lineCount, activeProductId, setActiveProductId, selectFilter } =
        useProductRows({ catalogue, usualQuantities, query });
    const [sheetLine, setSheetLine] = useState(null);
    // The chips do not apply to a search, and its results need their space above the keyboard.
    const isTypingQuery = useIsKeyboardVisible() && query !== "";

    const showFilter = filter => {
        clearQuery();
        selectFilter(filter);
    };

    const closeLineSheet = () => {
        setSheetLine(null);
        selectQuery();
    };

    const renderRow = ({ item: { id } }) => {
        const warning = findProductWarning(id, catalogue);
        if (warning) {
            return (
                <UnavailableProductRow
                    productId={id}
                    product={products.get(id)}
                    warning={warning}
                />
            );
        }
        return (
            <ProductRow
                product={products.get(id)}
                unitPrice={prices.get(id)}
                usualQuantity={usualQuantities.get(id)}
                isActive={id === activeProductId}
                onActivate={setActiveProductId}
                onAdded={selectQuery}
                onEditLine={setSheetLine}
            />
        );
    };

    return (
        <>
            <FilterBar
                searchField={
                    <SearchField
                        label="Search products"
                        placeholder="Product name or SKU"
                        {...fieldProps}
                    />
                }
            >
                {!isTypingQuery && (
                    <ProductChips
                        products={products}
                        lineCount={lineCount}
                        selectedKey={listKey}
                        onSelect={showFilter}
                    />
                )}
            </FilterBar>
            <ProductList
                rows={rows}
                listKey={listKey}
                activeProductId={activeProductId}
                renderRow={renderRow}
                header={query === "" ? <DraftNotices catalogue={catalogue} /> : null}
                footer={
                    listKey === IN_ORDER_FILTER.key ? (
                        <Button
                            label="Discard this order"
                            icon="trash-can-outline"
                            variant="text"
                            onPress={onDiscard}
                            style={styles.discard}
                        />
                    ) : null
                }
                emptyState={
                    <NoProductsState
                        query={query}
                        listKey={listKey}
                        onShowAll={() => showFilter(ALL_FILTER)}
                    />
                }
            />
            {sheetLine && (
                <LineSheet
                    line={sheetLine}
                    onRemoved={() => setActiveProductId(null)}
                    onClose={closeLineSheet}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    discard: { alignSelf: "center", marginTop: spacing.sm },
});
