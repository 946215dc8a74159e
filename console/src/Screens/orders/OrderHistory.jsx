import { Text, Timeline } from "@mantine/core";
import { useDates } from "../../Hooks/useDates.js";

export const OrderHistory = ({ order }) => {
    const { formatDateTime } = useDates();
    const events = [
        {
            label: `Taken by ${order.salesperson_name} (${order.salesperson_code})`,
            time: order.ordered_at,
        },
        { label: "Reached the office", time: order.received_at },
        { label: "Exported", time: order.exported_at },
        { label: "Voided by the office", time: order.voided_at },
    ].filter(event => event.time);

    return (
        <Timeline active={events.length} bulletSize={12} lineWidth={2}>
            {events.map(({ label, time }) => (
                <Timeline.Item key={label}>
                    <Text size="sm" fw={500} lh={1.1}>
                        {label}
                    </Text>
                    <Text size="xs" c="dimmed" mt={2}>
                        {formatDateTime(time)}
                    </Text>
                </Timeline.Item>
            ))}
        </Timeline>
    );
};
