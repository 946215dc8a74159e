import { formatMoney, formatPercent, formatTaxRate } from "@sambang/domain/formats";
import { findLineFlags, OrderFlag } from "@sambang/domain/orderFlags";

const describeListPrice = ({ list_unit_price }) =>
    list_unit_price === null
        ? "not on the price list"
        : `price list ${formatMoney(list_unit_price)}`;

const LINE_EXPLANATIONS = {
    [OrderFlag.PRICE_MISMATCH]: line =>
        `quoted ${formatMoney(line.unit_price)}, ${describeListPrice(line)}`,
    [OrderFlag.TAX_RATE_MISMATCH]: line =>
        `taxed at ${formatTaxRate(line.tax_rate)}, product's rate ${formatTaxRate(line.list_tax_rate)}`,
    [OrderFlag.DISCOUNT_EXCEEDS_LIMIT]: (line, order) =>
        `${formatPercent(line.discount_pct)} discount, company limit ${formatPercent(order.max_discount_pct)}`,
};

const ORDER_EXPLANATIONS = {
    [OrderFlag.OVER_CREDIT_LIMIT]: order =>
        `Grand total ${formatMoney(order.grand_total)}, credit limit ${formatMoney(order.credit_limit)}`,
    [OrderFlag.CANCEL_REQUESTED]: order =>
        `${order.salesperson_name} cancelled this order on the phone after it had reached the office. It counts unless you void it.`,
    [OrderFlag.RESTORED]: () =>
        "This order came back after the database was restored from a backup. It may have been exported before: check its reference against your own records.",
};

/** Returns one sentence for each cause of `flag` in `order`, with the two values that disagree. */
export const explainFlag = (order, flag) => {
    if (flag in ORDER_EXPLANATIONS) {
        return [ORDER_EXPLANATIONS[flag](order)];
    }
    return order.lines
        .filter(line => findLineFlags(line, order.max_discount_pct).includes(flag))
        .map(line => `${line.product_name}: ${LINE_EXPLANATIONS[flag](line, order)}`);
};
