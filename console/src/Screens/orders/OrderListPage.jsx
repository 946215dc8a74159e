import { Button } from "@mantine/core";
import { mdiClipboardTextOutline } from "@mdi/js";
import { useLocation, useNavigate, Link } from "react-router";
import { downloadFile } from "../../Api/downloadFile.js";
import { AUTO_REFRESH, useListQuery } from "../../Api/queries.js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { FileFormatMenu } from "../../Components/FileFormatMenu.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { AllDatesButton } from "../../Components/table/AllDatesButton.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { showToast } from "../../Components/toasts.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { ExportNewOrdersButton } from "../exports/ExportNewOrdersButton.jsx";
import { MissedDownloadNotice } from "../exports/MissedDownloadNotice.jsx";
import { buildOrderColumns } from "./orderColumns.jsx";
import { OrderFilterBar } from "./OrderFilterBar.jsx";
import { OrderListTotal } from "./OrderListTotal.jsx";
import { PrintLink } from "./PrintLink.jsx";
import { useOrderFilters } from "./useOrderFilters.js";

export const OrderListPage = () => {
    const { urlState, dateRange, filters } = useOrderFilters();
    const query = useListQuery("/orders", { ...filters, page: urlState.values.page }, AUTO_REFRESH);
    const dates = useDates();
    const navigate = useNavigate();
    const { search } = useLocation();

    // The detail page links back to the list with these filters.
    const linkState = { listSearch: search };
    const hasExportableOrders = filters.status === "synced" && query.data?.total_count > 0;

    const downloadList = async formatParams => {
        await downloadFile("/orders/export", { ...filters, ...formatParams });
        showToast("List downloaded. This does not mark its orders as exported.");
    };

    return (
        <>
            <PageHeader title="Orders">
                <Button component={Link} to="/orders/exports" variant="subtle">
                    Past exports
                </Button>
                <PrintLink search={search} />
                <FileFormatMenu
                    label="Export this list"
                    onSelect={downloadList}
                    disabled={!hasExportableOrders}
                />
                <ExportNewOrdersButton />
            </PageHeader>
            <MissedDownloadNotice mb="md" />
            <Card>
                <OrderFilterBar urlState={urlState} dateRange={dateRange} list={query.data} />
                <DataTable
                    label="Orders"
                    query={query}
                    urlState={urlState}
                    columns={buildOrderColumns({ filters, dates, linkState })}
                    onRowClick={order => navigate(`/orders/${order.id}`, { state: linkState })}
                    renderSummary={list => <OrderListTotal list={list} status={filters.status} />}
                    noMatchAction={
                        <AllDatesButton dateRange={dateRange}>Search all dates</AllDatesButton>
                    }
                    emptyState={
                        <EmptyState
                            icon={mdiClipboardTextOutline}
                            title="No orders yet today"
                            description="Orders appear here by themselves as soon as a salesperson's phone syncs."
                        >
                            <AllDatesButton variant="outline" dateRange={dateRange}>
                                Show earlier orders
                            </AllDatesButton>
                        </EmptyState>
                    }
                />
            </Card>
        </>
    );
};
