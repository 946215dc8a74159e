import { Badge } from "@mantine/core";
import { Icon } from "./Icon.jsx";
import { TONE_COLORS } from "./tones.js";

export const StatusBadge = ({ tone = "neutral", icon, children, ...badgeProps }) => (
    <Badge
        component="span"
        variant="light"
        color={TONE_COLORS[tone]}
        leftSection={icon && <Icon path={icon} size={14} />}
        h={22}
        miw="max-content"
        px="xs"
        fz="xs"
        fw={500}
        lts={0}
        tt="none"
        {...badgeProps}
    >
        {children}
    </Badge>
);
