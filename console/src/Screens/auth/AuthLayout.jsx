import { Paper, Stack, Text, Title } from "@mantine/core";
import logoUrl from "../../assets/logo.svg";
import { usePageTitle } from "../../Hooks/usePageTitle.js";

export const AuthLayout = ({ title, subtitle, footer, children }) => {
    usePageTitle(title);
    return (
        <Stack
            component="main"
            align="center"
            justify="center"
            gap="lg"
            mih="100dvh"
            p="md"
            bg="var(--brand-gradient)"
        >
            <Stack align="center" gap={0} c="white">
                <img src={logoUrl} alt="" width={56} height={56} />
                <Text fz={24} fw={700} mt="xs">
                    Sambang
                </Text>
                <Text>Every order from the field, in your office</Text>
            </Stack>
            <Paper w="100%" maw={420} p="lg" radius="xl" shadow="xl">
                <Title order={1} fz={20}>
                    {title}
                </Title>
                <Text size="sm" c="dimmed" mb="md">
                    {subtitle}
                </Text>
                {children}
                <Text size="sm" c="dimmed" ta="center" mt="md">
                    {footer}
                </Text>
            </Paper>
        </Stack>
    );
};
