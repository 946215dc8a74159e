import { Button } from "@mantine/core";
import { mdiMapMarkerQuestionOutline } from "@mdi/js";
import { Link } from "react-router";
import { Card } from "../../Components/Card.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";

export const NotFoundPage = () => (
    <>
        <PageHeader title="Page not found" />
        <Card>
            <EmptyState
                icon={mdiMapMarkerQuestionOutline}
                title="There is nothing at this address"
                description="The link may be incomplete, or it may belong to another company."
            >
                <Button component={Link} to="/" variant="outline">
                    Go to the dashboard
                </Button>
            </EmptyState>
        </Card>
    </>
);
