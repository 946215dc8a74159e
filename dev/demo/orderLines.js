const BASKETS_BY_PRICE_LIST = {
    Retail: { productCount: { min: 4, max: 7 }, lineValue: { min: 40_000, max: 120_000 } },
    Wholesale: { productCount: { min: 6, max: 11 }, lineValue: { min: 80_000, max: 260_000 } },
    Minimarket: { productCount: { min: 10, max: 16 }, lineValue: { min: 100_000, max: 300_000 } },
};

const DISCOUNT_WEIGHTS = [
    { value: 0, weight: 85 },
    { value: 2, weight: 6 },
    { value: 5, weight: 7 },
    { value: 10, weight: 2 },
];

const BASE_UNIT_STEP = 3;
const MAX_SKIPPED_LINES = 2;

/** Returns a quantity worth about `lineValue`: whole large units, or a few base units. */
const calculateUsualQuantity = ({ product, unit_price }, lineValue) => {
    const exactQuantity = lineValue / unit_price;
    const largeUnitCount = Math.round(exactQuantity / product.units_per_large);
    if (largeUnitCount > 0) {
        return largeUnitCount * product.units_per_large;
    }
    const step = Math.min(BASE_UNIT_STEP, product.units_per_large);
    return Math.ceil(exactQuantity / step) * step;
};

/** Picks the products that one shop on `priceList` reorders, with its usual quantities. */
export const pickUsualLines = (faker, priceList) => {
    const { productCount, lineValue } = BASKETS_BY_PRICE_LIST[priceList.name];
    const activeItems = priceList.items.filter(item => item.product.active);
    return faker.helpers.arrayElements(activeItems, productCount).map(item => ({
        ...item,
        qty_base: calculateUsualQuantity(item, faker.number.int(lineValue)),
    }));
};

/** Picks most of `usualLines` for one order, a few of them with a discount. */
export const pickOrderLines = (faker, usualLines) => {
    const lineCount = { min: usualLines.length - MAX_SKIPPED_LINES, max: usualLines.length };
    return faker.helpers.arrayElements(usualLines, lineCount).map(line => ({
        ...line,
        discount_pct: faker.helpers.weightedArrayElement(DISCOUNT_WEIGHTS),
    }));
};
