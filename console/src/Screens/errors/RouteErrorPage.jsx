import { Button } from "@mantine/core";
import { mdiAlertCircleOutline, mdiRefresh } from "@mdi/js";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { Icon } from "../../Components/Icon.jsx";
import { usePageTitle } from "../../Hooks/usePageTitle.js";

/**
 * Catches a render error, and a page chunk that a server upgrade removed. Browsers cache a failed
 * dynamic import, so only a reload recovers from the latter.
 */
export const RouteErrorPage = () => {
    usePageTitle("Page error");
    return (
        <Card>
            <EmptyState
                role="alert"
                color="red"
                icon={mdiAlertCircleOutline}
                title="This page could not be opened"
                description="Sambang may have been updated, or the connection dropped. Reload to continue. Everything you saved is safe."
            >
                <Button
                    leftSection={<Icon path={mdiRefresh} />}
                    onClick={() => window.location.reload()}
                >
                    Reload
                </Button>
            </EmptyState>
        </Card>
    );
};
