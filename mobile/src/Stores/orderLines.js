import { calculateLineTotal } from "@sambang/domain/totals";

// In this module, `catalogue` is `{ products, prices }`: two Maps by product id.

const NOT_SOLD_MESSAGE = "No longer sold";
const NO_PRICE_MESSAGE = "No price for this customer";

/** Returns why a product cannot be ordered, or null when it can. */
export const findProductWarning = (productId, { products, prices }) => {
    if (!products.has(productId)) {
        return NOT_SOLD_MESSAGE;
    }
    return prices.has(productId) ? null : NO_PRICE_MESSAGE;
};

export const updateLineTotal = line => ({ ...line, line_total: calculateLineTotal(line) });

/** Completes a line with the catalogue's current snapshot of its product, which must be orderable. */
export const buildLine = ({ id, product_id, qty_base, discount_pct = 0 }, { products, prices }) => {
    const { sku, name, base_unit, large_unit, units_per_large, tax_rate } =
        products.get(product_id);
    return updateLineTotal({
        id,
        product_id,
        sku,
        product_name: name,
        base_unit,
        large_unit,
        units_per_large,
        qty_base,
        unit_price: prices.get(product_id),
        discount_pct,
        tax_rate,
    });
};

/** Returns `lines` at current prices, and a `{ previousLine, line }` for each price or tax change. */
export const repriceLines = (previousLines, catalogue) => {
    const lines = previousLines.map(line =>
        findProductWarning(line.product_id, catalogue) ? line : buildLine(line, catalogue),
    );
    const priceChanges = lines
        .map((line, index) => ({ previousLine: previousLines[index], line }))
        .filter(
            ({ previousLine, line }) =>
                line.unit_price !== previousLine.unit_price ||
                line.tax_rate !== previousLine.tax_rate,
        );
    return { lines, priceChanges };
};

/** Returns new `lines` at current prices without discounts, and the `omittedLines`. */
export const copyLines = (sourceLines, catalogue, generateId) => {
    const isOrderable = line => findProductWarning(line.product_id, catalogue) === null;
    return {
        lines: sourceLines
            .filter(isOrderable)
            .map(({ product_id, qty_base }) =>
                buildLine({ id: generateId(), product_id, qty_base }, catalogue),
            ),
        omittedLines: sourceLines.filter(line => !isOrderable(line)),
    };
};
