import { Anchor, Box, Group, Text, Title } from "@mantine/core";
import { Link } from "react-router";
import { usePageTitle } from "../Hooks/usePageTitle.js";

/** Also sets the document title. `parent` is `{ label, to }`, and `children` are the actions. */
export const PageHeader = ({ title, subtitle, parent, badge, children }) => {
    usePageTitle(title);
    return (
        <Group justify="space-between" gap="sm" mb="md" mih={40}>
            <Box miw={0} style={{ overflowWrap: "anywhere" }}>
                {parent && (
                    <Anchor component={Link} to={parent.to} fz="sm" className="screen-only">
                        {parent.label}
                    </Anchor>
                )}
                <Group gap="sm">
                    <Title order={1}>{title}</Title>
                    {badge}
                </Group>
                {subtitle && (
                    <Text size="sm" c="dimmed">
                        {subtitle}
                    </Text>
                )}
            </Box>
            {children && (
                <Group
                    gap={10}
                    w={{ base: "100%", xs: "auto" }}
                    grow
                    preventGrowOverflow={false}
                    className="screen-only"
                >
                    {children}
                </Group>
            )}
        </Group>
    );
};
