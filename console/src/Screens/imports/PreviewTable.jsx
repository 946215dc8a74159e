import { Stack, Text } from "@mantine/core";
import { mdiTableOff } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { IMPORT_FIELD_LABELS } from "@sambang/domain/imports";
import { useState } from "react";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import classes from "./ImportPage.module.css";
import { PagedRowTable } from "./PagedRowTable.jsx";
import { RowDetail } from "./RowDetail.jsx";
import { ROW_RESULTS } from "./rowResults.js";

const buildColumns = resource => [
    { key: "row", header: "Row", width: 76 },
    {
        key: "result",
        header: "Result",
        width: 130,
        render: ({ result }) => (
            <StatusBadge tone={ROW_RESULTS[result].tone}>{ROW_RESULTS[result].label}</StatusBadge>
        ),
    },
    { key: "key", header: IMPORT_FIELD_LABELS[resource].sku ?? "Code", width: 130 },
    { key: "name", header: "Name", width: 260, isPrimary: true },
    { key: "detail", header: "Detail", render: row => <RowDetail resource={resource} row={row} /> },
];

const buildFilterOptions = preview => [
    { value: "", label: "All" },
    ...Object.entries(ROW_RESULTS)
        .map(([value, { label, filterLabel = label, countKey }]) => ({
            value,
            label: filterLabel,
            count: preview[countKey],
        }))
        .filter(option => option.count > 0),
];

export const PreviewTable = ({ resource, preview, isBusy }) => {
    const [result, setResult] = useState("");
    if (preview.rows.length === 0) {
        return (
            <EmptyState
                py="xl"
                icon={mdiTableOff}
                title="No rows under the headers"
                description="Fill in the file and choose it again, or choose another header row."
            />
        );
    }

    const rows = result ? preview.rows.filter(row => row.result === result) : preview.rows;
    const totalCount = result ? preview[ROW_RESULTS[result].countKey] : preview.table.row_count;
    return (
        <Stack gap="xs" className={classes.previewTable}>
            <FilterChips
                label="Result"
                options={buildFilterOptions(preview)}
                value={result}
                onChange={setResult}
            />
            <PagedRowTable
                key={result}
                label="Rows in the file"
                columns={buildColumns(resource)}
                rows={rows}
                getRowKey={row => row.row}
                isBusy={isBusy}
            >
                {rows.length < totalCount && (
                    <Text size="xs" c="dimmed">
                        {formatCount(totalCount - rows.length, "more row")} checked, but not listed
                    </Text>
                )}
            </PagedRowTable>
        </Stack>
    );
};
