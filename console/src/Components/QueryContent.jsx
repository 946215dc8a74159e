import { Anchor } from "@mantine/core";
import { ErrorState } from "./ErrorState.jsx";
import { Notice } from "./Notice.jsx";
import { SkeletonRows } from "./SkeletonRows.jsx";

/**
 * Renders `skeleton`, the error state, or `children(query.data)`. After a failed refetch the
 * previous data stays on screen under a warning.
 */
export const QueryContent = ({ query, skeleton = <SkeletonRows />, errorAction, children }) => {
    if (query.isPending) {
        return skeleton;
    }
    if (query.isLoadingError) {
        return <ErrorState query={query}>{errorAction}</ErrorState>;
    }
    return (
        <>
            {query.isRefetchError && (
                <Notice tone="warning" mb="sm" className="screen-only">
                    This may be out of date. {query.error.message}{" "}
                    <Anchor
                        component="button"
                        type="button"
                        underline="always"
                        onClick={() => query.refetch()}
                    >
                        Retry
                    </Anchor>
                </Notice>
            )}
            {children(query.data)}
        </>
    );
};
