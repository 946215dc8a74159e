import { Button } from "@mantine/core";
import { mdiMagnify } from "@mdi/js";
import { ErrorCode } from "@sambang/domain/errors";
import { useEffect, useEffectEvent } from "react";
import { PAGE_SIZE } from "../../Api/queries.js";
import { EmptyState } from "../EmptyState.jsx";
import { QueryContent } from "../QueryContent.jsx";
import { SkeletonRows } from "../SkeletonRows.jsx";
import { RowTable } from "./RowTable.jsx";
import { TableFooter } from "./TableFooter.jsx";

/** Moves to the last page when `page` is past it, as after its only row left the filter. */
const useLastPageRedirect = (query, urlState) => {
    const lastPage = Math.ceil(query.data?.total_count / PAGE_SIZE);
    const isPastLastPage =
        !query.isPlaceholderData && lastPage > 0 && Number(urlState.values.page) > lastPage;
    const showLastPage = useEffectEvent(() =>
        urlState.setValues({ page: lastPage }, { replace: true }),
    );
    useEffect(() => {
        if (isPastLastPage) {
            showLastPage();
        }
    }, [isPastLastPage]);
};

/**
 * A RowTable that the server pages and sorts, with its loading, empty, no-match and error states.
 * `query` comes from useListQuery and `urlState` from useUrlState. `renderSummary(query.data)` fills
 * the footer. Other props go to RowTable.
 */
export const DataTable = ({
    query,
    urlState,
    emptyState,
    noMatchAction,
    renderSummary,
    ...tableProps
}) => {
    useLastPageRedirect(query, urlState);

    const clearButton = (
        <Button variant="outline" onClick={urlState.resetValues}>
            Clear filters
        </Button>
    );
    const noMatchState = (
        <EmptyState
            icon={mdiMagnify}
            title="No matches"
            description="Nothing fits this search and these filters."
        >
            {noMatchAction}
            {clearButton}
        </EmptyState>
    );

    const renderPage = data => {
        if (data.total_count === 0 && query.isPlaceholderData) {
            return <SkeletonRows />;
        }
        if (data.total_count === 0) {
            return urlState.isFiltered ? noMatchState : emptyState;
        }
        return (
            <>
                <RowTable
                    rows={data.rows}
                    isBusy={query.isPlaceholderData}
                    sorting={urlState.values}
                    onSort={urlState.setValues}
                    {...tableProps}
                />
                <TableFooter
                    page={Number(urlState.values.page)}
                    totalCount={data.total_count}
                    onPageChange={page => urlState.setValues({ page })}
                >
                    {renderSummary?.(data)}
                </TableFooter>
            </>
        );
    };

    const hasInvalidFilter = query.error?.code === ErrorCode.VALIDATION_FAILED;
    return (
        <QueryContent query={query} errorAction={hasInvalidFilter && clearButton}>
            {renderPage}
        </QueryContent>
    );
};
