import Big from "big.js";

const ZERO = new Big(0);
const ONE_HUNDRED = new Big(100);
const ONE_PERCENT = new Big("0.01");

/** Rounds a big.js `amount` to whole rupiah, halves up. */
export const roundAmount = amount => amount.round(0, Big.roundHalfUp).toNumber();

export const calculateLineTotal = ({ qty_base, unit_price, discount_pct }) =>
    roundAmount(
        ONE_HUNDRED.minus(discount_pct)
            .times(ONE_PERCENT)
            .times(qty_base * unit_price),
    );

const calculateExactTax = ({ line_total, tax_rate }) => new Big(line_total).times(tax_rate);

/** Sums `lines`, each of which already has its `line_total`. Tax is rounded once per order. */
export const calculateOrderTotals = lines => {
    let subtotal = 0;
    let netTotal = 0;
    let exactTax = ZERO;
    for (const line of lines) {
        subtotal += line.qty_base * line.unit_price;
        netTotal += line.line_total;
        exactTax = exactTax.plus(calculateExactTax(line));
    }
    const tax_total = roundAmount(exactTax);
    return {
        subtotal,
        discount_total: subtotal - netTotal,
        tax_total,
        grand_total: netTotal + tax_total,
    };
};

/**
 * Splits an order's `tax_total` into one whole amount per line. Each amount is the increase of the
 * rounded running total, so the amounts sum to `tax_total` and each is within Rp 1 of the exact tax.
 */
export const allocateLineTaxes = lines => {
    let exactTax = ZERO;
    let allocatedTax = 0;
    return lines.map(line => {
        exactTax = exactTax.plus(calculateExactTax(line));
        const lineTax = roundAmount(exactTax) - allocatedTax;
        allocatedTax += lineTax;
        return lineTax;
    });
};

/** Returns the part of `grand_total` above `credit_limit`. A null limit means no limit. */
export const calculateCreditExcess = ({ grand_total, credit_limit }) =>
    credit_limit === null ? 0 : Math.max(0, grand_total - credit_limit);

/** Returns `unit_price` raised by `change_pct` percent, or lowered when that is negative. */
export const adjustPrice = (unit_price, change_pct) =>
    roundAmount(ONE_HUNDRED.plus(change_pct).times(ONE_PERCENT).times(unit_price));
