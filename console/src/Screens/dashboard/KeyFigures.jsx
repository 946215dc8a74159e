import { mdiCartCheck, mdiCashMultiple, mdiWalk } from "@mdi/js";
import { formatCount, formatMoney, formatNumber, formatPercent } from "@sambang/domain/formats";
import { VisitResult } from "@sambang/domain/visitResults";
import { Link } from "react-router";
import {
    buildOrderListPath,
    buildRouteListPath,
    buildVisitListPath,
} from "../../Routes/listPaths.js";
import { AttentionCard } from "./AttentionCard.jsx";
import classes from "./Dashboard.module.css";
import { FigureCard } from "./FigureCard.jsx";
import { formatPeriod } from "./periods.js";
import { calculatePercent, formatRatio } from "./ratios.js";

const describeRoute = ({ period, route_count, route_visited_count }) => {
    if (route_count === 0) {
        return { value: "–", caption: `No route ${formatPeriod(period)}` };
    }
    const percent = calculatePercent(route_visited_count, route_count);
    return {
        value: formatRatio(route_visited_count, route_count),
        caption: `${formatPercent(percent)} of ${formatPeriod(period)}’s customers`,
    };
};

const describeOrderedVisits = ({ period, visit_count, result_counts: { ordered } }) => {
    if (visit_count === 0) {
        return { value: "–", caption: `No visits yet ${formatPeriod(period)}` };
    }
    return {
        value: formatPercent(calculatePercent(ordered, visit_count)),
        caption: `${formatNumber(ordered)} of ${formatCount(visit_count, "visit")}`,
    };
};

export const KeyFigures = ({ dashboard }) => {
    const { from, to } = dashboard;
    return (
        <div className={classes.figures}>
            <FigureCard
                component={Link}
                to={buildOrderListPath({ from, to })}
                label="Order value"
                icon={mdiCashMultiple}
                tone="info"
                value={formatMoney(dashboard.grand_total)}
                caption={formatCount(dashboard.order_count, "order")}
            />
            <FigureCard
                component={Link}
                to={buildRouteListPath({ from, to })}
                label="Route visited"
                icon={mdiWalk}
                tone="info"
                {...describeRoute(dashboard)}
            />
            <FigureCard
                component={Link}
                to={buildVisitListPath({ from, to, result: VisitResult.ORDERED })}
                label="Visits with an order"
                icon={mdiCartCheck}
                tone="success"
                {...describeOrderedVisits(dashboard)}
            />
            <AttentionCard attention={dashboard.attention} salespeople={dashboard.salespeople} />
        </div>
    );
};
