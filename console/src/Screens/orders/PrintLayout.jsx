import { ActionIcon, Button, Group, Text, Title } from "@mantine/core";
import { mdiArrowLeft, mdiPrinterOutline } from "@mdi/js";
import { Link, useLocation } from "react-router";
import { Icon } from "../../Components/Icon.jsx";
import { usePageTitle } from "../../Hooks/usePageTitle.js";
import { useSession } from "../../Hooks/useSession.js";
import classes from "./PrintLayout.module.css";

// No selector can scope an @page rule, and a named page makes Chromium add a blank last sheet.
const buildPageRule = orientation => `@page {
    size: ${orientation};
    margin: 14mm;
    @bottom-right { content: counter(page) " of " counter(pages); font: 8pt Poppins; }
}`;

/** A toolbar that is not printed, above the PrintSheets in `children`. */
export const PrintLayout = ({
    title,
    backPath,
    canPrint,
    isLandscape = false,
    options,
    children,
}) => {
    const { state } = useLocation();
    usePageTitle(title);
    return (
        <>
            <Group component="header" gap="sm" className={`${classes.toolbar} screen-only`}>
                <ActionIcon
                    component={Link}
                    to={backPath}
                    state={state}
                    aria-label="Back"
                    size={40}
                >
                    <Icon path={mdiArrowLeft} size={24} />
                </ActionIcon>
                <Title order={1} fz="xl" flex="1 0 auto">
                    Print preview
                </Title>
                {options && <div className={classes.options}>{options}</div>}
                <Button
                    leftSection={<Icon path={mdiPrinterOutline} />}
                    disabled={!canPrint}
                    onClick={() => window.print()}
                >
                    Print
                </Button>
            </Group>
            <style>{buildPageRule(isLandscape ? "landscape" : "portrait")}</style>
            <main className={classes.sheets} data-landscape={isLandscape}>
                {children}
            </main>
        </>
    );
};

/** Starts a new page, headed by the company's name. */
export const PrintSheet = ({ title, caption, children }) => (
    <article className={classes.sheet}>
        <Group justify="space-between" align="flex-start" gap="xs" className={classes.heading}>
            <div>
                <Title order={2} fz="xl">
                    {title}
                </Title>
                <Text size="sm" c="dimmed">
                    {caption}
                </Text>
            </div>
            <Text size="lg" fw={600}>
                {useSession().distributor.name}
            </Text>
        </Group>
        {children}
    </article>
);
