import { Group, Paper, Title } from "@mantine/core";

/** `aside` is shown opposite `title`. Other props go to Mantine's Paper. */
export const Card = ({ title, aside, children, ...paperProps }) => (
    <Paper radius="lg" shadow="xs" px={{ base: "md", sm: 20 }} py="md" miw={0} {...paperProps}>
        {title && (
            <Group justify="space-between" gap="xs" mb="sm">
                <Title order={2}>{title}</Title>
                {aside}
            </Group>
        )}
        {children}
    </Paper>
);
