import { Group, Progress, Stack, Text } from "@mantine/core";
import { formatNumber } from "@sambang/domain/formats";
import { VisitResult } from "@sambang/domain/visitResults";
import { Card } from "../../Components/Card.jsx";
import { buildVisitListPath } from "../../Routes/listPaths.js";
import { FigureLink } from "./FigureLink.jsx";
import { calculatePercent } from "./ratios.js";

export const NoOrderReasonsCard = ({ dashboard: { from, to, reason_counts, result_counts } }) => {
    const reasons = Object.keys(reason_counts).toSorted(
        (first, second) => reason_counts[second] - reason_counts[first],
    );
    const buildReasonPath = no_order_reason =>
        buildVisitListPath({ from, to, result: VisitResult.NO_ORDER, no_order_reason });
    return (
        <Card title="Why no order">
            <Stack gap="sm">
                {reasons.map(reason => (
                    <FigureLink key={reason} to={buildReasonPath(reason)}>
                        <Group justify="space-between" mb={4}>
                            <Text size="sm" c="dimmed">
                                {reason}
                            </Text>
                            <Text size="sm" fw={500}>
                                {formatNumber(reason_counts[reason])}
                            </Text>
                        </Group>
                        <Progress
                            value={calculatePercent(reason_counts[reason], result_counts.no_order)}
                            color="orange.5"
                            size={6}
                            aria-hidden
                        />
                    </FigureLink>
                ))}
            </Stack>
        </Card>
    );
};
