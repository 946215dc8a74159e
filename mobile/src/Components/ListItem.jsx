import { Fill } from "./Fill.jsx";
import { Icon } from "./Icon.jsx";
import { IconTile } from "./IconTile.jsx";
import { Row } from "./Row.jsx";
import { Text } from "./Text.jsx";

const Caption = ({ text }) =>
    text ? (
        <Text variant="caption" color="secondary" numberOfLines={2}>
            {text}
        </Text>
    ) : null;

/** An icon tile beside a `title`, with an optional `overline` above it and `caption` below. */
export const ListItem = ({ icon, tone, overline, title, caption, hasChevron = false }) => (
    <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Fill>
            <Caption text={overline} />
            <Text variant="label" numberOfLines={2}>
                {title}
            </Text>
            <Caption text={caption} />
        </Fill>
        {hasChevron && <Icon name="chevron-right" />}
    </Row>
);
