import { Button } from "@mantine/core";
import { mdiCheckAll, mdiMapMarkerPath, mdiWalk } from "@mdi/js";
import { Link } from "react-router";
import { EmptyState } from "../../Components/EmptyState.jsx";

export const RouteEmptyState = ({ counts: { visited_count, unvisited_count } }) => {
    if (visited_count > 0) {
        return (
            <EmptyState
                icon={mdiCheckAll}
                color="green"
                title="Route complete"
                description="Every customer on this route has been visited."
            />
        );
    }
    if (unvisited_count > 0) {
        return (
            <EmptyState
                icon={mdiWalk}
                title="Route not started"
                description="No customer on this route has been visited on these dates."
            />
        );
    }
    return (
        <EmptyState
            icon={mdiMapMarkerPath}
            title="No route on these dates"
            description="A customer is on the route on its visit day."
        >
            <Button component={Link} to="/customers" variant="outline">
                Set visit days
            </Button>
        </EmptyState>
    );
};
