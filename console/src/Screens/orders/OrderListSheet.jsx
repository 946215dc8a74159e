import { formatDateRange } from "../../Components/table/dateRanges.js";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { listExtraFilters } from "./extraFilters.js";
import { buildOrderColumns } from "./orderColumns.jsx";
import { OrderListTotal } from "./OrderListTotal.jsx";
import { ORDER_STATUSES } from "./orderStatuses.js";
import { PrintSheet } from "./PrintLayout.jsx";

export const OrderListSheet = ({ list, filters }) => {
    const dates = useDates();
    const filterLabels = [
        formatDateRange(filters, dates.formatDate),
        filters.salesperson_id ? list.rows[0].salesperson_name : "All salespeople",
        ORDER_STATUSES[filters.status]?.label,
        ...listExtraFilters(filters, list.rows).map(filter => filter.label),
        filters.search && `Search “${filters.search}”`,
    ];
    return (
        <PrintSheet title="Orders" caption={filterLabels.filter(Boolean).join(" · ")}>
            <RowTable
                label="Orders"
                columns={buildOrderColumns({ filters, dates })}
                rows={list.rows}
            />
            <OrderListTotal list={list} status={filters.status} />
        </PrintSheet>
    );
};
