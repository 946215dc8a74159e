export const OrderFlag = {
    PRICE_MISMATCH: "price_mismatch",
    TAX_RATE_MISMATCH: "tax_rate_mismatch",
    DISCOUNT_EXCEEDS_LIMIT: "discount_exceeds_limit",
    OVER_CREDIT_LIMIT: "over_credit_limit",
    CANCEL_REQUESTED: "cancel_requested",
    RESTORED: "restored",
};

export const ORDER_FLAG_LABELS = {
    price_mismatch: "Price differs",
    tax_rate_mismatch: "Tax differs",
    discount_exceeds_limit: "High discount",
    over_credit_limit: "Over credit limit",
    cancel_requested: "Cancel requested",
    restored: "Restored",
};

/** Returns the flags that one stored order line raises. */
export const findLineFlags = (line, max_discount_pct) => {
    const flags = [];
    if (line.unit_price !== line.list_unit_price) {
        flags.push(OrderFlag.PRICE_MISMATCH);
    }
    if (line.tax_rate !== line.list_tax_rate) {
        flags.push(OrderFlag.TAX_RATE_MISMATCH);
    }
    if (line.discount_pct > max_discount_pct) {
        flags.push(OrderFlag.DISCOUNT_EXCEEDS_LIMIT);
    }
    return flags;
};
