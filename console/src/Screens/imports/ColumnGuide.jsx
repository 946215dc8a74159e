import { Group, Text } from "@mantine/core";
import { IMPORT_FIELD_LABELS } from "@sambang/domain/imports";
import { useSearchParams } from "react-router";
import { Card } from "../../Components/Card.jsx";
import { DownloadMenu } from "../../Components/DownloadMenu.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { IMPORT_RESOURCES } from "./importResources.js";

const buildColumns = fieldLabels => [
    {
        key: "field",
        header: "Column",
        render: ({ field, isRequired }) => (
            <Group gap="xs" fw={500}>
                {fieldLabels[field]}
                {isRequired && <StatusBadge tone="info">Required</StatusBadge>}
            </Group>
        ),
    },
    { key: "headers", header: "Header such as" },
    { key: "example", header: "Example" },
];

export const ColumnGuide = ({ resource }) => {
    const { noun, matchingRule, columnHints } = IMPORT_RESOURCES[resource];
    const [searchParams] = useSearchParams();
    const priceListId = resource === "price-items" ? searchParams.get("price_list_id") : null;
    return (
        <Card
            title="What the file can hold"
            aside={
                <DownloadMenu
                    label="Download template"
                    size="sm"
                    path={`/downloads/${resource}`}
                    params={{ price_list_id: priceListId }}
                />
            }
        >
            <Text size="sm" c="dimmed" mb="xs" maw={760}>
                {matchingRule} Whatever the file leaves out stays as it is. The template holds your
                current {noun}, ready to edit.
            </Text>
            <RowTable
                label="Columns that can be imported"
                columns={buildColumns(IMPORT_FIELD_LABELS[resource])}
                rows={columnHints}
                getRowKey={hint => hint.field}
            />
        </Card>
    );
};
