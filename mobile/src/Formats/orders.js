import {
    formatCount,
    formatMoney,
    formatNumber,
    formatPercent,
    formatQuantity,
    formatTaxRate,
} from "@sambang/domain/formats";
import { hasLargeUnit, splitQtyBase } from "@sambang/domain/quantities";
import { calculateCreditExcess } from "@sambang/domain/totals";

const preventWrapping = text => text.replaceAll(" ", "\u00a0");

/** Joins the `details` that are present with " · ", and lets the text wrap only between them. */
export const joinDetails = (...details) => details.filter(Boolean).map(preventWrapping).join(" · ");

/** Keeps a size such as "85 g" on one line, because it is what tells similar products apart. */
export const formatProductName = name => name.replace(/\d \D{1,3}$/, preventWrapping);

export const formatItemCount = lineCount => formatCount(lineCount, "item");

/** Returns "1 ctn + 3 pcs", and keeps each number on one line with its unit. */
export const formatQuantityLabel = line =>
    formatQuantity(line).split(" + ").map(preventWrapping).join(" + ");

/** Returns "15 pcs". */
export const formatBaseQuantity = ({ qty_base, base_unit }) =>
    `${formatNumber(qty_base)} ${base_unit}`;

export const formatDiscount = discount_pct => `${formatPercent(discount_pct)} off`;

/** Returns "1,400 / pcs · 168,000 / ctn". */
export const formatUnitPrices = (product, unit_price, formatAmount = formatNumber) =>
    joinDetails(
        `${formatAmount(unit_price)} / ${product.base_unit}`,
        hasLargeUnit(product) &&
            `${formatAmount(unit_price * product.units_per_large)} / ${product.large_unit}`,
    );

const formatBothQuantities = line => {
    const { largeUnitCount, baseUnitCount } = splitQtyBase(line);
    if (largeUnitCount === 0) {
        return formatBaseQuantity(line);
    }
    const remainder = baseUnitCount > 0 ? ` + ${formatNumber(baseUnitCount)}` : "";
    return `${formatBaseQuantity(line)} (${formatNumber(largeUnitCount)} ${line.large_unit}${remainder})`;
};

/** Returns "15 pcs (1 ctn + 3) × 12,500 · 10% off". */
export const formatLineCalculation = line => {
    const calculation = `${formatBothQuantities(line)} × ${formatNumber(line.unit_price)}`;
    return line.discount_pct > 0
        ? `${calculation} · ${formatDiscount(line.discount_pct)}`
        : calculation;
};

/** Returns "Minyak Goreng 1 L: now Rp 13,000, was Rp 12,500", for an entry of `priceChanges`. */
export const formatPriceChange = ({ previousLine, line }) => {
    const formatPrice = ({ unit_price }) => preventWrapping(formatMoney(unit_price));
    const changes = [];
    if (line.unit_price !== previousLine.unit_price) {
        changes.push(`now ${formatPrice(line)}, was ${formatPrice(previousLine)}`);
    }
    if (line.tax_rate !== previousLine.tax_rate) {
        changes.push(
            `tax now ${formatTaxRate(line.tax_rate)}, was ${formatTaxRate(previousLine.tax_rate)}`,
        );
    }
    return `${line.product_name}: ${changes.join("; ")}`;
};

/** Returns "Rp 8,769 over the credit limit", or null for an order within the limit. */
export const formatCreditWarning = order => {
    const creditExcess = calculateCreditExcess(order);
    return creditExcess > 0 ? `${formatMoney(creditExcess)} over the credit limit` : null;
};
