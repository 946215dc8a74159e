import { EmptyState as MantineEmptyState } from "@mantine/core";
import { Icon } from "./Icon.jsx";

/** `children` are the buttons for the next step. */
export const EmptyState = ({ icon, title, description, children, ...rootProps }) => (
    <MantineEmptyState variant="light" size="sm" py={56} icon={<Icon path={icon} />} {...rootProps}>
        <MantineEmptyState.Title fz="lg" mt="xs">
            {title}
        </MantineEmptyState.Title>
        <MantineEmptyState.Description maw={400}>{description}</MantineEmptyState.Description>
        {children && (
            <MantineEmptyState.Actions mt="xs" style={{ justifyContent: "center" }}>
                {children}
            </MantineEmptyState.Actions>
        )}
    </MantineEmptyState>
);
