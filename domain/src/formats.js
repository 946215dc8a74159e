import { splitQtyBase } from "./quantities.js";

// Follows the device or browser locale. Constructing a formatter is slow on Hermes.
const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

export const formatNumber = value => numberFormatter.format(value);

export const formatMoney = amount => `Rp ${formatNumber(amount)}`;

/** Formats a value on the 0–100 scale, such as `discount_pct`. */
export const formatPercent = percent => `${formatNumber(percent)}%`;

export const formatTaxRate = tax_rate => formatPercent(tax_rate * 100);

/** Returns "1 order" or "2 orders". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Returns "2 ctn", "3 pcs" or "1 ctn + 3 pcs" for an order line. */
export const formatQuantity = line => {
    const { largeUnitCount, baseUnitCount } = splitQtyBase(line);
    const baseText = `${formatNumber(baseUnitCount)} ${line.base_unit}`;
    if (largeUnitCount === 0) {
        return baseText;
    }
    const largeText = `${formatNumber(largeUnitCount)} ${line.large_unit}`;
    return baseUnitCount === 0 ? largeText : `${largeText} + ${baseText}`;
};
