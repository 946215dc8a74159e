import { mdiPackageVariantClosed } from "@mdi/js";
import { formatCount, formatTaxRate } from "@sambang/domain/formats";
import { useState } from "react";
import { useListQuery } from "../../Api/queries.js";
import { ActiveBadge } from "../../Components/ActiveBadge.jsx";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { DownloadMenu } from "../../Components/DownloadMenu.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { ImportButton } from "../../Components/ImportButton.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { ActiveFilterChips } from "../../Components/table/ActiveFilterChips.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { RecordMenu } from "../../Components/table/RecordMenu.jsx";
import { RowButton } from "../../Components/table/RowButton.jsx";
import { SearchInput } from "../../Components/table/SearchInput.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { CategoryFilter } from "./CategoryFilter.jsx";
import { formatUnits } from "./formatUnits.js";

const ProductDrawer = createLazyComponent(() => import("./ProductDrawer.jsx"), "ProductDrawer");

const URL_DEFAULTS = { search: "", category: "", active: "", sort: "name", direction: "asc" };

const buildColumns = openDrawer => [
    { key: "sku", header: "SKU", isSortable: true, isNoWrap: true },
    {
        key: "name",
        header: "Name",
        isSortable: true,
        isPrimary: true,
        render: product => (
            <RowButton onClick={() => openDrawer(product)}>{product.name}</RowButton>
        ),
    },
    { key: "category", header: "Category", isSortable: true },
    { key: "units", header: "Units", render: formatUnits },
    {
        key: "tax_rate",
        header: "Tax",
        align: "right",
        isHiddenOnPhone: true,
        render: product => formatTaxRate(product.tax_rate),
    },
    {
        key: "active",
        header: "Status",
        width: 110,
        render: product => <ActiveBadge active={product.active} />,
    },
];

export const ProductListPage = () => {
    const urlState = useUrlState(URL_DEFAULTS);
    const query = useListQuery("/products", urlState.values);
    const [drawerProps, setDrawerProps] = useState(null);
    const openDrawer = product => setDrawerProps({ product });

    return (
        <>
            <PageHeader title="Products">
                <ImportButton to="/products/import" />
                <DownloadMenu path="/downloads/products" />
                <AddButton onClick={() => openDrawer()}>Add product</AddButton>
            </PageHeader>
            <Card>
                <FilterBar>
                    <SearchInput urlState={urlState} placeholder="Name or SKU" />
                    <CategoryFilter urlState={urlState} />
                    <ActiveFilterChips urlState={urlState} />
                </FilterBar>
                <DataTable
                    label="Products"
                    query={query}
                    urlState={urlState}
                    columns={buildColumns(openDrawer)}
                    onRowClick={openDrawer}
                    renderActions={product => (
                        <RecordMenu
                            path="/products"
                            record={product}
                            onEdit={() => openDrawer(product)}
                            deactivationText="It leaves the phones at their next sync, and an unsent order that contains it will be rejected. Its prices and past orders stay, and you can reactivate it at any time."
                        />
                    )}
                    renderSummary={({ total_count }) => formatCount(total_count, "product")}
                    emptyState={
                        <EmptyState
                            icon={mdiPackageVariantClosed}
                            title="No products yet"
                            description="Import your catalogue from Excel or CSV, or add products one at a time."
                        >
                            <ImportButton to="/products/import">Import products</ImportButton>
                        </EmptyState>
                    }
                />
            </Card>
            {drawerProps && <ProductDrawer {...drawerProps} onClose={() => setDrawerProps(null)} />}
        </>
    );
};
