import { Text, ThemeIcon } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { TONE_COLORS } from "../../Components/tones.js";
import classes from "./FigureCard.module.css";

/** `cardProps` make the card a link or a button. */
export const FigureCard = ({ label, value, caption, icon, tone, ...cardProps }) => (
    <Card className={classes.root} display="grid" {...cardProps}>
        <Text span size="xs" fw={500} c="dimmed">
            {label}
        </Text>
        <span className={classes.value}>{value}</span>
        <Text span size="xs" c="dimmed" className={classes.caption}>
            {caption}
        </Text>
        <ThemeIcon
            component="span"
            variant="light"
            color={TONE_COLORS[tone]}
            size={40}
            radius="lg"
            visibleFrom="xs"
            className={classes.icon}
        >
            <Icon path={icon} size={22} />
        </ThemeIcon>
    </Card>
);
