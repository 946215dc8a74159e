import { Group } from "@mantine/core";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { StatusBadge } from "../../Components/StatusBadge.jsx";

export const ResultCounts = ({ report, ...groupProps }) => (
    <Group gap={10} {...groupProps}>
        <StatusBadge tone="success">{formatNumber(report.created_count)} new</StatusBadge>
        <StatusBadge tone="info">{formatNumber(report.updated_count)} changed</StatusBadge>
        <StatusBadge>{formatNumber(report.unchanged_count)} unchanged</StatusBadge>
        {report.invalid_count > 0 && (
            <StatusBadge tone="error">{formatCount(report.invalid_count, "error")}</StatusBadge>
        )}
    </Group>
);
