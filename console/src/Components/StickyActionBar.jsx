import { Group, Paper, Text } from "@mantine/core";

/** Stays at the bottom of the window while a long table scrolls. `children` are its buttons. */
export const StickyActionBar = ({ title, hint, error, children }) => (
    <Paper
        pos="sticky"
        bottom={12}
        mt="sm"
        px={20}
        py="sm"
        radius="lg"
        shadow="lg"
        bd="2px solid blue.6"
        style={{ zIndex: 2 }}
    >
        <Group justify="space-between" gap="xs">
            <div>
                <Text fw={600} aria-live="polite">
                    {title}
                </Text>
                {error ? (
                    <Text size="xs" c="red" role="alert">
                        {error}
                    </Text>
                ) : (
                    <Text size="xs" c="dimmed">
                        {hint}
                    </Text>
                )}
            </div>
            <Group gap="xs" ml="auto" justify="flex-end">
                {children}
            </Group>
        </Group>
    </Paper>
);
