import { Button } from "@mantine/core";
import { mdiCloudAlertOutline, mdiRefresh } from "@mdi/js";
import { EmptyState } from "./EmptyState.jsx";
import { Icon } from "./Icon.jsx";

/** Shows the error of a failed `query`. `children` are further buttons beside Retry. */
export const ErrorState = ({ query, children }) => (
    <EmptyState
        role="alert"
        color="red"
        icon={mdiCloudAlertOutline}
        title="This could not be loaded"
        description={query.error.message}
    >
        <Button
            variant="outline"
            leftSection={<Icon path={mdiRefresh} />}
            onClick={() => query.refetch()}
        >
            Retry
        </Button>
        {children}
    </EmptyState>
);
