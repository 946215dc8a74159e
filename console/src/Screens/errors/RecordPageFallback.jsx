import { ErrorCode } from "@sambang/domain/errors";
import { Card } from "../../Components/Card.jsx";
import { PageHeader } from "../../Components/PageHeader.jsx";
import { QueryContent } from "../../Components/QueryContent.jsx";
import { NotFoundPage } from "./NotFoundPage.jsx";

/** The page of one record while `query` has no data: loading, failed or not found. */
export const RecordPageFallback = ({ title, parent, query }) => {
    if (query.error?.code === ErrorCode.NOT_FOUND) {
        return <NotFoundPage />;
    }
    return (
        <>
            <PageHeader title={title} parent={parent} />
            <Card>
                <QueryContent query={query} />
            </Card>
        </>
    );
};
