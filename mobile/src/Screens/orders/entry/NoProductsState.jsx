import { HISTORY_ORDER_COUNT } from "@sambang/domain/limits";
import { Button } from "../../../Components/Button.jsx";
import { EmptyState } from "../../../Components/EmptyState.jsx";
import { SyncNowButton } from "../../../Components/SyncNowButton.jsx";
import { IN_ORDER_FILTER, USUAL_FILTER } from "./productFilters.js";

const FILTER_TEXTS = {
    [IN_ORDER_FILTER.key]: {
        icon: "cart-outline",
        title: "Nothing in this order yet",
        message: "Search for a product, or pick one from the list.",
    },
    [USUAL_FILTER.key]: {
        icon: "history",
        title: "No usual products yet",
        message: `What this customer bought in the last ${HISTORY_ORDER_COUNT} orders appears here.`,
    },
};

const buildNoMatchTexts = query => ({
    icon: "magnify",
    title: `No product matches “${query}”`,
    message: "Check the spelling, or try the SKU.",
});

export const NoProductsState = ({ query, listKey, onShowAll }) => {
    const texts = query ? buildNoMatchTexts(query) : FILTER_TEXTS[listKey];

    if (!texts) {
        return (
            <EmptyState
                icon="package-variant"
                title="No products yet – ask your admin to add them on the console"
            >
                <SyncNowButton />
            </EmptyState>
        );
    }
    return (
        <EmptyState {...texts}>
            <Button label="Show all products" variant="outline" onPress={onShowAll} />
        </EmptyState>
    );
};
