import { Anchor, Text } from "@mantine/core";
import { mdiAlertOutline, mdiCheck, mdiFileExportOutline } from "@mdi/js";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { useMutation } from "@tanstack/react-query";
import { Link } from "react-router";
import { downloadExportBatch } from "../../Api/exportBatches.js";
import { AUTO_REFRESH, useListQuery } from "../../Api/queries.js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { FileFormatMenu } from "../../Components/FileFormatMenu.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterBar } from "../../Components/table/FilterBar.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { TotalAmount } from "../../Components/TotalAmount.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { buildOrderListPath } from "../../Routes/listPaths.js";
import { ExportNewOrdersButton } from "./ExportNewOrdersButton.jsx";

const DOWNLOAD_OPTIONS = [
    { value: "", label: "All" },
    { value: "false", label: "Not downloaded" },
];

const buildOrdersPath = (batch, filters) =>
    buildOrderListPath({ dates: "all", export_batch_id: batch.id, ...filters });

const BatchOrderLinks = ({ batch }) => (
    <>
        <Anchor component={Link} to={buildOrdersPath(batch)}>
            {formatCount(batch.order_count, "order")}
        </Anchor>
        {batch.voided_count > 0 && (
            <Text size="xs" c="orange">
                <Anchor
                    component={Link}
                    to={buildOrdersPath(batch, { status: "voided" })}
                    c="inherit"
                    underline="always"
                >
                    {formatNumber(batch.voided_count)} voided since
                </Anchor>
                , left out of new downloads
            </Text>
        )}
    </>
);

const DownloadBadge = ({ batch }) =>
    batch.downloaded_at ? (
        <StatusBadge icon={mdiCheck}>Downloaded</StatusBadge>
    ) : (
        <StatusBadge tone="warning" icon={mdiAlertOutline}>
            Not downloaded
        </StatusBadge>
    );

const BatchDownloadMenu = ({ batch }) => {
    const download = useMutation({
        mutationFn: formatParams => downloadExportBatch(batch, formatParams),
    });
    return (
        <FileFormatMenu
            label={batch.downloaded_at ? "Download again" : "Download"}
            variant={batch.downloaded_at ? "light" : "filled"}
            size="xs"
            onSelect={download.mutateAsync}
        />
    );
};

const buildColumns = formatDateTime => [
    {
        key: "created_at",
        header: "Exported",
        isNoWrap: true,
        render: batch => (
            <Text span inherit fw={500}>
                {formatDateTime(batch.created_at)}
            </Text>
        ),
    },
    { key: "created_by_email", header: "By", isHiddenOnPhone: true },
    { key: "order_count", header: "Orders", render: batch => <BatchOrderLinks batch={batch} /> },
    {
        key: "grand_total",
        header: "Total when exported",
        align: "right",
        render: batch => <TotalAmount amount={batch.grand_total} />,
    },
    {
        key: "downloaded_at",
        header: "Status",
        width: 160,
        render: batch => <DownloadBadge batch={batch} />,
    },
    {
        key: "file",
        header: "File",
        width: 160,
        render: batch => <BatchDownloadMenu batch={batch} />,
    },
];

export const ExportBatchListPage = () => {
    const urlState = useUrlState({ is_downloaded: "" });
    const query = useListQuery("/export-batches", urlState.values, AUTO_REFRESH);
    const { formatDateTime } = useDates();
    return (
        <>
            <PageHeader title="Past exports" parent={{ label: "Orders", to: "/orders" }}>
                <ExportNewOrdersButton />
            </PageHeader>
            <Card>
                <FilterBar>
                    <FilterChips
                        label="Status"
                        options={DOWNLOAD_OPTIONS}
                        value={urlState.values.is_downloaded}
                        onChange={is_downloaded => urlState.setValues({ is_downloaded })}
                    />
                </FilterBar>
                <DataTable
                    label="Past exports"
                    query={query}
                    urlState={urlState}
                    columns={buildColumns(formatDateTime)}
                    renderSummary={({ total_count }) => formatCount(total_count, "export")}
                    emptyState={
                        <EmptyState
                            icon={mdiFileExportOutline}
                            title="No exports yet"
                            description="Each time you export new orders, the export is kept here so that you can download it again."
                        />
                    }
                />
            </Card>
        </>
    );
};
