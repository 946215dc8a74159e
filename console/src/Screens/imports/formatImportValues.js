import { formatMoney, formatNumber, formatTaxRate } from "@sambang/domain/formats";
import { VISIT_DAY_NAMES } from "@sambang/domain/visits";
import { formatUnits } from "../products/formatUnits.js";

const VALUE_FORMATTERS = {
    units_per_large: formatNumber,
    tax_rate: formatTaxRate,
    credit_limit: formatMoney,
    unit_price: formatMoney,
    visit_day: visitDay => VISIT_DAY_NAMES[visitDay],
    active: active => (active ? "Yes" : "No"),
};

export const formatFieldValue = (field, value) =>
    value === null || value === "" ? "None" : (VALUE_FORMATTERS[field]?.(value) ?? value);

const SUMMARY_BUILDERS = {
    products: product => [
        product.category,
        formatUnits(product),
        formatTaxRate(product.tax_rate),
        !product.active && "Inactive",
    ],
    customers: customer => [
        customer.address,
        customer.phone,
        customer.price_list,
        customer.credit_limit !== null && `limit ${formatMoney(customer.credit_limit)}`,
        VISIT_DAY_NAMES[customer.visit_day],
        customer.salesperson_code,
        !customer.active && "Inactive",
    ],
    "price-items": price => [
        price.is_new_price_list ? `${price.price_list} (new list)` : price.price_list,
        price.unit_price === null
            ? "No price"
            : `${formatMoney(price.unit_price)} per ${price.base_unit}`,
    ],
};

export const summarizeRecord = (resource, record) =>
    SUMMARY_BUILDERS[resource](record).filter(Boolean).join(" · ");

/** Returns "Rp 100,000 ÷ 12, without 11% tax = Rp 7,507.51, rounded up". */
export const describeConversion = (
    { file_price, unit_count, tax_rate, exact_price },
    unit_price,
) => {
    const division = unit_count > 1 ? ` ÷ ${formatNumber(unit_count)}` : "";
    const taxRemoval = tax_rate > 0 ? `, without ${formatTaxRate(tax_rate)} tax` : "";
    const calculation = `${formatMoney(file_price)}${division}${taxRemoval} = ${formatMoney(exact_price)}`;
    if (exact_price === unit_price) {
        return calculation;
    }
    return `${calculation}, rounded ${unit_price > exact_price ? "up" : "down"}`;
};
