import { Center, Skeleton, Text } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";
import { createLazyComponent } from "../../Components/createLazyComponent.jsx";

const CHART_HEIGHT = 176;

const OrderValueChart = createLazyComponent(
    () => import("./OrderValueChart.jsx"),
    "OrderValueChart",
    <Skeleton height={CHART_HEIGHT} role="status" aria-label="Loading" />,
);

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
            <OrderValueChart dailyTotals={dailyTotals} unit={unit} height={CHART_HEIGHT} />
        </Card>
    );
};
