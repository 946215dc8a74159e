import { Button } from "@mantine/core";
import { formatCount, formatNumber } from "@sambang/domain/formats";
import { MAX_BULK_CUSTOMER_IDS } from "@sambang/domain/schemas/customer";
import { useState } from "react";
import { fetchAllRows } from "../../Api/queries.js";
import { StickyActionBar } from "../../Components/StickyActionBar.jsx";
import { useReadAction } from "../../Hooks/useReadAction.js";
import { CustomerAssignmentDrawer } from "./CustomerAssignmentDrawer.jsx";

const LIMIT_MESSAGE = `Select at most ${formatNumber(MAX_BULK_CUSTOMER_IDS)} customers at a time.`;

/** The selection outlives paging and filtering. `listPage` is the page on screen, for `filters`. */
export const CustomerSelectionBar = ({ selection, listPage, filters }) => {
    const [isAssigning, setIsAssigning] = useState(false);
    const { ids } = selection;
    const { rows, total_count } = listPage;
    const visibleCount = rows.filter(customer => ids.includes(customer.id)).length;
    const hiddenCount = ids.length - visibleCount;
    const isOverLimit = ids.length > MAX_BULK_CUSTOMER_IDS;
    const canSelectAll =
        visibleCount === rows.length &&
        rows.length < total_count &&
        ids.length !== total_count &&
        total_count <= MAX_BULK_CUSTOMER_IDS;

    const clearSelection = () => selection.onChange([]);
    const [selectAllMatches, isSelectingAll] = useReadAction(async () => {
        const customers = await fetchAllRows("/customers", filters);
        const matchingIds = customers.map(customer => customer.id);
        selection.onChange([...new Set([...ids, ...matchingIds])]);
    });

    return (
        <>
            <StickyActionBar
                title={`${formatCount(ids.length, "customer")} selected`}
                hint={
                    hiddenCount > 0
                        ? `Includes ${formatNumber(hiddenCount)} not on this page.`
                        : "Set their salesperson, visit day or price list."
                }
                error={isOverLimit && LIMIT_MESSAGE}
            >
                {canSelectAll && (
                    <Button variant="outline" loading={isSelectingAll} onClick={selectAllMatches}>
                        Select all {formatNumber(total_count)}
                    </Button>
                )}
                <Button variant="subtle" disabled={isSelectingAll} onClick={clearSelection}>
                    Clear
                </Button>
                <Button
                    disabled={isOverLimit || isSelectingAll}
                    onClick={() => setIsAssigning(true)}
                >
                    Assign
                </Button>
            </StickyActionBar>
            {isAssigning && (
                <CustomerAssignmentDrawer
                    ids={ids}
                    onSaved={clearSelection}
                    onClose={() => setIsAssigning(false)}
                />
            )}
        </>
    );
};
