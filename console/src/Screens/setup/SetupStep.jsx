import { Button, Group, Text, ThemeIcon, Title, VisuallyHidden } from "@mantine/core";
import { mdiCheck } from "@mdi/js";
import { Link } from "react-router";
import { Icon } from "../../Components/Icon.jsx";
import { ImportButton } from "../../Components/ImportButton.jsx";
import classes from "./SetupChecklist.module.css";

const StepMarker = ({ number, isDone, isNext }) => {
    if (isDone) {
        return (
            <ThemeIcon size={32} radius="xl" color="green">
                <Icon path={mdiCheck} />
                <VisuallyHidden>Done</VisuallyHidden>
            </ThemeIcon>
        );
    }
    return (
        <ThemeIcon size={32} radius="xl" variant={isNext ? "filled" : "default"} fw={600}>
            {number}
        </ThemeIcon>
    );
};

export const SetupStep = ({ step, number, isNext }) => (
    <li className={classes.step} aria-current={isNext ? "step" : undefined}>
        <StepMarker number={number} isDone={step.isDone} isNext={isNext} />
        <div>
            <Title order={3} fz="lg" lh="2rem" fw={isNext ? 600 : 500}>
                <Link to={step.link.to} className={classes.stepLink}>
                    {step.title}
                </Link>
            </Title>
            {!step.isDone && (
                <Text size="sm" c="dimmed">
                    {step.description}
                </Text>
            )}
            {isNext && (
                <Group gap={10} mt="sm">
                    <Button component={Link} to={step.link.to}>
                        {step.link.label}
                    </Button>
                    {step.importLink && (
                        <ImportButton to={step.importLink.to}>{step.importLink.label}</ImportButton>
                    )}
                </Group>
            )}
        </div>
    </li>
);
