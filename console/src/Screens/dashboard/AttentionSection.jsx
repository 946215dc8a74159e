import { Anchor, Group, Paper, Text, Title } from "@mantine/core";
import { mdiAlertOutline, mdiCheck } from "@mdi/js";
import { formatNumber } from "@sambang/domain/formats";
import { Link } from "react-router";
import { StatusBadge } from "../../Components/StatusBadge.jsx";

/** One kind of item that needs attention. `to` is the path of its list, if it has one. */
export const AttentionSection = ({ title, count, to, advice, children }) => (
    <Paper component="section" aria-label={title} withBorder radius="lg" px="md" py="sm">
        <Group justify="space-between" wrap="nowrap">
            <Title order={3} fz="md" fw={500}>
                {count > 0 && to ? (
                    <Anchor component={Link} to={to}>
                        {title}
                    </Anchor>
                ) : (
                    title
                )}
            </Title>
            {count > 0 ? (
                <StatusBadge tone="warning" icon={mdiAlertOutline}>
                    {formatNumber(count)}
                </StatusBadge>
            ) : (
                <StatusBadge tone="success" icon={mdiCheck}>
                    None
                </StatusBadge>
            )}
        </Group>
        {count > 0 && (
            <Text size="sm" c="dimmed" mt={4}>
                {advice}
            </Text>
        )}
        {children}
    </Paper>
);
