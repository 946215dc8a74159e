import { randomUUID } from "node:crypto";
import { calculateLineTotal, calculateOrderTotals } from "@sambang/domain/totals";

export const DEFAULT_UNIT_PRICE = 12_500;

const buildOrderLine = ({ product, ...values }) => {
    const line = {
        id: randomUUID(),
        product_id: product.id,
        qty_base: 1,
        unit_price: DEFAULT_UNIT_PRICE,
        discount_pct: 0,
        tax_rate: product.tax_rate,
        ...values,
    };
    return { line_total: calculateLineTotal(line), ...line };
};

/** Builds a `POST /orders` body from one `product`, or from `lines` that each have a `product`. */
export const buildOrder = ({ customer, product, lines = [{ product }], ...values }) => {
    const orderLines = lines.map(buildOrderLine);
    const submitted_at = values.submitted_at ?? new Date().toISOString();
    return {
        id: randomUUID(),
        revision: 1,
        status: "queued",
        number: "SP-20270108-001",
        customer_id: customer.id,
        visit_id: null,
        created_at: submitted_at,
        submitted_at,
        lines: orderLines,
        ...calculateOrderTotals(orderLines),
        ...values,
    };
};

/** Builds a `POST /visits` body. The visit is open unless `outcome` says otherwise. */
export const buildVisit = ({
    customer,
    outcome = "open",
    check_in_at = new Date().toISOString(),
    ...values
}) => ({
    id: randomUUID(),
    customer_id: customer.id,
    outcome,
    check_in_at,
    check_out_at: outcome === "open" ? null : check_in_at,
    no_order_reason: outcome === "no_order" ? "Closed" : null,
    note: null,
    ...values,
});
