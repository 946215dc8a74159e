import { Button } from "@mantine/core";
import { mdiWalk } from "@mdi/js";
import { formatCount } from "@sambang/domain/formats";
import { AUTO_REFRESH, useListQuery } from "../../Api/queries.js";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { AllDatesButton } from "../../Components/table/AllDatesButton.jsx";
import { DataTable } from "../../Components/table/DataTable.jsx";
import { isSingleDayRange } from "../../Components/table/dateRanges.js";
import { useDates } from "../../Hooks/useDates.js";
import { OutcomeFilters } from "./OutcomeFilters.jsx";
import { useVisitFilters } from "./useVisitFilters.js";
import { buildVisitColumns } from "./visitColumns.jsx";
import { VisitFilterBar } from "./VisitFilterBar.jsx";

export const VisitList = () => {
    const { urlState, dateRange, filters } = useVisitFilters({ result: "", no_order_reason: "" });
    const { page, result, no_order_reason } = urlState.values;
    const query = useListQuery(
        "/visits",
        { ...filters, page, result, no_order_reason },
        AUTO_REFRESH,
    );
    const isSingleDay = isSingleDayRange(filters);
    const columns = buildVisitColumns(useDates(), { isSingleDay });
    return (
        <>
            <VisitFilterBar urlState={urlState} dateRange={dateRange}>
                <OutcomeFilters urlState={urlState} />
            </VisitFilterBar>
            <DataTable
                label="Visits"
                query={query}
                urlState={urlState}
                columns={columns}
                renderSummary={({ total_count }) => formatCount(total_count, "visit")}
                noMatchAction={
                    <AllDatesButton dateRange={dateRange}>Search all dates</AllDatesButton>
                }
                emptyState={
                    <EmptyState
                        icon={mdiWalk}
                        title="No visits yet today"
                        description="A visit appears here when a salesperson starts it and their phone has signal."
                    >
                        <Button
                            variant="outline"
                            onClick={() => urlState.setValues({ tab: "route" })}
                        >
                            See today’s route
                        </Button>
                    </EmptyState>
                }
            />
        </>
    );
};
