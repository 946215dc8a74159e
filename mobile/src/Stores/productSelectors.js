import { listUsualProducts } from "./orderSelectors.js";
import { searchProducts } from "./searchIndex.js";

const categoryIndexCache = new WeakMap();

const buildCategoryIndex = products => {
    const productsByCategory = new Map();
    for (const product of searchProducts(products, "")) {
        if (!productsByCategory.has(product.category)) {
            productsByCategory.set(product.category, []);
        }
        productsByCategory.get(product.category).push(product);
    }
    productsByCategory.delete("");
    return productsByCategory;
};

/** Maps each category to its products, sorted by name. It is built once for each `products` Map. */
export const getCategoryIndex = products => {
    if (!categoryIndexCache.has(products)) {
        categoryIndexCache.set(products, buildCategoryIndex(products));
    }
    return categoryIndexCache.get(products);
};

export const listCategories = products => [...getCategoryIndex(products).keys()].sort();

/**
 * Searches every product. The customer's usual products come first, because the keyboard leaves room
 * for two or three rows, and products without a price come last.
 */
export const searchCatalogue = ({ products, prices }, query, usualQuantities) => {
    const usualProducts = [];
    const pricedProducts = [];
    const unpricedProducts = [];
    for (const product of searchProducts(products, query)) {
        if (!prices.has(product.id)) {
            unpricedProducts.push(product);
        } else if (usualQuantities.has(product.id)) {
            usualProducts.push(product);
        } else {
            pricedProducts.push(product);
        }
    }
    return usualProducts.concat(pricedProducts, unpricedProducts);
};

/** Maps each usual product that is still sold to its last `qty_base`, most frequent first. */
export const mapUsualQuantities = (lastOrders, products) =>
    new Map(
        listUsualProducts(lastOrders)
            .filter(({ product_id }) => products.has(product_id))
            .map(({ product_id, qty_base }) => [product_id, qty_base]),
    );
