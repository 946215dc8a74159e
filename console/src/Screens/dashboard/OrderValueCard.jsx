import { Center, Skeleton, Text } from "@mantine/core";
import { lazy, Suspense } from "react";
import { Card } from "../../Components/Card.jsx";

const OrderValueChart = lazy(async () => {
    const chartModule = await import("./OrderValueChart.jsx");
    return { default: chartModule.OrderValueChart };
});

const CHART_HEIGHT = 176;
const UNITS = [
    { name: "billion", size: 1_000_000_000 },
    { name: "million", size: 1_000_000 },
    { name: "thousand", size: 1_000 },
];

const selectUnit = dailyTotals =>
    UNITS.find(({ size }) => dailyTotals.some(day => day.grand_total >= size)) ?? UNITS.at(-1);

export const OrderValueCard = ({ dailyTotals }) => {
    const title = `Order value, last ${dailyTotals.length} days`;
    if (dailyTotals.every(day => day.order_count === 0)) {
        return (
            <Card title={title}>
                <Center h={CHART_HEIGHT} fz="sm" c="dimmed" ta="center">
                    No orders in these days. New orders appear here as the phones sync.
                </Center>
            </Card>
        );
    }
    const unit = selectUnit(dailyTotals);
    return (
        <Card
            title={title}
            aside={
                <Text size="xs" c="dimmed">
                    Rp {unit.name}
                </Text>
            }
        >
            <Suspense
                fallback={<Skeleton height={CHART_HEIGHT} role="status" aria-label="Loading" />}
            >
                <OrderValueChart dailyTotals={dailyTotals} unit={unit} height={CHART_HEIGHT} />
            </Suspense>
        </Card>
    );
};
