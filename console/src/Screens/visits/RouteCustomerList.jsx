import { formatCount } from "@sambang/domain/formats";
import { VISIT_DAY_NAMES } from "@sambang/domain/visits";
import { AUTO_REFRESH, useListQuery } from "../../Api/queries.js";
import { NameWithCode } from "../../Components/NameWithCode.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { RouteEmptyState } from "./RouteEmptyState.jsx";
import { useVisitFilters } from "./useVisitFilters.js";
import { VisitFilterBar } from "./VisitFilterBar.jsx";

const buildColumns = ({ formatDateTime }) => [
    {
        key: "name",
        header: "Customer",
        render: ({ name, code }) => <NameWithCode name={name} code={code} />,
    },
    { key: "address", header: "Address" },
    { key: "phone", header: "Phone", isNoWrap: true },
    {
        key: "salesperson",
        header: "Salesperson",
        render: ({ salesperson_name: name, salesperson_code: code }) =>
            code ? <NameWithCode name={name} code={code} /> : "Unassigned",
    },
    {
        key: "visit_day",
        header: "Visit day",
        isHiddenOnPhone: true,
        render: ({ visit_day }) => VISIT_DAY_NAMES[visit_day],
    },
    {
        key: "last_visit_at",
        header: "Last visit",
        isNoWrap: true,
        render: ({ last_visit_at }) => (last_visit_at ? formatDateTime(last_visit_at) : "Never"),
    },
];

export const RouteCustomerList = () => {
    const { urlState, dateRange, filters } = useVisitFilters({ is_visited: "false" });
    const { page, is_visited } = urlState.values;
    const query = useListQuery("/route-customers", { ...filters, page, is_visited }, AUTO_REFRESH);
    const columns = buildColumns(useDates());
    return (
        <>
            <VisitFilterBar urlState={urlState} dateRange={dateRange}>
                <FilterChips
                    label="Visit status"
                    options={[
                        {
                            value: "false",
                            label: "Not visited",
                            count: query.data?.unvisited_count,
                        },
                        { value: "true", label: "Visited", count: query.data?.visited_count },
                    ]}
                    value={is_visited}
                    onChange={value => urlState.setValues({ is_visited: value })}
                />
            </VisitFilterBar>
            <DataTable
                label="Route customers"
                query={query}
                // Without a search, an empty list is a result that RouteEmptyState explains.
                urlState={{ ...urlState, isFiltered: filters.search !== "" }}
                columns={columns}
                renderSummary={({ total_count }) => formatCount(total_count, "customer")}
                emptyState={<RouteEmptyState counts={query.data} />}
            />
        </>
    );
};
