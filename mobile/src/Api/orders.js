import { OrderStatus } from "@sambang/domain/orderStatus";
import Joi from "joi";
import { sendRequest } from "./httpClient.js";

const orderResultSchema = Joi.object({
    status: Joi.valid(OrderStatus.SYNCED, OrderStatus.REJECTED, OrderStatus.CANCELLED),
    order_reference: Joi.string(),
    reject_reason: Joi.string().allow(null),
    synced_at: Joi.string().allow(null),
});

const buildOrderBody = order => ({
    id: order.id,
    revision: order.revision,
    // A synced order is sent again, as queued, after the server's database was restored.
    status: order.status === OrderStatus.CANCELLED ? OrderStatus.CANCELLED : OrderStatus.QUEUED,
    is_resent: order.is_resent,
    number: order.number,
    customer_id: order.customer_id,
    visit_id: order.visit_id,
    created_at: order.created_at,
    submitted_at: order.submitted_at,
    subtotal: order.subtotal,
    discount_total: order.discount_total,
    tax_total: order.tax_total,
    grand_total: order.grand_total,
    lines: order.lines.map(line => ({
        id: line.id,
        product_id: line.product_id,
        qty_base: line.qty_base,
        unit_price: line.unit_price,
        discount_pct: line.discount_pct,
        tax_rate: line.tax_rate,
        line_total: line.line_total,
    })),
});

export const postOrder = async (http, order) => {
    const { status, order_reference, reject_reason, synced_at } = await sendRequest(
        http,
        { method: "post", url: "/orders", data: buildOrderBody(order) },
        orderResultSchema.keys({ id: Joi.valid(order.id) }),
    );
    return { status, order_reference, reject_reason, synced_at };
};
