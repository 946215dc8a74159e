import { getCategoryIndex, listCategories } from "../../../Stores/productSelectors.js";
import { searchProducts } from "../../../Stores/searchIndex.js";

// A filter is `{ key, label }`. The prefix of a category's key keeps a category named "All" apart.
export const IN_ORDER_FILTER = { key: "in-order", label: "In order" };
export const USUAL_FILTER = { key: "usual", label: "Usual" };
export const ALL_FILTER = { key: "all", label: "All" };

export const listCategoryFilters = products =>
    listCategories(products).map(category => ({
        key: `category/${category}`,
        label: category,
        category,
    }));

export const getInitialFilter = ({ lineCount, usualCount }) => {
    if (lineCount > 0) {
        return IN_ORDER_FILTER;
    }
    return usualCount > 0 ? USUAL_FILTER : ALL_FILTER;
};

/** Returns the products of any filter but IN_ORDER_FILTER, whose rows come from the order. */
export const listFilterProducts = (filter, products, usualQuantities) => {
    if (filter === USUAL_FILTER) {
        return Array.from(usualQuantities.keys(), id => products.get(id));
    }
    if (filter === ALL_FILTER) {
        return searchProducts(products, "");
    }
    return getCategoryIndex(products).get(filter.category) ?? [];
};

/**
 * Returns the rows of "In order". `activeRow` stays at its index when its quantity reaches zero, so
 * that the next row does not move under the thumb.
 */
export const listLineRows = (lineProductIds, activeRow) => {
    const ids = [...lineProductIds];
    if (activeRow && !ids.includes(activeRow.productId)) {
        ids.splice(activeRow.lineIndex, 0, activeRow.productId);
    }
    return ids.map(id => ({ id }));
};
