import { Button, Kbd, Text } from "@mantine/core";
import { useHotkeys } from "@mantine/hooks";
import { mdiPackageVariantClosed } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { Link } from "react-router";
import { useListQuery } from "../../Api/queries.js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { CategoryFilter } from "../products/CategoryFilter.jsx";
import { buildPriceColumns } from "./priceColumns.jsx";
import { PriceSaveBar } from "./PriceSaveBar.jsx";
import { usePriceEditor } from "./usePriceEditor.js";

const URL_DEFAULTS = { search: "", category: "", has_price: "", sort: "name", direction: "asc" };

// By default useHotkeys ignores keys that are pressed in an input.
const HOTKEY_IGNORED_TAGS = [];

export const PriceGrid = ({ priceList }) => {
    const { id, product_count, price_count } = priceList;
    const itemsPath = `/price-lists/${id}/items`;
    const urlState = useUrlState(URL_DEFAULTS);
    const query = useListQuery(itemsPath, { ...urlState.values, active: true });
    const editor = usePriceEditor(itemsPath);
    useHotkeys([["mod+S", editor.saveChanges]], HOTKEY_IGNORED_TAGS);

    const priceFilterOptions = [
        { value: "", label: "All" },
        { value: "true", label: "Priced", count: price_count },
        { value: "false", label: "No price", count: product_count - price_count },
    ];

    return (
        <>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Product name or SKU" />
                    <CategoryFilter urlState={urlState} />
                    <FilterChips
                        label="Price"
                        options={priceFilterOptions}
                        value={urlState.values.has_price}
                        onChange={has_price => urlState.setValues({ has_price })}
                    />
                </FilterBar>
                {query.data?.total_count > 0 && (
                    <Text size="xs" c="dimmed" px={10} py={4} visibleFrom="sm">
                        <Kbd>Enter</Kbd> <Kbd>↓</Kbd> <Kbd>↑</Kbd> move, <Kbd>Esc</Kbd> undoes and{" "}
                        <Kbd>Ctrl+S</Kbd> saves. Clear a price to remove it, or paste a column from
                        a spreadsheet.
                    </Text>
                )}
                <DataTable
                    label="Prices"
                    query={query}
                    urlState={urlState}
                    columns={buildPriceColumns(editor, query.data?.rows)}
                    getRowKey={item => item.product_id}
                    renderSummary={({ total_count }) => formatCount(total_count, "product")}
                    emptyState={
                        <EmptyState
                            icon={mdiPackageVariantClosed}
                            title="No products to price"
                            description="Add your products first. Every active product then appears here."
                        >
                            <Button component={Link} to="/products" variant="outline">
                                Go to products
                            </Button>
                        </EmptyState>
                    }
                />
            </Card>
            {editor.changeCount > 0 && <PriceSaveBar editor={editor} />}
        </>
    );
};
