import { createFieldError } from "@sambang/domain/errors";
import { findLineFlags, OrderFlag } from "@sambang/domain/orderFlags";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { calculateCreditExcess } from "@sambang/domain/totals";

const buildLines = (order, products) => {
    const productsById = new Map(products.map(product => [product.id, product]));
    return order.lines.map((line, index) => {
        const product = productsById.get(line.product_id.toLowerCase());
        if (!product) {
            throw createFieldError(
                `lines.${index}.product_id`,
                `The product on line ${index + 1} is not in the office's list.`,
            );
        }
        return {
            order_id: order.id,
            line_number: index + 1,
            id: line.id,
            product_id: line.product_id,
            qty_base: line.qty_base,
            unit_price: line.unit_price,
            discount_pct: line.discount_pct,
            tax_rate: line.tax_rate,
            line_total: line.line_total,
            sku: product.sku,
            product_name: product.name,
            base_unit: product.base_unit,
            large_unit: product.large_unit,
            units_per_large: product.units_per_large,
            list_unit_price: product.unit_price,
            list_tax_rate: product.tax_rate,
        };
    });
};

const findRejectReasons = ({ customer_name, is_customer_active, products }) => [
    ...(is_customer_active ? [] : [`${customer_name} is no longer an active customer.`]),
    ...products
        .filter(product => !product.active)
        .map(product => `${product.name} is no longer sold.`),
];

const findOrderFlags = ({ grand_total, is_resent }, lines, { credit_limit, max_discount_pct }) => {
    const flags = new Set(lines.flatMap(line => findLineFlags(line, max_discount_pct)));
    if (calculateCreditExcess({ grand_total, credit_limit }) > 0) {
        flags.add(OrderFlag.OVER_CREDIT_LIMIT);
    }
    if (is_resent) {
        flags.add(OrderFlag.RESTORED);
    }
    return [...flags];
};

const decideOutcome = (order, lines, masterData) => {
    if (order.status === OrderStatus.CANCELLED) {
        return { status: OrderStatus.CANCELLED, reject_reason: null, flags: [] };
    }
    const rejectReasons = findRejectReasons(masterData);
    if (rejectReasons.length > 0) {
        return { status: OrderStatus.REJECTED, reject_reason: rejectReasons.join(" "), flags: [] };
    }
    const flags = findOrderFlags(order, lines, masterData);
    return { status: OrderStatus.SYNCED, reject_reason: null, flags };
};

/**
 * Returns `{ header, lines }`, the rows to store for a valid `order`: its status, its flags and a
 * snapshot of `masterData`. Throws VALIDATION_FAILED for an unknown customer or product.
 */
export const buildOrderRecord = (order, phone, masterData) => {
    if (!masterData) {
        throw createFieldError("customer_id", "This customer is not in the office's list.");
    }
    const lines = buildLines(order, masterData.products);
    const header = {
        id: order.id,
        distributor_id: phone.distributor_id,
        salesperson_id: phone.salesperson_id,
        salesperson_code: phone.salesperson_code,
        customer_id: order.customer_id,
        customer_code: masterData.customer_code,
        customer_name: masterData.customer_name,
        credit_limit: masterData.credit_limit,
        max_discount_pct: masterData.max_discount_pct,
        visit_id: order.visit_id,
        revision: order.revision,
        number: order.number,
        line_count: lines.length,
        subtotal: order.subtotal,
        discount_total: order.discount_total,
        tax_total: order.tax_total,
        grand_total: order.grand_total,
        created_at: order.created_at,
        submitted_at: order.submitted_at,
        ...decideOutcome(order, lines, masterData),
    };
    return { header, lines };
};
