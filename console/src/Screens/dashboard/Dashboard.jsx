import { SegmentedControl } from "@mantine/core";
import { DashboardPeriod } from "@sambang/domain/dashboard";
import { keepPreviousData } from "@tanstack/react-query";
import { AUTO_REFRESH, useApiQuery } from "../../Api/queries.js";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { useSession } from "../../Hooks/useSession.js";
import { useUrlState } from "../../Hooks/useUrlState.js";
import { ExportNewOrdersButton } from "../exports/ExportNewOrdersButton.jsx";
import { MissedDownloadNotice } from "../exports/MissedDownloadNotice.jsx";
import classes from "./Dashboard.module.css";
import { DashboardSkeleton } from "./DashboardSkeleton.jsx";
import { KeyFigures } from "./KeyFigures.jsx";
import { NoOrderReasonsCard } from "./NoOrderReasonsCard.jsx";
import { OrderValueCard } from "./OrderValueCard.jsx";
import { getPeriodOption, PERIOD_OPTIONS } from "./periods.js";
import { SalespeopleCard } from "./SalespeopleCard.jsx";

export const Dashboard = () => {
    const { distributor } = useSession();
    const { formatLongDate } = useDates();
    const { values, setValues } = useUrlState({ period: DashboardPeriod.TODAY });
    const { value: period, label: title } = getPeriodOption(values.period);
    const query = useApiQuery(
        "/dashboard",
        { period },
        { placeholderData: keepPreviousData, ...AUTO_REFRESH },
    );

    const formatSubtitle = ({ from, to }) => {
        const dates = from === to ? [to] : [from, to];
        return `${dates.map(formatLongDate).join(" – ")} · ${distributor.name}`;
    };

    return (
        <>
            <PageHeader
                title={title}
                subtitle={query.data ? formatSubtitle(query.data) : distributor.name}
            >
                <SegmentedControl
                    aria-label="Period"
                    size="md"
                    bg="gray.2"
                    data={PERIOD_OPTIONS}
                    value={period}
                    onChange={value => setValues({ period: value })}
                />
                <ExportNewOrdersButton />
            </PageHeader>
            <MissedDownloadNotice mb="md" />
            <QueryContent query={query} skeleton={<DashboardSkeleton />}>
                {dashboard => (
                    <div className={classes.sections} aria-busy={query.isPlaceholderData}>
                        <KeyFigures dashboard={dashboard} />
                        <div className={classes.charts}>
                            <OrderValueCard dailyTotals={dashboard.daily_totals} />
                            <NoOrderReasonsCard dashboard={dashboard} />
                        </div>
                        <SalespeopleCard dashboard={dashboard} />
                    </div>
                )}
            </QueryContent>
        </>
    );
};
