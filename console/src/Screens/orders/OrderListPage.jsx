import { Button } from "@mantine/core";
import { mdiClipboardTextOutline } from "@mdi/js";
import { useLocation, useNavigate, Link } from "react-router";
import { downloadFile } from "../../Api/downloadFile.js";
import { useListQuery } from "../../Api/queries.js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { FileFormatMenu } from "../../Components/FileFormatMenu.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { showToast } from "../../Components/toasts.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { ExportNewOrdersButton } from "../exports/ExportNewOrdersButton.jsx";
import { MissedDownloadNotice } from "../exports/MissedDownloadNotice.jsx";
import { buildOrderColumns } from "./orderColumns.jsx";
import { OrderFilterBar } from "./OrderFilterBar.jsx";
import { OrderListTotal } from "./OrderListTotal.jsx";
import { AUTO_REFRESH } from "./orderRefresh.js";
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
    const hasDateFilter = Boolean(filters.from || filters.to);
    const showAllDates = () => dateRange.onChange({ from: "", to: "" });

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
                <OrderFilterBar
                    urlState={urlState}
                    dateRange={dateRange}
                    statusCounts={query.data?.status_counts}
                />
                <DataTable
                    label="Orders"
                    query={query}
                    urlState={urlState}
                    columns={buildOrderColumns({ filters, dates, linkState })}
                    onRowClick={order => navigate(`/orders/${order.id}`, { state: linkState })}
                    renderSummary={list => <OrderListTotal list={list} status={filters.status} />}
                    noMatchAction={
                        hasDateFilter && <Button onClick={showAllDates}>Search all dates</Button>
                    }
                    emptyState={
                        <EmptyState
                            icon={mdiClipboardTextOutline}
                            title="No orders yet today"
                            description="Orders appear here by themselves as soon as a salesperson's phone syncs."
                        >
                            <Button variant="outline" onClick={showAllDates}>
                                Show earlier orders
                            </Button>
                        </EmptyState>
                    }
                />
            </Card>
        </>
    );
};
