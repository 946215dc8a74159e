import { OrderStatus } from "@sambang/domain/orderStatus";

/** The customer fields that an order keeps, so that it stays editable after the customer leaves. */
export const buildCustomerSnapshot = customer => ({
    customer_id: customer.id,
    customer_code: customer.code,
    customer_name: customer.name,
    price_list_id: customer.price_list_id,
    credit_limit: customer.credit_limit,
});

/** Builds a draft without lines or totals. It gets its `number` when it is first saved. */
export const buildDraftOrder = ({ id, salespersonId, customer, visitId = null, now }) => ({
    id,
    salesperson_id: salespersonId,
    visit_id: visitId,
    ...buildCustomerSnapshot(customer),
    status: OrderStatus.DRAFT,
    revision: 1,
    is_pending: false,
    is_cancel_refused: false,
    is_resent: false,
    is_void_resent: false,
    order_reference: null,
    reject_reason: null,
    created_at: now.toISOString(),
    submitted_at: null,
    synced_at: null,
});
