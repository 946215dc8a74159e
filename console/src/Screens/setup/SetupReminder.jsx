import { Anchor, Group } from "@mantine/core";
import { Link, useMatch } from "react-router";
import { Notice } from "../../Components/Notice.jsx";
import { useSetupQuery } from "./useSetupQuery.js";

/** Leads back to the checklist from every other page, until the setup is complete. */
export const SetupReminder = () => {
    const isChecklistPage = useMatch("/");
    const { data: setup } = useSetupQuery();
    if (isChecklistPage || !setup?.nextStep) {
        return null;
    }
    return (
        <Notice role="region" aria-label="Setup" mb="md" className="screen-only">
            <Group justify="space-between" gap={4}>
                {`${setup.doneCount} of ${setup.steps.length} steps done. Next: ${setup.nextStep.title.toLowerCase()}.`}
                <Anchor component={Link} to="/" underline="always">
                    Continue setup
                </Anchor>
            </Group>
        </Notice>
    );
};
