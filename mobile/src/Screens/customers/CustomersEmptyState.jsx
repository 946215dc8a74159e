import { formatCount } from "@sambang/domain/formats";
import { Button } from "../../Components/Button.jsx";
import { EmptyState } from "../../Components/EmptyState.jsx";

/** Explains an empty list. `matchCount` counts the matches of `query` among all customers. */
export const CustomersEmptyState = ({ query, matchCount, onShowAll }) => {
    if (matchCount === 0) {
        return (
            <EmptyState
                icon="magnify"
                title={`No customer matches “${query}”`}
                message="Check the spelling, or search by code."
            />
        );
    }
    const allLabel = query
        ? `Show ${formatCount(matchCount, "other match", "other matches")}`
        : "Show all customers";
    return (
        <EmptyState
            icon="map-marker-path"
            title={query ? "No match on today's route" : "No customers on today's route"}
        >
            <Button label={allLabel} variant="outline" onPress={onShowAll} />
        </EmptyState>
    );
};
