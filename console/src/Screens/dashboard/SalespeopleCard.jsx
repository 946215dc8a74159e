import { Group, Progress, Text } from "@mantine/core";
import { formatNumber } from "@sambang/domain/formats";
import { Card } from "../../Components/Card.jsx";
import { LastSyncBadge } from "../../Components/LastSyncBadge.jsx";
import { MutedText } from "../../Components/MutedText.jsx";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import { StatusBadge } from "../../Components/StatusBadge.jsx";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { TotalAmount } from "../../Components/TotalAmount.jsx";
import {
    buildOrderListPath,
    buildRouteListPath,
    buildVisitListPath,
} from "../../Routes/listPaths.js";
import { FigureLink } from "./FigureLink.jsx";
import { calculatePercent, formatRatio } from "./ratios.js";

const averageFormatter = new Intl.NumberFormat(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
});

const formatLinesPerOrder = ({ line_count, order_count }) =>
    order_count === 0 ? "–" : averageFormatter.format(line_count / order_count);

const RouteProgress = ({ salesperson: { route_count, route_visited_count }, to }) => {
    if (route_count === 0) {
        return <MutedText>No route</MutedText>;
    }
    return (
        <FigureLink to={to}>
            <Group gap={10} wrap="nowrap">
                <Progress
                    value={calculatePercent(route_visited_count, route_count)}
                    size={6}
                    w={{ base: 64, lg: 160 }}
                    aria-hidden
                />
                {formatRatio(route_visited_count, route_count)}
            </Group>
        </FigureLink>
    );
};

const INACTIVE_STATUS_LABELS = { pending: "No phone", disabled: "Disabled" };

const renderLastSync = ({ status, last_sync_at }) =>
    status in INACTIVE_STATUS_LABELS ? (
        <StatusBadge>{INACTIVE_STATUS_LABELS[status]}</StatusBadge>
    ) : (
        <LastSyncBadge lastSyncAt={last_sync_at} />
    );

const buildColumns = ({ from, to }) => {
    const buildFilters = ({ id }) => ({ from, to, salesperson_id: id });
    return [
        {
            key: "name",
            header: "Salesperson",
            render: row => (
                <FigureLink to={buildVisitListPath(buildFilters(row))}>
                    <NameWithCode name={row.name} code={row.code} />
                </FigureLink>
            ),
        },
        {
            key: "route",
            header: "Route",
            render: row => (
                <RouteProgress salesperson={row} to={buildRouteListPath(buildFilters(row))} />
            ),
        },
        {
            key: "order_count",
            header: "Orders",
            align: "right",
            render: row => (
                <FigureLink to={buildOrderListPath(buildFilters(row))}>
                    {formatNumber(row.order_count)}
                </FigureLink>
            ),
        },
        {
            key: "lines_per_order",
            header: "Lines per order",
            align: "right",
            isHiddenOnPhone: true,
            render: formatLinesPerOrder,
        },
        {
            key: "grand_total",
            header: "Order value",
            align: "right",
            render: row => (
                <FigureLink to={buildOrderListPath(buildFilters(row))}>
                    <TotalAmount amount={row.grand_total} />
                </FigureLink>
            ),
        },
        { key: "last_sync_at", header: "Last sync", align: "right", render: renderLastSync },
    ];
};

export const SalespeopleCard = ({ dashboard }) => (
    <Card title="Salespeople" pb="xs">
        {dashboard.salespeople.length > 0 ? (
            <RowTable
                label="Salespeople"
                columns={buildColumns(dashboard)}
                rows={dashboard.salespeople}
            />
        ) : (
            <Text size="sm" c="dimmed" pb="xs">
                Every salesperson is disabled. Add or enable one on the Salespeople page.
            </Text>
        )}
    </Card>
);
