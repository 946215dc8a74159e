import { Tooltip, useMatches } from "@mantine/core";
import { formatCount, formatMoney, formatNumber } from "@sambang/domain/formats";
import dayjs from "dayjs";
import { Link } from "react-router";
import { Bar, BarChart, LabelList, Rectangle, XAxis, YAxis } from "recharts";
import { useDates } from "../../Hooks/useDates.js";
import { buildOrderListPath } from "../../Routes/listPaths.js";

const LABEL_STYLE = { fontSize: 11, fill: "var(--mantine-color-dimmed)", pointerEvents: "none" };

/** Each bar is a named link, so the keyboard and screen readers reach every exact value. */
const DayBar = ({ payload, x, y, width, height, background, isToday }) => {
    const { formatLongDate } = useDates();
    const { date, grand_total, order_count } = payload;
    const label = `${formatLongDate(date)}: ${formatMoney(grand_total)}, ${formatCount(order_count, "order")}`;
    return (
        <Tooltip label={label} events={{ hover: true, focus: true }}>
            <Link to={buildOrderListPath({ from: date, to: date })} aria-label={label}>
                <rect {...background} fill="transparent" />
                <Rectangle
                    x={x}
                    y={y}
                    width={width}
                    height={height}
                    radius={[6, 6, 0, 0]}
                    fill={isToday ? "var(--mantine-color-blue-6)" : "var(--mantine-color-blue-3)"}
                />
            </Link>
        </Tooltip>
    );
};

export const OrderValueChart = ({ dailyTotals, unit, height }) => {
    const tickFormat = useMatches({ base: "D", sm: "dd D" }, { getInitialValueInEffect: false });
    const today = dailyTotals.at(-1).date;
    const formatBarLabel = amount => {
        const unitCount = amount / unit.size;
        const roundedCount = Number(unitCount.toFixed(unitCount < 10 ? 1 : 0));
        return roundedCount === 0 ? "" : formatNumber(roundedCount);
    };
    return (
        <BarChart
            responsive
            width="100%"
            height={height}
            data={dailyTotals}
            margin={{ top: 18 }}
            barCategoryGap="12%"
            accessibilityLayer={false}
        >
            <XAxis
                dataKey="date"
                height={20}
                interval={0}
                axisLine={false}
                tickLine={false}
                tickSize={4}
                tick={LABEL_STYLE}
                tickFormatter={date => dayjs(date).format(tickFormat)}
            />
            <YAxis hide domain={[0, "dataMax"]} />
            <Bar
                dataKey="grand_total"
                minPointSize={2}
                isAnimationActive={false}
                shape={barProps => (
                    <DayBar {...barProps} isToday={barProps.payload.date === today} />
                )}
            >
                <LabelList position="top" formatter={formatBarLabel} {...LABEL_STYLE} />
            </Bar>
        </BarChart>
    );
};
