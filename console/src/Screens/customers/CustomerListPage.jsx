import { mdiStorefrontOutline } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { useCallback, useState } from "react";
import { useListQuery } from "../../Api/queries.js";
import { AddButton } from "../../Components/AddButton.jsx";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";
import { DownloadMenu } from "../../Components/DownloadMenu.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { ImportButton } from "../../Components/ImportButton.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { buildCustomerColumns } from "./customerColumns.jsx";
import { CustomerFilters } from "./CustomerFilters.jsx";
import { CustomerMenu } from "./CustomerMenu.jsx";

const CustomerDrawer = createLazyComponent(() => import("./CustomerDrawer.jsx"), "CustomerDrawer");
const CustomerSelectionBar = createLazyComponent(
    () => import("./CustomerSelectionBar.jsx"),
    "CustomerSelectionBar",
);

const URL_DEFAULTS = {
    search: "",
    salesperson_id: "",
    visit_day: "",
    price_list_id: "",
    active: "",
    sort: "name",
    direction: "asc",
};

export const CustomerListPage = () => {
    const urlState = useUrlState(URL_DEFAULTS);
    const query = useListQuery("/customers", urlState.values);
    const [selectedIds, setSelectedIds] = useState([]);
    const [drawerProps, setDrawerProps] = useState(null);
    const openDrawer = useCallback(customer => setDrawerProps({ customer }), []);
    const selection = {
        ids: selectedIds,
        onChange: setSelectedIds,
        getLabel: customer => customer.name,
    };

    return (
        <>
            <PageHeader title="Customers">
                <ImportButton to="/customers/import" />
                <DownloadMenu path="/downloads/customers" />
                <AddButton onClick={() => openDrawer()}>Add customer</AddButton>
            </PageHeader>
            <Card>
                <CustomerFilters urlState={urlState} />
                <DataTable
                    label="Customers"
                    query={query}
                    urlState={urlState}
                    columns={buildCustomerColumns(openDrawer)}
                    selection={selection}
                    onRowClick={openDrawer}
                    renderActions={customer => (
                        <CustomerMenu customer={customer} onEdit={openDrawer} />
                    )}
                    renderSummary={({ total_count }) => formatCount(total_count, "customer")}
                    emptyState={
                        <EmptyState
                            icon={mdiStorefrontOutline}
                            title="No customers yet"
                            description="Import your shops from Excel or CSV, or add them one at a time. Each one needs a price list."
                        >
                            <ImportButton to="/customers/import">Import customers</ImportButton>
                        </EmptyState>
                    }
                />
            </Card>
            {selectedIds.length > 0 && query.data && (
                <CustomerSelectionBar
                    selection={selection}
                    listPage={query.data}
                    filters={urlState.values}
                />
            )}
            {drawerProps && (
                <CustomerDrawer {...drawerProps} onClose={() => setDrawerProps(null)} />
            )}
        </>
    );
};
